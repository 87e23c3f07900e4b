import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThemeColors, useThemeName } from '../theme/theme-root';

/** For a result that has no severity. Its text uses the colours white and tabInactive. */
export function HeroCard({ children }: PropsWithChildren): ReactElement {
  const colors = useThemeColors();
  const borderClasses = useThemeName() === 'dark' ? 'border border-t-[3px] border-border border-t-brand' : '';
  return (
    <View className={`gap-0.5 overflow-hidden rounded-hero bg-heroStart px-margin py-card ${borderClasses}`}>
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        start={[0, 0]}
        end={[1, 1]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
