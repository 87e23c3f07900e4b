import { CITATIONS } from '@/content/citations';
import { FLAGGED_RISE_FROM_MS, type Sex } from '@/content/qtc';

import type { Notice } from '../notice';
import { formatSigned } from '../numbers/number-format';
import { roundToTenth } from '../numbers/rounding';

import type { EcgReading } from './qtc-formulas';
import { isQtShorterThanRr } from './qtc-notices';
import { calculateQtcRow, type QtcRow } from './qtc-row';

export interface QtcChange {
  earlierRow: QtcRow;
  changeText: string;
  arithmetic: string;
  isFlagged: boolean;
}

export interface QtcComparison {
  changes: QtcChange[];
  notices: Notice[];
}

export const RISE_FLAG = `Rise ≥${FLAGGED_RISE_FROM_MS} ms`;
export const RISE_NOTE = `A rise of ${FLAGGED_RISE_FROM_MS} ms or more is marked (${CITATIONS.drew2010.shortName}).`;

const IMPLAUSIBLE_EARLIER_NOTICE: Notice = {
  tone: 'warning',
  title: 'Unusual earlier ECG. Check its QT and rate.',
};

function calculateChange(currentRow: QtcRow, earlierRow: QtcRow): QtcChange {
  const changeMs = roundToTenth(currentRow.qtcMs - earlierRow.qtcMs);
  const changeText = formatSigned(changeMs, 1);
  const subtrahend = earlierRow.qtcMs < 0 ? `(${earlierRow.qtcText})` : earlierRow.qtcText;
  return {
    earlierRow,
    changeText,
    arithmetic: `${currentRow.qtcText} − ${subtrahend} = ${changeText} ms`,
    isFlagged: changeMs >= FLAGGED_RISE_FROM_MS,
  };
}

/** Each change is the difference of the two displayed values. */
export function compareWithEarlierEcg(rows: QtcRow[], earlierReading: EcgReading, sex: Sex): QtcComparison {
  const changes = rows.map((row) => calculateChange(row, calculateQtcRow(row.formula, earlierReading, sex)));
  const isPlausible =
    isQtShorterThanRr(earlierReading) &&
    changes.every((change) => change.earlierRow.status !== 'implausible');
  return { changes, notices: isPlausible ? [] : [IMPLAUSIBLE_EARLIER_NOTICE] };
}
