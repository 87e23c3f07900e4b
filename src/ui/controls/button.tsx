import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import type { IconName } from '../icon-paths';
import type { ColorName } from '../theme/colors';

import { ScalingPressable } from './scaling-pressable';

const VARIANTS = {
  primary: { classes: 'bg-brand', color: 'onBrand' },
  secondary: { classes: 'border border-border bg-card', color: 'text' },
  tinted: { classes: 'bg-brandTint', color: 'brand' },
  destructive: { classes: 'bg-destructiveFill', color: 'white' },
  destructiveSecondary: { classes: 'border border-border bg-card', color: 'destructive' },
} satisfies Record<string, { classes: string; color: ColorName }>;

interface ButtonProps {
  title: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  hint?: string;
  isDisabled?: boolean;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  hint,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const { classes, color } = VARIANTS[variant];
  return (
    <ScalingPressable
      role="button"
      accessibilityHint={hint}
      disabled={isDisabled}
      className={`min-h-control flex-row items-center justify-center gap-2 rounded-full px-margin py-1.5 ${classes} ${isDisabled ? 'opacity-45' : ''}`}
      onPress={onPress}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <AppText variant="bodyStrong" color={color} className="shrink text-center">
        {title}
      </AppText>
    </ScalingPressable>
  );
}

/** Buttons that share one row, and wrap when they do not fit. */
export function ButtonGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (child) => (
        <View className="min-w-[40%] max-w-full grow">{child}</View>
      ))}
    </View>
  );
}
