import { CHLORPROMAZINE_DDD_MG, type MethodId, METHODS } from '@/content/equivalence';

import { createDerivedOperand } from '../numbers/operand';

import { convertDose, type Equivalent, hasReference, isUnusuallyHigh, sumRegimen } from './convert-dose';
import type { RegimenItem } from './equivalence-form';
import { describeReference, formatEquation, formatEquivalent } from './equivalence-format';

export interface EquivalenceRow extends RegimenItem {
  /** Null when the method has no data for the drug. */
  referenceNote: string | null;
  equivalent: Equivalent | null;
  isUnusuallyHigh: boolean;
}

export interface MethodResult {
  methodId: MethodId;
  rows: EquivalenceRow[];
  /** Null when no row has an equivalent. */
  total: Equivalent | null;
  /** "Total · 2 drugs", or "Partial total: 1 of 2 drugs". */
  heading: string;
  /** Names the rows that the total leaves out. Null when there is none. */
  exclusionNote: string | null;
}

export interface MethodComparison {
  otherMethod: MethodResult;
  /** The DDD total in mg of chlorpromazine per day, whichever method is selected. */
  dddAsChlorpromazine: Equivalent | null;
}

export interface EquivalenceResult extends MethodResult {
  isUnusuallyHigh: boolean;
  comparison: MethodComparison | null;
}

export function calculateEquivalenceRow(item: RegimenItem, methodId: MethodId): EquivalenceRow {
  const equivalent = convertDose(item, methodId);
  return {
    drug: item.drug,
    dose: item.dose,
    referenceNote: describeReference(item.drug, methodId),
    equivalent,
    isUnusuallyHigh: equivalent !== null && isUnusuallyHigh([item]),
  };
}

function formatHeading(includedCount: number, rowCount: number): string {
  if (includedCount < rowCount) return `Partial total: ${includedCount} of ${rowCount} drugs`;
  return `Total · ${rowCount} ${rowCount === 1 ? 'drug' : 'drugs'}`;
}

function describeExclusion({ drug }: EquivalenceRow, methodId: MethodId): string {
  return `${drug.displayName} (${hasReference(drug, methodId) ? 'unfinished dose' : 'no data'})`;
}

function applyMethod(items: RegimenItem[], methodId: MethodId): MethodResult {
  const rows = items.map((item) => calculateEquivalenceRow(item, methodId));
  const exclusions = rows.filter((row) => !row.equivalent).map((row) => describeExclusion(row, methodId));
  return {
    methodId,
    rows,
    total: sumRegimen(items, methodId),
    heading: formatHeading(rows.length - exclusions.length, rows.length),
    exclusionNote: exclusions.length > 0 ? `Not included: ${exclusions.join(', ')}.` : null,
  };
}

function convertDddToChlorpromazine(dddTotal: Equivalent): Equivalent {
  const unroundedValue = dddTotal.unroundedValue * CHLORPROMAZINE_DDD_MG;
  const text = formatEquivalent(unroundedValue, 'consensus');
  const ratio = createDerivedOperand(dddTotal.unroundedValue);
  return {
    unroundedValue,
    text,
    arithmeticLines: [formatEquation(`${ratio.text} × ${CHLORPROMAZINE_DDD_MG}`, [ratio], text)],
  };
}

function compareMethods(items: RegimenItem[], selectedMethod: MethodResult): MethodComparison {
  const otherMethod = applyMethod(items, METHODS[selectedMethod.methodId].otherMethodId);
  const dddTotal = (otherMethod.methodId === 'ddd' ? otherMethod : selectedMethod).total;
  return { otherMethod, dddAsChlorpromazine: dddTotal && convertDddToChlorpromazine(dddTotal) };
}

export function calculateEquivalence(items: RegimenItem[], methodId: MethodId): EquivalenceResult {
  const selectedMethod = applyMethod(items, methodId);
  const hasTotal = selectedMethod.total !== null;
  // Beside "No data", a number from the other method would read as an estimate of the missing value.
  const isComparable = hasTotal && items.every((item) => hasReference(item.drug, methodId));
  return {
    ...selectedMethod,
    isUnusuallyHigh: hasTotal && isUnusuallyHigh(items),
    comparison: isComparable ? compareMethods(items, selectedMethod) : null,
  };
}
