import type { ScaleEntry } from './scale-entry';

export interface TrendPoint {
  entry: ScaleEntry;
  timestampMs: number;
}

export interface TrendSeries {
  /** The normalized label. UNLABELLED_SERIES_KEY for entries without a label. */
  key: string;
  /** The label as spelled in the latest entry. */
  label: string | null;
  /** Newest first. */
  points: TrendPoint[];
}

export interface Trend {
  /** Newest first. */
  points: TrendPoint[];
  /** Most recently used first. */
  seriesList: TrendSeries[];
}

const UNLABELLED_SERIES_KEY = '';

/** Labels that differ only in letter case or surrounding spaces belong to one series. */
export function getSeriesKey(label: string | null): string {
  return label === null ? UNLABELLED_SERIES_KEY : label.trim().toLowerCase();
}

/** Orders entries by time and groups them by label. Of entries with equal times, the last stored is the newest. */
export function buildTrend(entries: ScaleEntry[]): Trend {
  const points = entries
    .map((entry) => ({ entry, timestampMs: Date.parse(entry.createdAt) }))
    .sort((first, second) => first.timestampMs - second.timestampMs)
    .reverse();

  const seriesByKey = new Map<string, TrendSeries>();
  for (const point of points) {
    const key = getSeriesKey(point.entry.label);
    const series = seriesByKey.get(key);
    if (series) series.points.push(point);
    else seriesByKey.set(key, { key, label: point.entry.label?.trim() || null, points: [point] });
  }
  return { points, seriesList: [...seriesByKey.values()] };
}
