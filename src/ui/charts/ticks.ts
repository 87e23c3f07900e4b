import type { LinearScale } from './geometry';

/** The multiples of step from minimum to maximum, inclusive. */
export function listMultiples(step: number, minimum: number, maximum: number): number[] {
  const firstFactor = Math.ceil(minimum / step);
  const count = Math.floor(maximum / step) - firstFactor + 1;
  return Array.from({ length: count }, (_, index) => (firstFactor + index) * step);
}

/** Drops each tick that is nearer than minimumSpacing pixels to a tick that precedes it in candidates. */
export function removeCrowdedTicks(
  candidates: number[],
  scale: LinearScale,
  minimumSpacing: number,
): number[] {
  const ticks: number[] = [];
  for (const candidate of candidates) {
    if (ticks.every((tick) => Math.abs(scale(tick) - scale(candidate)) >= minimumSpacing)) {
      ticks.push(candidate);
    }
  }
  return ticks;
}
