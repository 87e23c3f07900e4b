import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { ColorName } from '../theme/colors';
import { useThemeColors } from '../theme/theme-root';
import type { Tone } from '../theme/tones';

export interface LineStyle {
  color: ColorName;
  dashPattern?: number[];
  width?: number;
  opacity?: number;
}

interface ChartProps extends PropsWithChildren {
  /** One sentence that summarizes the data for screen readers. */
  summary: string;
  width: number;
  height: number;
}

interface ChartBandProps {
  tone: Tone;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export function Chart({ summary, width, height, children }: ChartProps): ReactElement {
  return (
    <View accessible role="img" aria-label={summary}>
      <Svg width={width} height={height}>
        {children}
      </Svg>
    </View>
  );
}

export function ChartLine({
  path,
  color,
  dashPattern,
  width = 2,
  opacity,
}: LineStyle & { path: string }): ReactElement {
  const colors = useThemeColors();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeDasharray={dashPattern}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeOpacity={opacity}
      strokeWidth={width}
    />
  );
}

export function ChartBand({ tone, left, right, top, bottom }: ChartBandProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Rect
      x={left}
      y={top}
      width={right - left}
      height={bottom - top}
      fill={colors[`${tone}Stroke`]}
      fillOpacity={0.17}
    />
  );
}
