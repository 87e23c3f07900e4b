import type { Scale } from '@/content/scales';
import { formatDay } from '@/domain/dates';
import type { Trend, TrendPoint } from '@/domain/scales/trend-series';

function describePoint({ entry }: TrendPoint): string {
  return `${entry.total} on ${formatDay(entry.createdAt)}`;
}

/** The accessible name of a trend chart. It pairs first and last totals only within one labelled series. */
export function summarizeTrend(scale: Scale, { points, seriesList }: Trend): string {
  const latestPoint = points[0];
  const firstPoint = points.at(-1);
  if (!latestPoint || !firstPoint) return `No ${scale.name} scores.`;

  const flaggedCount = points.filter(({ entry }) => entry.item9Positive).length;
  const ending = flaggedCount > 0 ? `, ${flaggedCount} with item 9 positive.` : '.';
  if (points.length === 1) return `One ${scale.name} score of ${describePoint(latestPoint)}${ending}`;

  const isOneLabel = seriesList.length === 1 && seriesList[0]?.label !== null;
  const span = isOneLabel
    ? `from ${describePoint(firstPoint)} to ${describePoint(latestPoint)}`
    : `between ${formatDay(firstPoint.timestampMs)} and ${formatDay(latestPoint.timestampMs)}`;
  return `${points.length} ${scale.name} scores ${span}${ending}`;
}
