import type { DrugRecord } from '@/content/drugs';
import { type MethodId, METHODS } from '@/content/equivalence';

import { createDerivedOperand, createInputOperand, getEqualitySign } from '../numbers/operand';
import { roundHalfAwayFromZero } from '../numbers/rounding';

import type { RegimenItem } from './equivalence-form';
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

/** Returns null when the dose is incomplete or the method has no data for the drug. It never estimates. */
export function convertDose({ drug, dose }: RegimenItem, methodId: MethodId): Equivalent | null {
  const referenceMg = getReferenceMg(drug, methodId);
  if (dose === null || referenceMg === null) return null;

  const isDaily = dose.intervalDays === 1;
  const dailyDoseMg = dose.doseMg / dose.intervalDays;
  const ratio = dailyDoseMg / referenceMg;
  const unroundedValue = methodId === 'consensus' ? ratio * 100 : ratio;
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
  const values = items.flatMap((item) => convertDose(item, methodId)?.unroundedValue ?? []);
  if (values.length === 0) return null;

  const unroundedValue = values.reduce((sum, value) => sum + value);
  const text = formatEquivalent(unroundedValue, methodId);
  const addends = values.map(createDerivedOperand);
  const sumLine = formatEquation(addends.map((addend) => addend.text).join(' + '), addends, text);
  return { unroundedValue, text, arithmeticLines: values.length > 1 ? [sumLine] : [] };
}

function exceedsThreshold(items: RegimenItem[], methodId: MethodId): boolean {
  const { decimalCount, unusuallyHighAbove } = METHODS[methodId];
  const sum = sumRegimen(items, methodId);
  return sum !== null && roundHalfAwayFromZero(sum.unroundedValue, decimalCount) > unusuallyHighAbove;
}

/** Tests the sum of items by both methods, so that the choice of method cannot hide a typing error. */
export function isUnusuallyHigh(items: RegimenItem[]): boolean {
  return exceedsThreshold(items, 'consensus') || exceedsThreshold(items, 'ddd');
}
