import type { TrendSeries } from '@/domain/scales/trend-series';
import type { LineStyle } from '@/ui/charts/chart';
import type { ColorName } from '@/ui/theme/colors';

/** The series that share one line style and one legend item. Each series is still a separate line. */
export interface SeriesGroup {
  title: string;
  seriesList: TrendSeries[];
  lineStyle: LineStyle;
}

export const UNLABELLED_DASH_PATTERN = [3, 5];

const SERIES_COLORS: ColorName[] = ['text', 'seriesBlue', 'seriesViolet', 'seriesTeal'];

export function getSeriesTitle(series: TrendSeries): string {
  return series.label ?? 'No label';
}

function groupLabelledSeries(seriesList: TrendSeries[]): SeriesGroup[] {
  if (seriesList.length > SERIES_COLORS.length) {
    return [{ title: `${seriesList.length} labels`, seriesList, lineStyle: { color: 'text' } }];
  }
  return seriesList.map((series, seriesIndex) => ({
    title: getSeriesTitle(series),
    seriesList: [series],
    lineStyle: { color: SERIES_COLORS[seriesIndex] ?? 'text' },
  }));
}

/** Each label has its own colour while there are enough colours. The unlabelled series is always dashed. */
export function groupSeriesByStyle(seriesList: TrendSeries[]): SeriesGroup[] {
  const groups = groupLabelledSeries(seriesList.filter((series) => series.label !== null));
  const unlabelledSeries = seriesList.find((series) => series.label === null);
  if (unlabelledSeries) {
    groups.push({
      title: getSeriesTitle(unlabelledSeries),
      seriesList: [unlabelledSeries],
      lineStyle: { color: 'textSecondary', dashPattern: UNLABELLED_DASH_PATTERN },
    });
  }
  return groups;
}
