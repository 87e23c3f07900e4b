import { HIGH_RISK_FROM_MS, PROLONGED_ABOVE_MS, type Sex, WIDE_QRS_FROM_MS } from '@/content/qtc';
import { QTC_REFERENCES, type References, WIDE_QRS_REFERENCES } from '@/content/references';

import type { Notice } from '../notice';

import { compareWithEarlierEcg, type QtcComparison } from './qtc-comparison';
import { type EcgReading, QTC_FORMULAS } from './qtc-formulas';
import { listQtcNotices } from './qtc-notices';
import { calculateQtcRow, type QtcRow } from './qtc-row';
import { estimateWideQrsQtc, type WideQrsEstimate } from './wide-qrs';

export interface QtcInput {
  reading: EcgReading;
  sex: Sex;
  qrsMs: number | null;
  earlierReading: EcgReading | null;
}

export interface QtcResult {
  input: QtcInput;
  rows: QtcRow[];
  thresholdNote: string;
  notices: Notice[];
  wideQrsEstimates: WideQrsEstimate[] | null;
  comparison: QtcComparison | null;
  references: References;
}

function describeThresholds(sex: Sex): string {
  const population = sex === 'male' ? 'Men' : 'Women';
  return `${population}: prolonged above ${PROLONGED_ABOVE_MS[sex]} ms, high risk from ${HIGH_RISK_FROM_MS}. Assumes a regular rhythm and a narrow QRS.`;
}

export function calculateQtc(input: QtcInput): QtcResult {
  const { reading, sex, qrsMs, earlierReading } = input;
  const rows = QTC_FORMULAS.map((formula) => calculateQtcRow(formula, reading, sex));
  const isWideQrs = qrsMs !== null && qrsMs >= WIDE_QRS_FROM_MS;
  return {
    input,
    rows,
    thresholdNote: describeThresholds(sex),
    notices: listQtcNotices(reading, rows),
    wideQrsEstimates: isWideQrs ? estimateWideQrsQtc(reading, qrsMs, sex) : null,
    comparison: earlierReading && compareWithEarlierEcg(rows, earlierReading, sex),
    references: isWideQrs ? WIDE_QRS_REFERENCES : QTC_REFERENCES,
  };
}
