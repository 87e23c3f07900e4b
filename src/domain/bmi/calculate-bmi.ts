import type { Band } from '@/content/band';
import { BMI_CATEGORIES, PLAUSIBLE_BMI_RANGE } from '@/content/bmi';

import { findBand } from '../bands';
import type { Notice } from '../notice';
import { formatFixed } from '../numbers/number-format';
import { createDerivedOperand, getEqualitySign } from '../numbers/operand';
import { isInRange } from '../numbers/range';
import { roundToTenth } from '../numbers/rounding';

import { CM_PER_INCH, getHeightCm, type Height, INCHES_PER_FOOT } from './height';
import {
  convertWeight,
  createWeightOperand,
  listWeightConversionLines,
  type Weight,
  type WeightUnit,
} from './weight';
import { calculateWeightChange, type WeightChange } from './weight-change';

export interface BmiInput {
  height: Height | null;
  weight: Weight | null;
  baseline: Weight | null;
  displayWeightUnit: WeightUnit;
}

export interface Bmi {
  /** Rounded to 0.1, as displayed. */
  value: number;
  text: string;
  category: Band;
  arithmeticLines: string[];
  notices: Notice[];
}

/** At least one of bmi and weightChange is set. */
export interface BmiResult {
  input: BmiInput;
  bmi: Bmi | null;
  weightChange: WeightChange | null;
}

const UNUSUAL_RESULT_NOTICE: Notice = { tone: 'warning', title: 'Unusual result. Check height and weight.' };

export function calculateUnroundedBmi(height: Height, weight: Weight): number {
  return convertWeight(weight, 'kg') / (getHeightCm(height) / 100) ** 2;
}

function listArithmeticLines(height: Height, weight: Weight, bmiText: string): string[] {
  const kilograms = createWeightOperand(weight, 'kg');
  const metres = createDerivedOperand(getHeightCm(height) / 100);
  const lines = listWeightConversionLines(weight, 'kg');
  if (height.units === 'imperial') {
    const inches = `(${height.feet} × ${INCHES_PER_FOOT} + ${height.inches}) in`;
    lines.push(`${inches} × ${CM_PER_INCH / 100} ${getEqualitySign(metres)} ${metres.text} m`);
  }
  return [
    ...lines,
    `${kilograms.text} kg / (${metres.text} m)² ${getEqualitySign(kilograms, metres)} ${bmiText}`,
  ];
}

function calculateBmi(height: Height, weight: Weight): Bmi {
  const value = roundToTenth(calculateUnroundedBmi(height, weight));
  const text = formatFixed(value, 1);
  return {
    value,
    text,
    category: findBand(BMI_CATEGORIES, value),
    arithmeticLines: listArithmeticLines(height, weight, text),
    notices: isInRange(value, PLAUSIBLE_BMI_RANGE) ? [] : [UNUSUAL_RESULT_NOTICE],
  };
}

/** Returns null when input is sufficient for neither result. A weight change needs no height. */
export function calculateBmiResult(input: BmiInput): BmiResult | null {
  const { height, weight, baseline, displayWeightUnit } = input;
  if (!weight || (!height && !baseline)) return null;
  return {
    input,
    bmi: height && calculateBmi(height, weight),
    weightChange: baseline && calculateWeightChange(weight, baseline, displayWeightUnit),
  };
}
