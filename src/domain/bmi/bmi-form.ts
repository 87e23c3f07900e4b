import type { FieldError } from '../numbers/decimal-input';
import type { UnitSystem } from '../settings';

import type { BmiInput } from './calculate-bmi';
import { type HeightField, parseHeightField } from './height-field';
import { parseWeightField, type WeightField, type WeightUnit } from './weight';

export interface BmiFormValues {
  displayUnits: UnitSystem;
  height: HeightField;
  weight: WeightField;
  baseline: WeightField;
}

export type BmiFormErrors = Record<'height' | 'inches' | 'weight' | 'baseline', FieldError | null>;

export const WEIGHT_UNITS: Record<UnitSystem, WeightUnit> = { metric: 'kg', imperial: 'lb' };

export const EMPTY_BMI_FORM: BmiFormValues = {
  displayUnits: 'metric',
  height: { units: 'metric', text: '', inchesText: '' },
  weight: { text: '', unit: 'kg' },
  baseline: { text: '', unit: 'kg' },
};

export function hasBmiInput({ height, weight, baseline }: BmiFormValues): boolean {
  return [height.text, height.inchesText, weight.text, baseline.text].some(Boolean);
}

/** An invalid baseline removes the weight change and keeps the BMI. */
export function parseBmiInput(form: BmiFormValues): { input: BmiInput; errors: BmiFormErrors } {
  const displayWeightUnit = WEIGHT_UNITS[form.displayUnits];
  const height = parseHeightField(form.height, form.displayUnits);
  const weight = parseWeightField('Weight', form.weight, displayWeightUnit);
  const baseline = parseWeightField('Baseline', form.baseline, displayWeightUnit);
  return {
    input: { height: height.value, weight: weight.value, baseline: baseline.value, displayWeightUnit },
    errors: {
      height: height.error,
      inches: height.inchesError,
      weight: weight.error,
      baseline: baseline.error,
    },
  };
}
