import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ScaleId, SCALES } from '@/content/scales';
import type { TrendSeries } from '@/domain/scales/trend-series';
import { Chart, ChartLine } from '@/ui/charts/chart';
import {
  createCirclesPath,
  createDiamondsPath,
  createLinearScale,
  createLinePath,
} from '@/ui/charts/geometry';
import { useIsCompactLayout } from '@/ui/layout/use-layout';
import { useThemeColors } from '@/ui/theme/theme-root';

import { UNLABELLED_DASH_PATTERN } from '../../trends/series-styles';
import { createTimeScale, projectPoints } from '../../trends/trend-projection';
import { summarizeTrend } from '../../trends/trend-summary';

const WIDTH = 112;
const COMPACT_WIDTH = 84;
const HEIGHT = 44;
const INSET = 5;
const MAX_POINT_COUNT = 12;

export function EmptyMiniTrend(): ReactElement | null {
  const isCompact = useIsCompactLayout();
  if (isCompact) return null;
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <ChartLine
          path="M5 12L32 21L56 17L80 30L107 32"
          color="border"
          dashPattern={UNLABELLED_DASH_PATTERN}
        />
      </Svg>
    </View>
  );
}

export function MiniTrend({ scaleId, series }: { scaleId: ScaleId; series: TrendSeries }): ReactElement {
  const colors = useThemeColors();
  const width = useIsCompactLayout() ? COMPACT_WIDTH : WIDTH;
  const scale = SCALES[scaleId];
  const isLabelled = series.label !== null;
  const recentPoints = series.points.slice(0, MAX_POINT_COUNT);
  const points = projectPoints(
    recentPoints,
    createTimeScale(recentPoints, [INSET, width - INSET]),
    createLinearScale([0, scale.maximumTotal], [HEIGHT - INSET, INSET]),
  );
  const linePath = createLinePath(points);

  return (
    <Chart
      summary={summarizeTrend(scale, { points: recentPoints, seriesList: [series] })}
      width={width}
      height={HEIGHT}
    >
      {isLabelled && points.length > 1 && (
        <Path d={`${linePath}V${HEIGHT}H${width - INSET}z`} fill={colors.brand} fillOpacity={0.1} />
      )}
      <ChartLine
        path={linePath}
        color="brand"
        dashPattern={isLabelled ? undefined : UNLABELLED_DASH_PATTERN}
      />
      <Path d={createCirclesPath(points.slice(0, 1), 3.5)} fill={colors.brand} />
      <Path
        d={createDiamondsPath(
          points.filter((point) => point.isFlagged),
          INSET,
        )}
        fill={colors.destructive}
      />
    </Chart>
  );
}
