import { QTC_STATUSES } from '@/content/qtc';

import type { DateInput } from '../dates';
import { formatExportText, indentLine } from '../export-text';
import { formatNotice } from '../notice';

import type { QtcInput, QtcResult } from './calculate-qtc';
import { type QtcChange, type QtcComparison, RISE_FLAG, RISE_NOTE } from './qtc-comparison';
import type { EcgReading } from './qtc-formulas';
import type { QtcRow } from './qtc-row';
import type { WideQrsEstimate } from './wide-qrs';

export function summarizeQtcRow(row: QtcRow): string {
  return `${row.formula.name}: ${row.qtcText} ms, ${QTC_STATUSES[row.status].name}`;
}

export function summarizeEstimate(estimate: WideQrsEstimate): string {
  return `${estimate.name}: ${estimate.qtcText} ms`;
}

export function summarizeQtcChange({ earlierRow, changeText, isFlagged }: QtcChange): string {
  return `${earlierRow.formula.name} change: ${changeText} ms${isFlagged ? `, ${RISE_FLAG}` : ''}`;
}

function describeReading({ qtMs, rate }: EcgReading): string {
  return `QT ${qtMs} ms, ${rate.unit === 'bpm' ? 'heart rate' : 'RR'} ${rate.value} ${rate.unit}`;
}

function listInputLines({ reading, sex, qrsMs, earlierReading }: QtcInput): string[] {
  const lines = [`${describeReading(reading)}, ${sex}`];
  if (qrsMs !== null) lines.push(`QRS ${qrsMs} ms`);
  if (earlierReading) lines.push(`Earlier ECG: ${describeReading(earlierReading)}`);
  return lines;
}

function listComparisonLines({ changes, notices }: QtcComparison): string[] {
  const changeLines = changes.flatMap((change) => [
    summarizeQtcChange(change),
    indentLine(`Earlier: ${change.earlierRow.arithmetic}`),
    indentLine(change.arithmetic),
  ]);
  return [...changeLines, RISE_NOTE, ...notices.map(formatNotice)];
}

export function formatQtcExport(result: QtcResult, date: DateInput): string {
  const { rows, wideQrsEstimates, comparison } = result;
  const rowLines = rows.flatMap((row) => [
    summarizeQtcRow(row),
    indentLine(`${row.formula.notation}: ${row.arithmetic}`),
  ]);
  const estimateLines = (wideQrsEstimates ?? []).flatMap((estimate) => [
    summarizeEstimate(estimate),
    indentLine(`${estimate.notation}: ${estimate.arithmetic}`),
  ]);

  return formatExportText({
    toolName: 'QTc',
    date,
    sections: [
      { heading: 'Inputs', lines: listInputLines(result.input) },
      {
        heading: wideQrsEstimates ? 'Results (not adjusted for QRS)' : 'Results',
        lines: [...rowLines, result.thresholdNote, ...result.notices.map(formatNotice)],
      },
      { heading: 'Adjusted for wide QRS (estimates)', lines: estimateLines },
      { heading: 'Change since the earlier ECG', lines: comparison ? listComparisonLines(comparison) : [] },
    ],
    references: result.references,
  });
}
