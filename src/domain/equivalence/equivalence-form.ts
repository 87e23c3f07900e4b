import { type DrugRecord, getDrug } from '@/content/drugs';
import type { MethodId } from '@/content/equivalence';

import {
  type FieldError,
  parseBoundedInput,
  type ParsedField,
  SMALLEST_POSITIVE_INPUT,
} from '../numbers/decimal-input';
import { formatRange, type Range } from '../numbers/range';

export interface DoseRowValues {
  rowId: number;
  genericName: string;
  /** For a drug that is chosen by strength, the baseMg of that strength. */
  doseText: string;
  interval: number | 'other' | null;
  otherIntervalText: string;
}

export interface EquivalenceFormValues {
  methodId: MethodId;
  rows: DoseRowValues[];
}

export interface Dose {
  doseMg: number;
  /** 1 for a daily dose. */
  intervalDays: number;
}

export interface RegimenItem {
  drug: DrugRecord;
  /** Null while the dose or the interval is incomplete or invalid. */
  dose: Dose | null;
}

export interface ParsedDoseRow extends RegimenItem {
  errors: Record<'dose' | 'interval', FieldError | null>;
}

export const DOSE_RANGE_MG: Range = { minimum: SMALLEST_POSITIVE_INPUT, maximum: 5000 };
export const INTERVAL_RANGE_DAYS: Range = { minimum: 7, maximum: 180 };

export function isDosedDaily(drug: DrugRecord): boolean {
  return drug.intervalOptionsDays.length === 0;
}

/** Preselects the interval only when the drug has exactly one. */
export function createDoseRow(rowId: number, genericName: string): DoseRowValues {
  const [firstInterval = null, ...otherIntervals] = getDrug(genericName).intervalOptionsDays;
  return {
    rowId,
    genericName,
    doseText: '',
    interval: otherIntervals.length === 0 ? firstInterval : null,
    otherIntervalText: '',
  };
}

export function getNextRowId(rows: DoseRowValues[]): number {
  return Math.max(0, ...rows.map((row) => row.rowId)) + 1;
}

function parseInterval(drug: DrugRecord, row: DoseRowValues): ParsedField<number> {
  if (isDosedDaily(drug)) return { value: 1, error: null };
  if (row.interval !== 'other') return { value: row.interval, error: null };
  return parseBoundedInput(
    row.otherIntervalText,
    INTERVAL_RANGE_DAYS,
    () => `Interval must be ${formatRange(INTERVAL_RANGE_DAYS)} days.`,
  );
}

export function parseDoseRow(row: DoseRowValues): ParsedDoseRow {
  const drug = getDrug(row.genericName);
  const dose = parseBoundedInput(
    row.doseText,
    DOSE_RANGE_MG,
    () => `Dose must be above 0 and at most ${DOSE_RANGE_MG.maximum} mg.`,
  );
  const interval = parseInterval(drug, row);
  return {
    drug,
    dose:
      dose.value !== null && interval.value !== null
        ? { doseMg: dose.value, intervalDays: interval.value }
        : null,
    errors: { dose: dose.error, interval: interval.error },
  };
}
