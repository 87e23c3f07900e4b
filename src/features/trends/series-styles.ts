import type { TrendSeries } from '@/domain/scales/trend-series';
import type { LineStyle } from '@/ui/charts/chart';
import type { ColorName } from '@/ui/theme/colors';

export interface StyledSeries {
  series: TrendSeries;
  lineStyle: LineStyle;
}

export interface SeriesLayers {
  /** Each has its own line style and legend item. */
  foreground: StyledSeries[];
  /** The labels for which no colour is left. They share BACKGROUND_LINE_STYLE, but remain separate lines. */
  background: TrendSeries[];
}

export const UNLABELLED_DASH_PATTERN = [3, 5];
export const BACKGROUND_LINE_STYLE: LineStyle = { color: 'textSecondary', width: 1, opacity: 0.25 };

const SERIES_COLORS: ColorName[] = ['text', 'seriesBlue', 'seriesViolet', 'seriesTeal'];

export function getSeriesTitle(series: TrendSeries): string {
  return series.label ?? 'No label';
}

/** The most recently used labels each get a colour. The unlabelled series is always dashed. */
export function assignSeriesLayers(seriesList: TrendSeries[]): SeriesLayers {
  const layers: SeriesLayers = { foreground: [], background: [] };
  seriesList
    .filter((series) => series.label !== null)
    .forEach((series, seriesIndex) => {
      const color = SERIES_COLORS[seriesIndex];
      if (color) layers.foreground.push({ series, lineStyle: { color } });
      else layers.background.push(series);
    });

  const unlabelledSeries = seriesList.find((series) => series.label === null);
  if (unlabelledSeries) {
    layers.foreground.push({
      series: unlabelledSeries,
      lineStyle: { color: 'textSecondary', dashPattern: UNLABELLED_DASH_PATTERN },
    });
  }
  return layers;
}
