import { parseBoundedInput, parseDecimalInput, type ParsedField } from '../numbers/decimal-input';
import { formatTrimmed } from '../numbers/number-format';
import { createDerivedOperand, createInputOperand, getEqualitySign, type Operand } from '../numbers/operand';
import { divideRange, formatRange, type Range, roundRangeInward } from '../numbers/range';

export type WeightUnit = 'kg' | 'lb';

export interface Weight {
  value: number;
  unit: WeightUnit;
}

/** The text as typed, with the unit that was on screen at the time. */
export interface WeightField {
  text: string;
  unit: WeightUnit;
}

const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const WEIGHT_RANGE_KG: Range = { minimum: 2, maximum: 400 };

export function convertWeight({ value, unit }: Weight, targetUnit: WeightUnit): number {
  return unit === targetUnit ? value : (value * KG_PER_UNIT[unit]) / KG_PER_UNIT[targetUnit];
}

export function createWeightOperand(weight: Weight, targetUnit: WeightUnit): Operand {
  return weight.unit === targetUnit
    ? createInputOperand(weight.value)
    : createDerivedOperand(convertWeight(weight, targetUnit));
}

/** The arithmetic that converts weight to targetUnit: one line, or none when it is already in that unit. */
export function listWeightConversionLines(weight: Weight, targetUnit: WeightUnit): string[] {
  if (weight.unit === targetUnit) return [];
  const converted = createWeightOperand(weight, targetUnit);
  const expression = `${weight.value} ${weight.unit} ${targetUnit === 'kg' ? '×' : '÷'} ${KG_PER_UNIT.lb}`;
  return [`${expression} ${getEqualitySign(converted)} ${converted.text} ${targetUnit}`];
}

function getWeightRange(unit: WeightUnit): Range {
  return divideRange(WEIGHT_RANGE_KG, KG_PER_UNIT[unit]);
}

export function formatWeightRange(unit: WeightUnit): string {
  return formatRange(roundRangeInward(getWeightRange(unit)));
}

export function parseWeightField(
  fieldName: string,
  { text, unit }: WeightField,
  displayUnit: WeightUnit,
): ParsedField<Weight> {
  const field = parseBoundedInput(text, getWeightRange(unit), (value) => {
    const message = `${fieldName} must be ${formatWeightRange(displayUnit)} ${displayUnit}.`;
    return unit === displayUnit ? message : `${message} You entered ${value} ${unit}.`;
  });
  return { value: field.value === null ? null : { value: field.value, unit }, error: field.error };
}

/** Converts only the displayed text. Text that is not a number is kept as typed. */
export function formatWeightField({ text, unit }: WeightField, displayUnit: WeightUnit): string {
  const { value } = parseDecimalInput(text);
  if (unit === displayUnit || value === null) return text;
  return formatTrimmed(convertWeight({ value, unit }, displayUnit), 1);
}
