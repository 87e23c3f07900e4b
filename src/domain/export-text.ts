import { APP_NAME, EXPORT_DISCLAIMER } from '@/content/disclaimer';
import type { References } from '@/content/references';

import { type DateInput, formatDay } from './dates';

export interface ExportSection {
  heading: string;
  lines: string[];
}

interface ExportDocument {
  toolName: string;
  date: DateInput;
  /** A section with no lines is omitted. */
  sections: ExportSection[];
  references: References;
}

export function indentLine(line: string): string {
  return `  ${line}`;
}

export function formatExportText({ toolName, date, sections, references }: ExportDocument): string {
  const paragraphs = [
    ...sections,
    { heading: 'Limitations', lines: references.limitations.map((limitation) => `- ${limitation}`) },
    { heading: 'Sources', lines: references.citations.map((citation) => `- ${citation.text}`) },
  ]
    .filter((section) => section.lines.length > 0)
    .map((section) => [section.heading, ...section.lines].join('\n'));

  return [`${toolName} (${APP_NAME}), ${formatDay(date)}`, ...paragraphs, EXPORT_DISCLAIMER].join('\n\n');
}
