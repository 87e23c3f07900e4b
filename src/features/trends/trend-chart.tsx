import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Scale } from '@/content/scales';
import type { Trend, TrendPoint } from '@/domain/scales/trend-series';
import { Chart, ChartLine, type LineStyle } from '@/ui/charts/chart';
import { downsampleLine, removeOverlappingPoints } from '@/ui/charts/downsampling';
import {
  createCirclesPath,
  createDiamondsPath,
  createLinearScale,
  createLinePath,
  type Point,
} from '@/ui/charts/geometry';
import { useCardContentWidth } from '@/ui/layout/use-layout';
import { useThemeColors } from '@/ui/theme/theme-root';

import { BACKGROUND_LINE_STYLE, type SeriesLayers } from './series-styles';
import { BAND_NAME_WIDTH, SeverityBands, TimeAxis } from './trend-axes';
import { createTimeScale, projectPoints } from './trend-projection';
import { summarizeTrend } from './trend-summary';

const HEIGHT = 216;
const PLOT = { left: 22, top: 4, bottom: 194 };
const POINT_INSET = 12;

/** Above this count, full-size markers would hide each other. */
const MAX_MARKER_COUNT = 20;
/** Less than the height of one point of the total, so that downsampling never merges different totals. */
const CELL_SIZE = 6;

interface TrendChartProps {
  scale: Scale;
  trend: Trend;
  layers: SeriesLayers;
}

function SeriesLine({ points, lineStyle }: { points: Point[]; lineStyle: LineStyle }): ReactElement {
  const colors = useThemeColors();
  if (points.length > MAX_MARKER_COUNT) {
    return <ChartLine path={createLinePath(downsampleLine(points, CELL_SIZE))} {...lineStyle} width={1.75} />;
  }
  return (
    <G>
      <ChartLine path={createLinePath(points)} {...lineStyle} />
      <Path
        d={createCirclesPath(points, 3.5)}
        fill={colors.card}
        stroke={colors[lineStyle.color]}
        strokeWidth={2}
      />
    </G>
  );
}

export function TrendChart({ scale, trend, layers }: TrendChartProps): ReactElement {
  const colors = useThemeColors();
  const width = useCardContentWidth();
  const plotRight = width - BAND_NAME_WIDTH;
  const scaleX = createTimeScale(trend.points, [PLOT.left + POINT_INSET, plotRight - POINT_INSET]);
  const scaleY = createLinearScale([-0.5, scale.maximumTotal + 0.5], [PLOT.bottom, PLOT.top]);
  const plotPoints = (points: TrendPoint[]): Point[] => projectPoints(points, scaleX, scaleY);

  const backgroundPath = layers.backgroundLines
    .map(({ points }) => createLinePath(plotPoints(points)))
    .join('');
  const dotsPath = createDiamondsPath(
    removeOverlappingPoints(plotPoints(layers.backgroundDots), CELL_SIZE),
    1.5,
  );
  const flaggedPoints = plotPoints(trend.points.filter(({ entry }) => entry.item9Positive));
  const flagsPath =
    flaggedPoints.length > MAX_MARKER_COUNT
      ? createDiamondsPath(removeOverlappingPoints(flaggedPoints, CELL_SIZE), 2)
      : createDiamondsPath(flaggedPoints, 7);

  return (
    <Chart summary={summarizeTrend(scale, trend)} width={width} height={HEIGHT}>
      <SeverityBands scale={scale} scaleY={scaleY} left={PLOT.left} right={width} />
      <TimeAxis points={trend.points} left={PLOT.left} right={plotRight} y={PLOT.bottom + 14} />
      <Path d={dotsPath} fill={colors[BACKGROUND_LINE_STYLE.color]} fillOpacity={0.3} />
      <ChartLine path={backgroundPath} {...BACKGROUND_LINE_STYLE} />
      {layers.foreground.map(({ series, lineStyle }) => (
        <SeriesLine key={series.key} points={plotPoints(series.points)} lineStyle={lineStyle} />
      ))}
      <Path d={flagsPath} fill={colors.destructive} />
    </Chart>
  );
}
