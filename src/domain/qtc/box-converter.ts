import { type PaperSpeedMmPerSecond, SMALL_BOX_MS } from '@/content/qtc';

import {
  formatUnambiguousInput,
  MAX_INPUT_DECIMAL_COUNT,
  parseBoundedInput,
  type ParsedField,
} from '../numbers/decimal-input';
import { divideRange, formatRange, type Range } from '../numbers/range';
import { roundHalfAwayFromZero } from '../numbers/rounding';

import { QRS_RANGE_MS, QT_RANGE_MS, RATE_RANGES } from './qtc-fields';
import type { QtcFormValues } from './qtc-form';

export const INTERVAL_NAMES = ['QT', 'RR', 'QRS'] as const;
export type IntervalName = (typeof INTERVAL_NAMES)[number];

/** The count of small boxes for each interval, as typed. */
export interface BoxFormValues extends Record<IntervalName, string> {
  paperSpeed: PaperSpeedMmPerSecond;
}

export interface BoxConversion {
  durationMs: number;
  arithmetic: string;
}

export const EMPTY_BOX_FORM: BoxFormValues = { paperSpeed: 25, QT: '', RR: '', QRS: '' };

const INTERVAL_RANGES_MS: Record<IntervalName, Range> = {
  QT: QT_RANGE_MS,
  RR: RATE_RANGES.ms,
  QRS: QRS_RANGE_MS,
};

export function hasBoxInput(form: BoxFormValues): boolean {
  return INTERVAL_NAMES.some((intervalName) => form[intervalName] !== '');
}

export function getBoxRange(intervalName: IntervalName, paperSpeed: PaperSpeedMmPerSecond): Range {
  return divideRange(INTERVAL_RANGES_MS[intervalName], SMALL_BOX_MS[paperSpeed]);
}

export function convertBoxes(form: BoxFormValues, intervalName: IntervalName): ParsedField<BoxConversion> {
  const range = getBoxRange(intervalName, form.paperSpeed);
  const { value: boxCount, error } = parseBoundedInput(
    form[intervalName],
    range,
    () => `${intervalName} must be ${formatRange(range)} small boxes at ${form.paperSpeed} mm/s.`,
  );
  if (boxCount === null) return { value: null, error };

  const boxMs = SMALL_BOX_MS[form.paperSpeed];
  const durationMs = roundHalfAwayFromZero(boxCount * boxMs, MAX_INPUT_DECIMAL_COUNT);
  return { value: { durationMs, arithmetic: `${boxCount} × ${boxMs} = ${durationMs} ms` }, error: null };
}

/** Returns the QTc fields for the counted intervals, or null when none is counted or one is invalid. */
export function createQtcFormUpdate(form: BoxFormValues): Partial<QtcFormValues> | null {
  const qt = convertBoxes(form, 'QT');
  const rr = convertBoxes(form, 'RR');
  const qrs = convertBoxes(form, 'QRS');
  const fields = [qt, rr, qrs];
  if (fields.some((field) => field.error) || !fields.some((field) => field.value)) return null;

  const update: Partial<QtcFormValues> = {};
  if (qt.value) update.qtText = formatUnambiguousInput(qt.value.durationMs);
  if (rr.value) {
    update.rate = { text: formatUnambiguousInput(rr.value.durationMs), unit: 'ms' };
    update.displayRateUnit = 'ms';
  }
  if (qrs.value) {
    update.qrsText = formatUnambiguousInput(qrs.value.durationMs);
    update.isOptionalSectionOpen = true;
  }
  return update;
}
