import type { Severity } from './band';

export type Sex = 'male' | 'female';
export type QtcStatus = 'implausible' | 'normal' | 'prolonged' | 'highRisk';

export const QTC_STATUSES: Record<QtcStatus, { name: string; severity: Severity | null }> = {
  implausible: { name: 'Implausible', severity: null },
  normal: { name: 'Normal', severity: 0 },
  prolonged: { name: 'Prolonged', severity: 2 },
  highRisk: { name: 'High risk', severity: 4 },
};

/** Adapted from Rautaharju 2009. */
export const PROLONGED_ABOVE_MS: Record<Sex, number> = { male: 450, female: 460 };
/** Drew 2010. */
export const HIGH_RISK_FROM_MS = 500;
/** Drew 2010. */
export const FLAGGED_RISE_FROM_MS = 60;
/** Mazzanti 2014. */
export const SHORT_UP_TO_MS = 360;

export const IMPLAUSIBLE_BELOW_MS = 200;
export const WIDE_QRS_FROM_MS = 120;
export const RELIABLE_RATE_RANGE_BPM = { minimum: 50, maximum: 100 };

export type PaperSpeedMmPerSecond = 25 | 50;
export const SMALL_BOX_MS: Record<PaperSpeedMmPerSecond, number> = { 25: 40, 50: 20 };
