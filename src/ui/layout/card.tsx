import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useThemeColors } from '../theme/theme-root';
import { SHADOWS } from '../theme/tokens';
import type { Tone } from '../theme/tones';

interface CardProps extends Omit<ViewProps, 'style'> {
  /** Draws a left border in the colour of a result's severity. */
  accentTone?: Tone;
  isOutlined?: boolean;
  /** For content whose rows have their own vertical padding. */
  hasPaddedRows?: boolean;
}

export function Card({
  accentTone,
  isOutlined = false,
  hasPaddedRows = false,
  className = '',
  ...viewProps
}: CardProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      className={`rounded-card border bg-card px-card ${hasPaddedRows ? 'py-1' : 'py-card'} ${className}`}
      style={{
        boxShadow: SHADOWS.card,
        borderColor: isOutlined ? colors.brand : colors.cardBorder,
        ...(accentTone && { borderLeftWidth: 4, borderLeftColor: colors[`${accentTone}Stroke`] }),
      }}
      {...viewProps}
    />
  );
}
