import { MAX_INPUT_DECIMAL_COUNT } from '../numbers/decimal-input';
import { formatFixed, formatTrimmed } from '../numbers/number-format';
import { isExactText } from '../numbers/operand';

/** "bpm" is a heart rate and "ms" is an RR interval. */
export type RateUnit = 'bpm' | 'ms';

export interface Rate {
  value: number;
  unit: RateUnit;
}

const MS_PER_MINUTE = 60_000;

export function convertRate(rate: Rate, targetUnit: RateUnit): number {
  return rate.unit === targetUnit ? rate.value : MS_PER_MINUTE / rate.value;
}

export function getRrSeconds(rate: Rate): number {
  return convertRate(rate, 'ms') / 1000;
}

/** RR in seconds, never rounded: "0.800" when exact at three decimals, otherwise a fraction such as "60/90". */
export function formatRrTerm(rate: Rate): string {
  const rrSeconds = getRrSeconds(rate);
  const decimalText = formatFixed(rrSeconds, 3);
  if (isExactText(decimalText, rrSeconds)) return decimalText;
  return rate.unit === 'bpm' ? `60/${rate.value}` : `${rate.value}/1000`;
}

/** The heart rate, never rounded: "75", or a fraction such as "60/0.775". */
export function formatHeartRateTerm(rate: Rate): string {
  const heartRateBpm = convertRate(rate, 'bpm');
  if (rate.unit === 'bpm' || Number.isInteger(heartRateBpm)) return String(heartRateBpm);
  return `60/${formatTrimmed(getRrSeconds(rate), MAX_INPUT_DECIMAL_COUNT + 3)}`;
}
