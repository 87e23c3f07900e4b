import type { Band } from './band';

/** WHO 2000. */
export const BMI_CATEGORIES: Band[] = [
  { name: 'Underweight', minimum: 0, severity: 'belowNormal' },
  { name: 'Normal', minimum: 18.5, severity: 0 },
  { name: 'Overweight', minimum: 25, severity: 1 },
  { name: 'Obese I', minimum: 30, severity: 2 },
  { name: 'Obese II', minimum: 35, severity: 3 },
  { name: 'Obese III', minimum: 40, severity: 4 },
];

/** Bak 2014. */
export const SIGNIFICANT_GAIN_PERCENT = 7;
export const SIGNIFICANT_GAIN_FLAG = `≥${SIGNIFICANT_GAIN_PERCENT}% clinically significant`;

/** A BMI outside this range suggests swapped height and weight fields. */
export const PLAUSIBLE_BMI_RANGE = { minimum: 10, maximum: 80 };

export const BMI_FORMULA = 'weight (kg) / height (m)²';
export const WEIGHT_CHANGE_FORMULA = '(weight − baseline) / baseline × 100';
