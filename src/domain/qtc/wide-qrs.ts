import type { Sex } from '@/content/qtc';

import { type EcgReading, HODGES } from './qtc-formulas';
import { createQtcValue, type QtcValue } from './qtc-row';
import { formatHeartRateTerm, formatRrTerm, getRrSeconds } from './rate';

/** An estimate, so it has no status. */
export interface WideQrsEstimate extends QtcValue {
  name: string;
  notation: string;
}

/** The magnitude of the sex constant k in Rautaharju 2004. */
const RAUTAHARJU_OFFSET_MS: Record<Sex, number> = { male: 22, female: 34 };

function estimateByBogossian({ qtMs, rate }: EcgReading, qrsMs: number): WideQrsEstimate {
  return {
    name: 'Bogossian',
    notation: 'QT − 0.5 × QRS, then Hodges',
    ...createQtcValue(
      HODGES.calculateQtcMs({ qtMs: qtMs - 0.5 * qrsMs, rate }),
      `${qtMs} − 0.5 × ${qrsMs} + 1.75 × (${formatHeartRateTerm(rate)} − 60)`,
    ),
  };
}

function estimateByRautaharju({ qtMs, rate }: EcgReading, qrsMs: number, sex: Sex): WideQrsEstimate {
  const offsetMs = RAUTAHARJU_OFFSET_MS[sex];
  return {
    name: 'Rautaharju',
    notation: `QT − 155 × (RR − 1) − 0.93 × (QRS − 139) − ${offsetMs} (${sex})`,
    ...createQtcValue(
      qtMs - 155 * (getRrSeconds(rate) - 1) - 0.93 * (qrsMs - 139) - offsetMs,
      `${qtMs} − 155 × (${formatRrTerm(rate)} − 1) − 0.93 × (${qrsMs} − 139) − ${offsetMs}`,
    ),
  };
}

export function estimateWideQrsQtc(reading: EcgReading, qrsMs: number, sex: Sex): WideQrsEstimate[] {
  return [estimateByBogossian(reading, qrsMs), estimateByRautaharju(reading, qrsMs, sex)];
}
