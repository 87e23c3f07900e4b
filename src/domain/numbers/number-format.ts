import { roundHalfAwayFromZero } from './rounding';

/** Prints exactly decimalCount decimals, with a typographic minus sign: "450.0", "−108.0". */
export function formatFixed(value: number, decimalCount: number): string {
  return roundHalfAwayFromZero(value, decimalCount).toFixed(decimalCount).replace('-', '−');
}

/** Like formatFixed, with a plus sign on a positive result: "+6.9", "0.0". */
export function formatSigned(value: number, decimalCount: number): string {
  const sign = roundHalfAwayFromZero(value, decimalCount) > 0 ? '+' : '';
  return sign + formatFixed(value, decimalCount);
}

/** Like formatFixed, without trailing zeros: "600", "342.9". */
export function formatTrimmed(value: number, maximumDecimalCount: number): string {
  const text = formatFixed(value, maximumDecimalCount);
  return text.includes('.') ? text.replace(/\.?0+$/, '') : text;
}
