import type { Range } from '../numbers/range';

import { type EcgReading, QTC_FORMULAS, type QtcFormula } from './qtc-formulas';
import { convertRate } from './rate';

export interface RateCurve {
  formula: QtcFormula;
  samples: { heartRateBpm: number; qtcMs: number }[];
}

const DEFAULT_AXIS_RANGE_BPM: Range = { minimum: 40, maximum: 120 };
const AXIS_STEP_BPM = 20;
const SEGMENT_COUNT = 24;

/** The default range, extended in whole steps until it includes heartRateBpm. */
function getAxisRange(heartRateBpm: number): Range {
  const stepCount = heartRateBpm / AXIS_STEP_BPM;
  return {
    minimum: Math.min(DEFAULT_AXIS_RANGE_BPM.minimum, Math.floor(stepCount) * AXIS_STEP_BPM),
    maximum: Math.max(DEFAULT_AXIS_RANGE_BPM.maximum, Math.ceil(stepCount) * AXIS_STEP_BPM),
  };
}

/** Samples each formula across heart rates, with QT held at reading.qtMs. */
export function sampleRateCurves({ qtMs, rate }: EcgReading): { rangeBpm: Range; curves: RateCurve[] } {
  const rangeBpm = getAxisRange(convertRate(rate, 'bpm'));
  const stepBpm = (rangeBpm.maximum - rangeBpm.minimum) / SEGMENT_COUNT;
  const heartRates = Array.from(
    { length: SEGMENT_COUNT + 1 },
    (_, index) => rangeBpm.minimum + index * stepBpm,
  );
  const curves = QTC_FORMULAS.map((formula) => ({
    formula,
    samples: heartRates.map((heartRateBpm) => ({
      heartRateBpm,
      qtcMs: formula.calculateQtcMs({ qtMs, rate: { value: heartRateBpm, unit: 'bpm' } }),
    })),
  }));
  return { rangeBpm, curves };
}
