import { type Scale, SCALES } from '@/content/scales';

import { formatSigned } from '../numbers/number-format';

import { type ScaleResult, scoreScale } from './score-scale';
import type { TrendPoint, TrendSeries } from './trend-series';

export interface DatedResult {
  result: ScaleResult;
  timestampMs: number;
}

export interface ScoreChange {
  name: string;
  reference: DatedResult;
  pointsText: string;
  pointsUnit: 'point' | 'points';
  /** Null when the reference total is 0. */
  percentText: string | null;
  arithmeticLines: string[];
  reachesImportantChange: boolean;
}

/** It has no label member, so an export that is built from it cannot contain the label. */
export interface SeriesChange {
  scale: Scale;
  latest: DatedResult;
  sinceFirst: ScoreChange;
  sincePrevious: ScoreChange;
}

export const IMPORTANT_CHANGE_FLAG = 'Reaches minimal important change';

export function describeImportantChange({ minimalImportantChange }: Scale): string {
  const { points, citation } = minimalImportantChange;
  return `Minimal important change: ${points} points (${citation.shortName}).`;
}

function createDatedResult({ entry, timestampMs }: TrendPoint): DatedResult {
  return { result: scoreScale(entry.scale, entry.items), timestampMs };
}

function calculateScoreChange(name: string, latest: ScaleResult, reference: DatedResult): ScoreChange {
  const referenceTotal = reference.result.total;
  const points = latest.total - referenceTotal;
  const pointsText = formatSigned(points, 0);
  const percentText = referenceTotal === 0 ? null : `${formatSigned((points / referenceTotal) * 100, 0)}%`;

  const arithmeticLines = [`${latest.total} − ${referenceTotal} = ${pointsText}`];
  if (percentText) arithmeticLines.push(`${pointsText} / ${referenceTotal} × 100 = ${percentText}`);
  return {
    name,
    reference,
    pointsText,
    pointsUnit: Math.abs(points) === 1 ? 'point' : 'points',
    percentText,
    arithmeticLines,
    reachesImportantChange: Math.abs(points) >= latest.scale.minimalImportantChange.points,
  };
}

/** Returns null for a single score, and for unlabelled scores, which may be from different people. */
export function calculateSeriesChange({ label, points }: TrendSeries): SeriesChange | null {
  const [latestPoint, previousPoint] = points;
  const firstPoint = points.at(-1);
  if (label === null || !latestPoint || !previousPoint || !firstPoint) return null;

  const latest = createDatedResult(latestPoint);
  return {
    scale: SCALES[latestPoint.entry.scale],
    latest,
    sinceFirst: calculateScoreChange('Since first', latest.result, createDatedResult(firstPoint)),
    sincePrevious: calculateScoreChange('Since previous', latest.result, createDatedResult(previousPoint)),
  };
}
