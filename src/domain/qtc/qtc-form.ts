import type { Sex } from '@/content/qtc';

import type { FieldError } from '../numbers/decimal-input';

import type { QtcInput } from './calculate-qtc';
import { parseQrsField, parseQtField, parseRateField, type RateField } from './qtc-fields';
import type { EcgReading } from './qtc-formulas';
import type { Rate, RateUnit } from './rate';

export interface QtcFormValues {
  displayRateUnit: RateUnit;
  qtText: string;
  rate: RateField;
  sex: Sex | null;
  isOptionalSectionOpen: boolean;
  qrsText: string;
  earlierQtText: string;
  earlierRate: RateField;
}

export type QtcFormErrors = Record<'qt' | 'rate' | 'qrs' | 'earlierQt' | 'earlierRate', FieldError | null>;

export const EMPTY_OPTIONAL_QTC_VALUES = {
  isOptionalSectionOpen: false,
  qrsText: '',
  earlierQtText: '',
  earlierRate: { text: '', unit: 'bpm' },
} satisfies Partial<QtcFormValues>;

export const EMPTY_QTC_FORM: QtcFormValues = {
  displayRateUnit: 'bpm',
  qtText: '',
  rate: { text: '', unit: 'bpm' },
  sex: null,
  ...EMPTY_OPTIONAL_QTC_VALUES,
};

export function hasQtcInput(form: QtcFormValues): boolean {
  return [
    form.qtText,
    form.rate.text,
    form.sex,
    form.qrsText,
    form.earlierQtText,
    form.earlierRate.text,
  ].some(Boolean);
}

function createReading(qtMs: number | null, rate: Rate | null): EcgReading | null {
  return qtMs !== null && rate !== null ? { qtMs, rate } : null;
}

/** An invalid optional field removes only the output that depends on it. */
export function parseQtcInput(form: QtcFormValues): { input: QtcInput | null; errors: QtcFormErrors } {
  const qt = parseQtField(form.qtText);
  const rate = parseRateField(form.rate, form.displayRateUnit);
  const qrs = parseQrsField(form.qrsText, qt.value);
  const earlierQt = parseQtField(form.earlierQtText);
  const earlierRate = parseRateField(form.earlierRate, form.displayRateUnit);

  const reading = createReading(qt.value, rate.value);
  const earlierReading = createReading(earlierQt.value, earlierRate.value);
  return {
    input: reading && form.sex ? { reading, sex: form.sex, qrsMs: qrs.value, earlierReading } : null,
    errors: {
      qt: qt.error,
      rate: rate.error,
      qrs: qrs.error,
      earlierQt: earlierQt.error,
      earlierRate: earlierRate.error,
    },
  };
}
