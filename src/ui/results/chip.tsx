import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../app-text';
import { useThemeColors } from '../theme/theme-root';
import type { Tone } from '../theme/tones';

export function Chip({ title, tone = 'neutral' }: { title: string; tone?: Tone }): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="max-w-full rounded-card px-2.5 py-1" style={{ backgroundColor: colors[`${tone}Fill`] }}>
      <AppText variant="smallStrong" color={`${tone}Text`}>
        {title}
      </AppText>
    </View>
  );
}
