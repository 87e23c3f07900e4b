import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Scale } from '@/content/scales';
import type { Trend } from '@/domain/scales/trend-series';
import { Chart, ChartLine } from '@/ui/charts/chart';
import {
  createCirclesPath,
  createDiamondsPath,
  createLinearScale,
  createLinePath,
} from '@/ui/charts/geometry';
import { useCardContentWidth } from '@/ui/layout/use-layout';
import { useThemeColors } from '@/ui/theme/theme-root';

import type { SeriesGroup } from './series-styles';
import { SeverityBands, TimeAxis } from './trend-axes';
import { createTimeScale, projectPoints } from './trend-projection';
import { summarizeTrend } from './trend-summary';

const HEIGHT = 212;
const PLOT = { left: 22, top: 4, bottom: 188 };
const POINT_INSET = 12;

const MAX_SPARSE_POINT_COUNT = 40;
const SPARSE_MARKS = { lineWidth: 2, lineOpacity: 1, circleRadius: 3.5, diamondRadius: 7 };
const DENSE_MARKS = { lineWidth: 0.75, lineOpacity: 0.3, circleRadius: 1.25, diamondRadius: 3 };

interface TrendChartProps {
  scale: Scale;
  trend: Trend;
  seriesGroups: SeriesGroup[];
}

export function TrendChart({ scale, trend, seriesGroups }: TrendChartProps): ReactElement {
  const colors = useThemeColors();
  const width = useCardContentWidth();
  const scaleX = createTimeScale(trend.points, [PLOT.left + POINT_INSET, width - POINT_INSET]);
  const scaleY = createLinearScale([-0.5, scale.maximumTotal + 0.5], [PLOT.bottom, PLOT.top]);
  const plottedPoints = projectPoints(trend.points, scaleX, scaleY);
  const marks = plottedPoints.length > MAX_SPARSE_POINT_COUNT ? DENSE_MARKS : SPARSE_MARKS;

  return (
    <Chart summary={summarizeTrend(scale, trend)} width={width} height={HEIGHT}>
      <SeverityBands scale={scale} scaleY={scaleY} left={PLOT.left} right={width} points={plottedPoints} />
      <TimeAxis points={trend.points} left={PLOT.left} right={width} y={PLOT.bottom + 15} />
      {seriesGroups.map(({ seriesList, lineStyle }, groupIndex) => {
        const lines = seriesList.map((series) => projectPoints(series.points, scaleX, scaleY));
        return (
          <G key={groupIndex} opacity={marks.lineOpacity}>
            <ChartLine path={lines.map(createLinePath).join('')} {...lineStyle} width={marks.lineWidth} />
            <Path
              d={createCirclesPath(lines.flat(), marks.circleRadius)}
              fill={colors.card}
              stroke={colors[lineStyle.color]}
              strokeWidth={2}
            />
          </G>
        );
      })}
      <Path
        d={createDiamondsPath(
          plottedPoints.filter((point) => point.isFlagged),
          marks.diamondRadius,
        )}
        fill={colors.destructive}
        stroke={colors.card}
        strokeWidth={marks.lineWidth / 2}
      />
    </Chart>
  );
}
