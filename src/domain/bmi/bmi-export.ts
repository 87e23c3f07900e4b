import { BMI_FORMULA, SIGNIFICANT_GAIN_FLAG, WEIGHT_CHANGE_FORMULA } from '@/content/bmi';
import { BMI_REFERENCES } from '@/content/references';

import type { DateInput } from '../dates';
import { formatExportText, indentLine } from '../export-text';
import { formatNotice } from '../notice';

import type { Bmi, BmiInput, BmiResult } from './calculate-bmi';
import { formatHeight } from './height';
import type { WeightChange } from './weight-change';

export function summarizeBmi(bmi: Bmi): string {
  return `BMI: ${bmi.text} kg/m², ${bmi.category.name}`;
}

export function summarizeWeightChange({
  percentText,
  differenceText,
  isSignificantGain,
}: WeightChange): string {
  return `Weight change: ${percentText} (${differenceText})${isSignificantGain ? `, ${SIGNIFICANT_GAIN_FLAG}` : ''}`;
}

function listInputLines({ height, weight, baseline }: BmiInput): string[] {
  const lines: string[] = [];
  if (height) lines.push(`Height ${formatHeight(height)}`);
  if (weight) lines.push(`Weight ${weight.value} ${weight.unit}`);
  if (baseline) lines.push(`Baseline ${baseline.value} ${baseline.unit}`);
  return lines;
}

function listResultLines({ bmi, weightChange }: BmiResult): string[] {
  const lines: string[] = [];
  if (bmi) {
    lines.push(summarizeBmi(bmi), ...[BMI_FORMULA, ...bmi.arithmeticLines].map(indentLine));
    lines.push(...bmi.notices.map(formatNotice));
  }
  if (weightChange) {
    const { arithmeticLines, threshold } = weightChange;
    lines.push(
      summarizeWeightChange(weightChange),
      ...[WEIGHT_CHANGE_FORMULA, ...arithmeticLines].map(indentLine),
    );
    lines.push(threshold.summary, indentLine(threshold.arithmetic));
  }
  return lines;
}

export function formatBmiExport(result: BmiResult, date: DateInput): string {
  return formatExportText({
    toolName: 'BMI and weight change',
    date,
    sections: [
      { heading: 'Inputs', lines: listInputLines(result.input) },
      { heading: 'Results', lines: listResultLines(result) },
    ],
    references: BMI_REFERENCES,
  });
}
