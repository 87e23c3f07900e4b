import type { TrendPoint, TrendSeries } from '@/domain/scales/trend-series';
import type { LineStyle } from '@/ui/charts/chart';
import type { ColorName } from '@/ui/theme/colors';

export interface SeriesLayers {
  /** Each has its own line style and legend item. */
  foreground: { series: TrendSeries; lineStyle: LineStyle }[];
  /** The labels for which no colour is left. They share BACKGROUND_LINE_STYLE, but remain separate lines. */
  backgroundLines: TrendSeries[];
  /** The points of the background labels that have one entry, or that exceed MAX_BACKGROUND_LINE_POINT_COUNT. */
  backgroundDots: TrendPoint[];
}

export const UNLABELLED_DASH_PATTERN = [3, 5];
export const BACKGROUND_LINE_STYLE: LineStyle = { color: 'textSecondary', width: 1, opacity: 0.35 };

const SERIES_COLORS: ColorName[] = ['text', 'seriesBlue', 'seriesViolet', 'seriesTeal'];

/** With more series than this, only the most recent label gets a colour. */
const MAX_MULTICOLOR_SERIES_COUNT = 8;

/** More background segments than this merge into a solid area. */
const MAX_BACKGROUND_LINE_POINT_COUNT = 100;

export function getSeriesTitle(series: TrendSeries): string {
  return series.label ?? 'No label';
}

/** seriesList is ordered most recent first, and recent labels are drawn more prominently. */
export function assignSeriesLayers(seriesList: TrendSeries[]): SeriesLayers {
  const layers: SeriesLayers = { foreground: [], backgroundLines: [], backgroundDots: [] };
  const unusedColors = SERIES_COLORS.slice(
    0,
    seriesList.length > MAX_MULTICOLOR_SERIES_COUNT ? 1 : undefined,
  );
  let linePointCount = 0;

  for (const series of seriesList) {
    if (series.label === null) {
      layers.foreground.push({
        series,
        lineStyle: { color: 'textSecondary', dashPattern: UNLABELLED_DASH_PATTERN },
      });
      continue;
    }
    const color = unusedColors.shift();
    const pointCount = series.points.length;
    if (color) {
      layers.foreground.push({ series, lineStyle: { color } });
    } else if (pointCount > 1 && linePointCount + pointCount <= MAX_BACKGROUND_LINE_POINT_COUNT) {
      layers.backgroundLines.push(series);
      linePointCount += pointCount;
    } else {
      layers.backgroundDots.push(...series.points);
    }
  }
  return layers;
}
