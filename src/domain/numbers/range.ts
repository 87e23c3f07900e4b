import { roundDownToTenth, roundUpToTenth } from './rounding';

/** Inclusive at both ends. */
export interface Range {
  minimum: number;
  maximum: number;
}

export function isInRange(value: number, range: Range): boolean {
  return value >= range.minimum && value <= range.maximum;
}

export function divideRange(range: Range, divisor: number): Range {
  return { minimum: range.minimum / divisor, maximum: range.maximum / divisor };
}

/** Rounds to 0.1 so that both printed limits are themselves valid. */
export function roundRangeInward(range: Range): Range {
  return { minimum: roundUpToTenth(range.minimum), maximum: roundDownToTenth(range.maximum) };
}

export function formatRange(range: Range): string {
  return `${range.minimum}–${range.maximum}`;
}
