import {
  CHLORPROMAZINE_DDD_MG,
  type MethodId,
  METHODS,
  NO_DATA,
  UNUSUALLY_HIGH_WARNING,
} from '@/content/equivalence';
import { EQUIVALENCE_REFERENCES } from '@/content/references';

import type { DateInput } from '../dates';
import { type ExportSection, formatExportText, indentLine } from '../export-text';

import type {
  EquivalenceResult,
  EquivalenceRow,
  MethodComparison,
  MethodResult,
} from './calculate-equivalence';
import type { RegimenItem } from './equivalence-form';
import { formatDose, formatStrength } from './equivalence-format';

export const DDD_AS_CHLORPROMAZINE_LABEL = `DDD total as chlorpromazine (1 DDD is ${CHLORPROMAZINE_DDD_MG} mg)`;

export function summarizeTotal({ heading, total, methodId }: MethodResult): string {
  return total ? `${heading}: ${total.text} ${METHODS[methodId].unit}` : 'No total';
}

function describeDose({ drug, dose }: RegimenItem): string {
  if (!dose) return 'unfinished dose';
  if (dose.intervalDays === 1) return formatDose(dose);
  const strength = drug.strengths.find((candidate) => candidate.baseMg === dose.doseMg);
  return `${strength ? formatStrength(strength) : `${dose.doseMg} mg`} every ${dose.intervalDays} days`;
}

function listInputLines(item: RegimenItem): string[] {
  const { displayName, route, sourceNote } = item.drug;
  const inputLine = `${displayName} (${route}): ${describeDose(item)}`;
  return sourceNote ? [inputLine, indentLine(sourceNote)] : [inputLine];
}

function listRowLines(row: EquivalenceRow, methodId: MethodId): string[] {
  const { drug, equivalent, referenceNote } = row;
  if (!referenceNote) return [`${drug.displayName}: ${NO_DATA}`];
  if (!equivalent) return [];

  const details = [...equivalent.arithmeticLines, referenceNote];
  if (row.isUnusuallyHigh) details.push(UNUSUALLY_HIGH_WARNING);
  return [`${drug.displayName}: ${equivalent.text} ${METHODS[methodId].unit}`, ...details.map(indentLine)];
}

function listMethodLines(result: MethodResult): string[] {
  const lines = [
    `Basis: ${METHODS[result.methodId].basis}`,
    ...result.rows.flatMap((row) => listRowLines(row, result.methodId)),
    summarizeTotal(result),
    ...(result.total?.arithmeticLines ?? []).map(indentLine),
  ];
  return result.exclusionNote ? [...lines, result.exclusionNote] : lines;
}

function createComparisonSection({ otherMethod, dddAsChlorpromazine }: MethodComparison): ExportSection {
  const lines = listMethodLines(otherMethod);
  if (dddAsChlorpromazine) {
    lines.push(`${DDD_AS_CHLORPROMAZINE_LABEL}: ${dddAsChlorpromazine.text} mg/day`);
    lines.push(...dddAsChlorpromazine.arithmeticLines.map(indentLine));
  }
  return { heading: `Other method: ${METHODS[otherMethod.methodId].name}`, lines };
}

export function formatEquivalenceExport(result: EquivalenceResult, date: DateInput): string {
  const resultLines = listMethodLines(result);
  if (result.isUnusuallyHigh) resultLines.push(UNUSUALLY_HIGH_WARNING);

  const sections: ExportSection[] = [
    { heading: 'Inputs', lines: result.rows.flatMap(listInputLines) },
    { heading: `Results: ${METHODS[result.methodId].name}`, lines: resultLines },
  ];
  if (result.comparison) sections.push(createComparisonSection(result.comparison));
  return formatExportText({
    toolName: 'Antipsychotic dose equivalence',
    date,
    sections,
    references: EQUIVALENCE_REFERENCES,
  });
}
