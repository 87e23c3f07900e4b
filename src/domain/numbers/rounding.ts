// In units of the last displayed digit. It is larger than the floating-point error of any calculation here,
// and smaller than the distance from a tie of any inexact result in the ranges that test/proof enumerates.
const FLOAT_TOLERANCE = 1e-8;

/** Rounds exact ties away from zero, including 434.65, which is stored as 434.64999…. Never returns -0. */
export function roundHalfAwayFromZero(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  const magnitude = Math.floor(Math.abs(value) * scale + 0.5 + FLOAT_TOLERANCE) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function roundToTenth(value: number): number {
  return roundHalfAwayFromZero(value, 1);
}

/** 80 * 1.07 evaluates to 85.60000000000001, which must round to 85.6. */
export function roundUpToTenth(value: number): number {
  return Math.ceil(value * 10 - FLOAT_TOLERANCE) / 10;
}

export function roundDownToTenth(value: number): number {
  return Math.floor(value * 10 + FLOAT_TOLERANCE) / 10;
}
