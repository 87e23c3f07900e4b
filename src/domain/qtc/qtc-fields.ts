import {
  createInvalidField,
  parseBoundedInput,
  parseDecimalInput,
  type ParsedField,
} from '../numbers/decimal-input';
import { formatTrimmed } from '../numbers/number-format';
import { formatRange, isInRange, type Range } from '../numbers/range';

import { convertRate, type Rate, type RateUnit } from './rate';

/** The text as typed, with the unit that was on screen at the time. */
export interface RateField {
  text: string;
  unit: RateUnit;
}

export const QT_RANGE_MS: Range = { minimum: 200, maximum: 700 };
export const QRS_RANGE_MS: Range = { minimum: 40, maximum: 300 };
export const RATE_RANGES: Record<RateUnit, Range> = {
  bpm: { minimum: 20, maximum: 250 },
  ms: { minimum: 240, maximum: 3000 },
};

function describeIntervalRange(intervalName: string, rangeMs: Range): string {
  return `${intervalName} must be ${formatRange(rangeMs)} ms.`;
}

function describeIntervalError(intervalName: string, rangeMs: Range, value: number): string {
  const message = describeIntervalRange(intervalName, rangeMs);
  const isLikelySeconds = isInRange(value * 1000, rangeMs);
  return isLikelySeconds ? `${message} For ${value} s, enter ${formatTrimmed(value * 1000, 3)}.` : message;
}

function describeRateError({ value, unit }: Rate, displayUnit: RateUnit): string {
  const message =
    displayUnit === 'bpm'
      ? `Heart rate must be ${formatRange(RATE_RANGES.bpm)} bpm.`
      : describeIntervalRange('RR', RATE_RANGES.ms);
  if (unit !== displayUnit) return `${message} You entered ${value} ${unit}.`;
  return unit === 'ms' ? describeIntervalError('RR', RATE_RANGES.ms, value) : message;
}

export function parseQtField(text: string): ParsedField<number> {
  return parseBoundedInput(text, QT_RANGE_MS, (value) => describeIntervalError('QT', QT_RANGE_MS, value));
}

export function parseQrsField(text: string, qtMs: number | null): ParsedField<number> {
  const field = parseBoundedInput(text, QRS_RANGE_MS, (value) =>
    describeIntervalError('QRS', QRS_RANGE_MS, value),
  );
  if (field.value !== null && qtMs !== null && field.value >= qtMs) {
    return createInvalidField(`QRS must be less than QT (${qtMs} ms).`);
  }
  return field;
}

export function parseRateField({ text, unit }: RateField, displayUnit: RateUnit): ParsedField<Rate> {
  const field = parseBoundedInput(text, RATE_RANGES[unit], (value) =>
    describeRateError({ value, unit }, displayUnit),
  );
  return { value: field.value === null ? null : { value: field.value, unit }, error: field.error };
}

/** Converts only the displayed text. Text with no reciprocal (malformed, incomplete or 0) is kept as typed. */
export function formatRateField({ text, unit }: RateField, displayUnit: RateUnit): string {
  const { value } = parseDecimalInput(text);
  if (unit === displayUnit || !value) return text;
  return formatTrimmed(convertRate({ value, unit }, displayUnit), displayUnit === 'ms' ? 0 : 1);
}
