import { SIGNIFICANT_GAIN_PERCENT } from '@/content/bmi';

import { formatFixed, formatSigned } from '../numbers/number-format';
import { createDerivedOperand, getEqualitySign } from '../numbers/operand';
import { roundToTenth, roundUpToTenth } from '../numbers/rounding';

import {
  convertWeight,
  createWeightOperand,
  listWeightConversionLines,
  type Weight,
  type WeightUnit,
} from './weight';

export interface WeightChange {
  percentText: string;
  isSignificantGain: boolean;
  /** The change with its display unit: "+5.6 kg". */
  differenceText: string;
  arithmeticLines: string[];
  threshold: GainThreshold;
}

export interface GainThreshold {
  /** Rounded up to 0.1, so that this weight is itself flagged. */
  weight: Weight;
  summary: string;
  arithmetic: string;
}

const THRESHOLD_FACTOR = 1 + SIGNIFICANT_GAIN_PERCENT / 100;

function calculateGainThreshold(baseline: Weight, unit: WeightUnit): GainThreshold {
  const unroundedValue = convertWeight(baseline, unit) * THRESHOLD_FACTOR;
  const value = roundUpToTenth(unroundedValue);
  const factor = createWeightOperand(baseline, unit);
  const product = createDerivedOperand(unroundedValue);
  const roundingNote = Number(product.text) === value ? '' : ', rounded up';
  return {
    weight: { value, unit },
    summary: `${SIGNIFICANT_GAIN_PERCENT}% above this baseline is ${formatFixed(value, 1)} ${unit}.`,
    arithmetic: `${factor.text} × ${THRESHOLD_FACTOR} ${getEqualitySign(factor, product)} ${product.text} ${unit}${roundingNote}`,
  };
}

function formatPercentLine(weight: Weight, baseline: Weight, unit: WeightUnit, percentText: string): string {
  const current = createWeightOperand(weight, unit);
  const initial = createWeightOperand(baseline, unit);
  return `(${current.text} − ${initial.text}) / ${initial.text} × 100 ${getEqualitySign(current, initial)} ${percentText}`;
}

function formatDifferenceLine(
  weight: Weight,
  baseline: Weight,
  unit: WeightUnit,
  differenceText: string,
): string {
  const current = createWeightOperand(weight, unit);
  const initial = createWeightOperand(baseline, unit);
  return `${current.text} − ${initial.text} ${getEqualitySign(current, initial)} ${differenceText}`;
}

export function calculateWeightChange(
  weight: Weight,
  baseline: Weight,
  displayUnit: WeightUnit,
): WeightChange {
  // Round before comparing: (85.6 - 80) / 80 * 100 evaluates to 6.999999999999992.
  const percent = roundToTenth(
    ((convertWeight(weight, baseline.unit) - baseline.value) / baseline.value) * 100,
  );
  const percentText = `${formatSigned(percent, 1)}%`;
  const difference = convertWeight(weight, displayUnit) - convertWeight(baseline, displayUnit);
  const differenceText = `${formatSigned(difference, 1)} ${displayUnit}`;
  // A percentage has no unit, so its line stays exact when both weights were typed in the same unit.
  const percentOperandUnit = weight.unit === baseline.unit ? weight.unit : displayUnit;

  return {
    percentText,
    isSignificantGain: percent >= SIGNIFICANT_GAIN_PERCENT,
    differenceText,
    arithmeticLines: [
      ...listWeightConversionLines(weight, displayUnit),
      ...listWeightConversionLines(baseline, displayUnit),
      formatPercentLine(weight, baseline, percentOperandUnit, percentText),
      formatDifferenceLine(weight, baseline, displayUnit, differenceText),
    ],
    threshold: calculateGainThreshold(baseline, displayUnit),
  };
}
