const MAX_REPORTED_MISMATCH_COUNT = 10;

export const PROOF_SEED = 20270109;

export function listIntegers(first, last, step = 1) {
  return Array.from({ length: Math.floor((last - first) / step) + 1 }, (_, index) => first + index * step);
}

/** Collects mismatches, because one expect call for each of a million cases is too slow. */
export class Comparison {
  caseCount = 0;
  mismatches = [];

  addCase(input, actual, expected) {
    this.caseCount += 1;
    if (actual !== expected && this.mismatches.length < MAX_REPORTED_MISMATCH_COUNT) {
      this.mismatches.push({ input, actual, expected });
    }
  }
}
