import type { TrendPoint } from '@/domain/scales/trend-series';
import { createLinearScale, type LinearScale, type Point } from '@/ui/charts/geometry';

export interface PlottedPoint extends Point {
  isFlagged: boolean;
}

/** points must be ordered newest first. */
export function getTimeDomain(points: TrendPoint[]): [startMs: number, endMs: number] {
  return [points.at(-1)?.timestampMs ?? 0, points[0]?.timestampMs ?? 0];
}

export function createTimeScale(points: TrendPoint[], pixelRange: [number, number]): LinearScale {
  return createLinearScale(getTimeDomain(points), pixelRange);
}

export function projectPoints(
  points: TrendPoint[],
  scaleX: LinearScale,
  scaleY: LinearScale,
): PlottedPoint[] {
  return points.map(({ entry, timestampMs }) => ({
    x: scaleX(timestampMs),
    y: scaleY(entry.total),
    isFlagged: entry.item9Positive === true,
  }));
}
