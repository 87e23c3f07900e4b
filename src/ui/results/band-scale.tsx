import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { ChartText } from '../charts/chart-text';
import { createLinearScale } from '../charts/geometry';
import { useCardContentWidth } from '../layout/use-layout';
import { useThemeColors } from '../theme/theme-root';
import type { Tone } from '../theme/tones';

const HEIGHT = 38;
const BAR_CENTER_Y = 10;
const BAR_HEIGHT = 8;
const SEGMENT_GAP = 2;
const MARKER_RADIUS = 7;
const MARKER_INSET = 9;

export interface BandSegment {
  start: number;
  tone: Tone;
}

interface BandScaleProps {
  /** Ascending. Each segment ends where the next one starts. */
  segments: BandSegment[];
  end: number;
  /** Null hides the marker. */
  value: number | null;
}

/** Hidden from screen readers, because the value and its band are stated in text beside it. */
export function BandScale({ segments, end, value }: BandScaleProps): ReactElement {
  const colors = useThemeColors();
  const width = useCardContentWidth();
  const scaleX = createLinearScale([segments[0]?.start ?? 0, end], [0, width]);
  const markerX =
    value === null ? null : Math.min(Math.max(scaleX(value), MARKER_INSET), width - MARKER_INSET);
  const activeIndex = segments.findLastIndex(({ start }) => markerX !== null && markerX >= scaleX(start));

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${width} ${HEIGHT}`}>
        {segments.map(({ start, tone }, segmentIndex) => (
          <Rect
            key={start}
            x={scaleX(start) + SEGMENT_GAP / 2}
            y={BAR_CENTER_Y - BAR_HEIGHT / 2}
            width={scaleX(segments[segmentIndex + 1]?.start ?? end) - scaleX(start) - SEGMENT_GAP}
            height={BAR_HEIGHT}
            rx={BAR_HEIGHT / 2}
            fill={colors[`${tone}Stroke`]}
            opacity={segmentIndex === activeIndex ? 1 : 0.33}
          />
        ))}
        {segments.slice(1).map(({ start }) => (
          <ChartText key={start} x={scaleX(start)} y={HEIGHT - 11} text={String(start)} />
        ))}
        {markerX !== null && (
          <Circle
            cx={markerX}
            cy={BAR_CENTER_Y}
            r={MARKER_RADIUS}
            fill={colors.card}
            stroke={colors.text}
            strokeWidth={3}
          />
        )}
      </Svg>
    </View>
  );
}
