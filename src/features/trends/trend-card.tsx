import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { ITEM_9_FLAG, type Scale, UNLABELLED_SERIES_CAPTION } from '@/content/scales';
import { calculateSeriesChange } from '@/domain/scales/score-change';
import type { Trend, TrendSeries } from '@/domain/scales/trend-series';
import { Caption } from '@/ui/app-text';
import { createDiamondsPath } from '@/ui/charts/geometry';
import { Legend, LEGEND_SYMBOL_SIZE, LegendItem, LineLegendItem } from '@/ui/charts/legend';
import { Card } from '@/ui/layout/card';
import { useThemeColors } from '@/ui/theme/theme-root';

import { SeriesChangeSummary } from './series-change-summary';
import { assignSeriesLayers, BACKGROUND_LINE_STYLE, getSeriesTitle } from './series-styles';
import { TrendChart } from './trend-chart';

const FLAG_SYMBOL_PATH = createDiamondsPath([{ x: LEGEND_SYMBOL_SIZE / 2, y: LEGEND_SYMBOL_SIZE / 2 }], 6);

interface TrendCardProps {
  scale: Scale;
  trend: Trend;
  selectedSeries: TrendSeries | null;
}

export function TrendCard({ scale, trend, selectedSeries }: TrendCardProps): ReactElement {
  const colors = useThemeColors();
  const layers = assignSeriesLayers(trend.seriesList);
  const backgroundLabelCount = trend.seriesList.length - layers.foreground.length;
  const change = selectedSeries && calculateSeriesChange(selectedSeries);
  const changeHint = selectedSeries
    ? 'Save another score with this label to see the change.'
    : 'Choose a label to see its change.';

  return (
    <Card className="gap-2">
      <TrendChart scale={scale} trend={trend} layers={layers} />
      <Legend>
        {layers.foreground.map(({ series, lineStyle }) => (
          <LineLegendItem key={series.key} title={getSeriesTitle(series)} lineStyle={lineStyle} />
        ))}
        {backgroundLabelCount > 0 && (
          <LineLegendItem title={`${backgroundLabelCount} more`} lineStyle={BACKGROUND_LINE_STYLE} />
        )}
        {trend.points.some(({ entry }) => entry.item9Positive) && (
          <LegendItem title={ITEM_9_FLAG}>
            <Path d={FLAG_SYMBOL_PATH} fill={colors.destructive} />
          </LegendItem>
        )}
      </Legend>
      {trend.seriesList.some((series) => series.label === null) && (
        <Caption className="text-center">{UNLABELLED_SERIES_CAPTION}</Caption>
      )}
      {!change && trend.seriesList.some((series) => series.label !== null) && (
        <Caption className="text-center">{changeHint}</Caption>
      )}
      {change && <SeriesChangeSummary change={change} />}
    </Card>
  );
}
