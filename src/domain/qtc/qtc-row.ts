import {
  HIGH_RISK_FROM_MS,
  IMPLAUSIBLE_BELOW_MS,
  PROLONGED_ABOVE_MS,
  type QtcStatus,
  type Sex,
} from '@/content/qtc';

import { formatFixed } from '../numbers/number-format';
import { roundToTenth } from '../numbers/rounding';

import type { EcgReading, QtcFormula } from './qtc-formulas';

export interface QtcValue {
  /** Rounded to 0.1, as displayed. */
  qtcMs: number;
  qtcText: string;
  arithmetic: string;
}

export interface QtcRow extends QtcValue {
  formula: QtcFormula;
  status: QtcStatus;
}

export function createQtcValue(unroundedQtcMs: number, expression: string): QtcValue {
  const qtcMs = roundToTenth(unroundedQtcMs);
  const qtcText = formatFixed(qtcMs, 1);
  return { qtcMs, qtcText, arithmetic: `${expression} = ${qtcText} ms` };
}

/** qtcMs must be the displayed value, so that a number and its status cannot disagree. */
export function classifyQtc(qtcMs: number, sex: Sex): QtcStatus {
  if (qtcMs >= HIGH_RISK_FROM_MS) return 'highRisk';
  if (qtcMs > PROLONGED_ABOVE_MS[sex]) return 'prolonged';
  if (qtcMs < IMPLAUSIBLE_BELOW_MS) return 'implausible';
  return 'normal';
}

export function calculateQtcRow(formula: QtcFormula, reading: EcgReading, sex: Sex): QtcRow {
  const value = createQtcValue(formula.calculateQtcMs(reading), formula.formatExpression(reading));
  return { ...value, formula, status: classifyQtc(value.qtcMs, sex) };
}
