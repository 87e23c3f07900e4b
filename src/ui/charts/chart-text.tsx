import type { ReactElement } from 'react';
import { Text } from 'react-native-svg';

import type { ColorName } from '../theme/colors';
import { useThemeColors } from '../theme/theme-root';
import { FONT_FAMILIES, TEXT_SIZES } from '../theme/tokens';

const CENTER_TO_BASELINE = 4;

interface ChartTextProps {
  text: string;
  x: number;
  /** The vertical center of the text. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  color?: ColorName;
  isStrong?: boolean;
}

export function ChartText({
  text,
  x,
  y,
  anchor = 'middle',
  color = 'textSecondary',
  isStrong = false,
}: ChartTextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Text
      x={x}
      y={y + CENTER_TO_BASELINE}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={isStrong ? FONT_FAMILIES.strong : FONT_FAMILIES.regular}
      fontSize={TEXT_SIZES.small.fontSize}
    >
      {text}
    </Text>
  );
}
