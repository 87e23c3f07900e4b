import type { Band } from '@/content/band';

export function findBand(bands: Band[], value: number): Band {
  const band = bands.findLast((candidate) => value >= candidate.minimum);
  if (!band) throw new RangeError(`value must be at least the first band's minimum, received ${value}`);
  return band;
}
