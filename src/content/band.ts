export type Severity = 0 | 1 | 2 | 3 | 4;

/** A named interval from minimum (inclusive) to the next band's minimum. Lists of bands are ascending. */
export interface Band {
  name: string;
  minimum: number;
  severity: Severity | 'belowNormal';
}
