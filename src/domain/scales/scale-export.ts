import { SCALE_REFERENCES, SCORE_CHANGE_REFERENCES } from '@/content/references';
import { ITEM_9_ALERT, ITEM_9_FLAG } from '@/content/scales';

import { type DateInput, formatDay } from '../dates';
import { type ExportSection, formatExportText, indentLine } from '../export-text';

import {
  type DatedResult,
  describeImportantChange,
  IMPORTANT_CHANGE_FLAG,
  type ScoreChange,
  type SeriesChange,
} from './score-change';
import { formatBandRange, type ScaleResult } from './score-scale';

export function summarizeScaleResult({ scale, total, band }: ScaleResult): string {
  return `Total ${total} of ${scale.maximumTotal}, ${band.name} (${formatBandRange(scale, band)})`;
}

export function formatScaleExport(result: ScaleResult, date: DateInput): string {
  const resultLines = [summarizeScaleResult(result), indentLine(`Sum of items: ${result.arithmetic}`)];
  if (result.isItem9Positive) resultLines.push(ITEM_9_ALERT);

  const answerLines = result.items.map(
    (item, itemIndex) => `${itemIndex + 1}. ${item.text}: ${item.score} (${item.anchor})`,
  );
  if (result.difficultyText) answerLines.push(`Difficulty (not scored): ${result.difficultyText}`);

  return formatExportText({
    toolName: result.scale.name,
    date,
    sections: [
      { heading: 'Result', lines: resultLines },
      { heading: 'Answers', lines: answerLines },
    ],
    references: SCALE_REFERENCES[result.scale.id],
  });
}

function describeDatedResult({ result, timestampMs }: DatedResult): string {
  return `${formatDay(timestampMs)}: ${summarizeScaleResult(result)}${result.isItem9Positive ? `, ${ITEM_9_FLAG}` : ''}`;
}

function createChangeSection(change: ScoreChange): ExportSection {
  const lines = [
    describeDatedResult(change.reference),
    `Change: ${change.pointsText} ${change.pointsUnit}${change.percentText ? ` (${change.percentText})` : ''}`,
    ...change.arithmeticLines.map(indentLine),
  ];
  if (change.reachesImportantChange) lines.push(IMPORTANT_CHANGE_FLAG);
  return { heading: change.name, lines };
}

export function formatSeriesChangeExport(change: SeriesChange, date: DateInput): string {
  return formatExportText({
    toolName: `${change.scale.name} change`,
    date,
    sections: [
      { heading: 'Latest score', lines: [describeDatedResult(change.latest)] },
      createChangeSection(change.sinceFirst),
      createChangeSection(change.sincePrevious),
      { heading: 'Threshold', lines: [describeImportantChange(change.scale)] },
    ],
    references: SCORE_CHANGE_REFERENCES[change.scale.id],
  });
}
