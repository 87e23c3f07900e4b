import type { DrugRecord } from '@/content/drugs';
import { type MethodId, METHODS } from '@/content/equivalence';

import { createDerivedOperand, createInputOperand, getEqualitySign } from '../numbers/operand';
import { roundHalfAwayFromZero } from '../numbers/rounding';

import type { Dose, RegimenItem } from './equivalence-form';
import { formatEquation, formatEquivalent } from './equivalence-format';

export interface Equivalent {
  /** mg of chlorpromazine per day, or a multiple of the DDD. */
  unroundedValue: number;
  text: string;
  arithmeticLines: string[];
}

export function getReferenceMg(drug: DrugRecord, methodId: MethodId): number | null {
  return methodId === 'consensus' ? drug.cpz100Mg : drug.dddMg;
}

export function hasReference(drug: DrugRecord, methodId: MethodId): boolean {
  return getReferenceMg(drug, methodId) !== null;
}

function calculateEquivalentValue(
  { doseMg, intervalDays }: Dose,
  referenceMg: number,
  methodId: MethodId,
): number {
  const ratio = doseMg / intervalDays / referenceMg;
  return methodId === 'consensus' ? ratio * 100 : ratio;
}

/** The unrounded equivalents of the convertible items. */
function listEquivalentValues(items: RegimenItem[], methodId: MethodId): number[] {
  return items.flatMap(({ drug, dose }) => {
    const referenceMg = getReferenceMg(drug, methodId);
    return dose === null || referenceMg === null ? [] : calculateEquivalentValue(dose, referenceMg, methodId);
  });
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns null when the dose is incomplete or the method has no data for the drug. It never estimates. */
export function convertDose({ drug, dose }: RegimenItem, methodId: MethodId): Equivalent | null {
  const referenceMg = getReferenceMg(drug, methodId);
  if (dose === null || referenceMg === null) return null;

  const isDaily = dose.intervalDays === 1;
  const dailyDoseMg = dose.doseMg / dose.intervalDays;
  const unroundedValue = calculateEquivalentValue(dose, referenceMg, methodId);
  const text = formatEquivalent(unroundedValue, methodId);

  const dailyDose = isDaily ? createInputOperand(dailyDoseMg) : createDerivedOperand(dailyDoseMg);
  const reference = createDerivedOperand(referenceMg);
  const dailyDoseLine = `${dose.doseMg} ÷ ${dose.intervalDays} days ${getEqualitySign(dailyDose)} ${dailyDose.text} mg/day`;
  const expression = `${dailyDose.text} ÷ ${reference.text}${methodId === 'consensus' ? ' × 100' : ''}`;
  const resultLine = formatEquation(expression, [dailyDose, reference], text);
  return { unroundedValue, text, arithmeticLines: isDaily ? [resultLine] : [dailyDoseLine, resultLine] };
}

/** Sums the unrounded equivalents of the convertible items. Returns null when there is none. */
export function sumRegimen(items: RegimenItem[], methodId: MethodId): Equivalent | null {
  const values = listEquivalentValues(items, methodId);
  if (values.length === 0) return null;

  const unroundedValue = sumValues(values);
  const text = formatEquivalent(unroundedValue, methodId);
  const addends = values.map(createDerivedOperand);
  const sumLine = formatEquation(addends.map((addend) => addend.text).join(' + '), addends, text);
  return { unroundedValue, text, arithmeticLines: values.length > 1 ? [sumLine] : [] };
}

function exceedsThreshold(items: RegimenItem[], methodId: MethodId): boolean {
  const { decimalCount, unusuallyHighAbove } = METHODS[methodId];
  const sum = sumValues(listEquivalentValues(items, methodId));
  return roundHalfAwayFromZero(sum, decimalCount) > unusuallyHighAbove;
}

/** Tests the sum of items by both methods, so that the choice of method cannot hide a typing error. */
export function isUnusuallyHigh(items: RegimenItem[]): boolean {
  return exceedsThreshold(items, 'consensus') || exceedsThreshold(items, 'ddd');
}
