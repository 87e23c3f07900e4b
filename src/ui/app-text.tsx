import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from './theme/colors';
import { useThemeColors } from './theme/theme-root';

const VARIANT_CLASSES = {
  tab: 'font-strong text-tab',
  label: 'font-strong text-small uppercase tracking-[0.6px]',
  small: 'font-regular text-small',
  smallStrong: 'font-strong text-small',
  caption: 'font-regular text-caption',
  captionStrong: 'font-strong text-caption',
  arithmetic: 'font-regular text-detail',
  detail: 'font-regular text-detail',
  detailStrong: 'font-strong text-detail',
  body: 'font-regular text-body',
  bodyStrong: 'font-strong text-body',
  row: 'font-regular text-row',
  rowStrong: 'font-strong text-row',
  rowHeavy: 'font-heavy text-row',
  headerTitle: 'font-strong text-field',
  heading: 'font-heavy text-figure',
  screenTitle: 'font-heavy text-title tracking-[-0.5px]',
  smallFigure: 'font-figure text-field',
  figure: 'font-figure text-figure',
  mainFigure: 'font-figure text-display tracking-[-1px]',
};

const TABULAR_DIGITS: TextStyle = { fontVariant: ['tabular-nums'] };

interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

/** The only text component, so that all text has a bundled font and a colour from the current theme. */
export function AppText({
  variant = 'body',
  color = 'text',
  className = '',
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={{ color: colors[color], ...(variant === 'arithmetic' && TABULAR_DIGITS) }}
      {...textProps}
    />
  );
}

export function Caption(props: AppTextProps): ReactElement {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}

/** Uppercase, so its text must not contain "QTc" or a unit. */
export function Label(props: AppTextProps): ReactElement {
  return <AppText variant="label" color="textSecondary" {...props} />;
}
