import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useThemeColors } from './theme/theme-root';

/** The same drawing as assets/logo.svg. */
export function Logo({ size }: { size: number }): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={24} fill={colors.tabBar} />
        <Path
          d="M48 22v56M25 32v10a23 20 0 0 0 46 0V32"
          fill="none"
          stroke={colors.white}
          strokeWidth={5.5}
          strokeLinecap="round"
        />
        <Circle cx={25} cy={31} r={7.5} fill={colors.white} />
        <Circle cx={48} cy={23} r={7.5} fill={colors.white} />
        <Circle cx={71} cy={31} r={7.5} fill={colors.white} />
        <Circle cx={48} cy={43} r={7.5} fill={colors.logoBead} />
      </Svg>
    </View>
  );
}
