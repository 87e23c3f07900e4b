import { CITATIONS } from '@/content/citations';
import type { Strength } from '@/content/drug-table';
import type { DrugRecord } from '@/content/drugs';
import { CONSENSUS_CHLORPROMAZINE_MG, type MethodId, METHODS } from '@/content/equivalence';

import { formatFixed, formatTrimmed } from '../numbers/number-format';
import { getEqualitySign, type Operand } from '../numbers/operand';
import { roundHalfAwayFromZero } from '../numbers/rounding';

import type { Dose } from './equivalence-form';

/** "342.9" or "600" by consensus, "1.20" by DDD. A dose is never printed as 0. */
export function formatEquivalent(value: number, methodId: MethodId): string {
  const { decimalCount } = METHODS[methodId];
  if (roundHalfAwayFromZero(value, decimalCount) === 0) {
    return `<${formatFixed(10 ** -decimalCount, decimalCount)}`;
  }
  return methodId === 'ddd' ? formatFixed(value, decimalCount) : formatTrimmed(value, decimalCount);
}

/** Joins expression to resultText, which comes from formatEquivalent and can be a bound such as "<0.1". */
export function formatEquation(expression: string, operands: Operand[], resultText: string): string {
  if (resultText.startsWith('<')) return `${expression} < ${resultText.slice(1)}`;
  return `${expression} ${getEqualitySign(...operands)} ${resultText}`;
}

export function formatDose({ doseMg, intervalDays }: Dose): string {
  return intervalDays === 1 ? `${doseMg} mg/day` : `${doseMg} mg/${intervalDays} days`;
}

export function formatInterval(intervalDays: number): string {
  return intervalDays % 7 === 0 ? `${intervalDays / 7} wk` : `${intervalDays} days`;
}

export function formatStrength({ palmitateMg, baseMg }: Strength): string {
  return `${palmitateMg} mg = ${baseMg} mg eq.`;
}

/** The reference dose with its source, or null when the method has no data for drug. */
export function describeReference(drug: DrugRecord, methodId: MethodId): string | null {
  if (methodId === 'ddd') {
    return drug.dddMg === null
      ? null
      : `${CITATIONS.whoDdd2026.shortName}: ${drug.dddMg} mg/day (${drug.atcCode})`;
  }
  if (!drug.consensus) return null;
  const { shortName } = CITATIONS[drug.consensus.citationId];
  return `${shortName}: ${formatDose(drug.consensus)} is ${CONSENSUS_CHLORPROMAZINE_MG} mg CPZ/day`;
}
