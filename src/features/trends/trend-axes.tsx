import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { Scale } from '@/content/scales';
import { formatDay, formatTime } from '@/domain/dates';
import type { TrendPoint } from '@/domain/scales/trend-series';
import { ChartBand } from '@/ui/charts/chart';
import { ChartText } from '@/ui/charts/chart-text';
import type { LinearScale } from '@/ui/charts/geometry';
import { getSeverityTone } from '@/ui/theme/tones';

import { getTimeDomain } from './trend-projection';

/** The right end of each band is reserved for its name, so that no line crosses a name. */
export const BAND_NAME_WIDTH = 68;

const TEXT_PADDING = 6;
const NAME_LINE_HEIGHT = 13;

interface HorizontalExtent {
  left: number;
  right: number;
}

interface SeverityBandsProps extends HorizontalExtent {
  scale: Scale;
  scaleY: LinearScale;
}

/** Band edges lie halfway between whole totals, so that every point is inside exactly one band. */
export function SeverityBands({ scale, scaleY, left, right }: SeverityBandsProps): ReactElement[] {
  return scale.bands.map((band, bandIndex) => {
    const nextMinimum = scale.bands[bandIndex + 1]?.minimum ?? scale.maximumTotal + 1;
    const top = scaleY(nextMinimum - 0.5);
    const bottom = scaleY(band.minimum - 0.5);
    const words = band.name.split(' ');
    const firstWordY = (top + bottom - (words.length - 1) * NAME_LINE_HEIGHT) / 2;
    return (
      <G key={band.name}>
        <ChartBand
          tone={getSeverityTone(band.severity)}
          left={left}
          right={right}
          top={top + 1}
          bottom={bottom}
        />
        <ChartText
          text={String(band.minimum)}
          x={left - TEXT_PADDING}
          y={scaleY(band.minimum)}
          anchor="end"
        />
        {words.map((word, wordIndex) => (
          <ChartText
            key={word}
            text={word}
            x={right - TEXT_PADDING}
            y={firstWordY + wordIndex * NAME_LINE_HEIGHT}
            anchor="end"
            color="chartLabel"
          />
        ))}
      </G>
    );
  });
}

export function TimeAxis({
  points,
  left,
  right,
  y,
}: HorizontalExtent & { points: TrendPoint[]; y: number }): ReactElement {
  const [startMs, endMs] = getTimeDomain(points);
  const isSingleDay = formatDay(startMs) === formatDay(endMs);
  const formatTick = isSingleDay ? formatTime : formatDay;
  return (
    <G>
      {isSingleDay && <ChartText text={formatDay(startMs)} x={(left + right) / 2} y={y} />}
      {startMs !== endMs && (
        <G>
          <ChartText text={formatTick(startMs)} x={left} y={y} anchor="start" />
          <ChartText text={formatTick(endMs)} x={right} y={y} anchor="end" />
        </G>
      )}
    </G>
  );
}
