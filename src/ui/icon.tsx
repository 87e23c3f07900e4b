import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ICON_PATHS, type IconName } from './icon-paths';
import type { ColorName } from './theme/colors';
import { useThemeColors } from './theme/theme-root';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, color = 'text', size = 20 }: IconProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={ICON_PATHS[name]}
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.9}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export function IconTile({
  name,
  isDestructive = false,
}: {
  name: IconName;
  isDestructive?: boolean;
}): ReactElement {
  return (
    <View
      className={`size-9 items-center justify-center rounded-tile ${isDestructive ? 'bg-dangerFill' : 'bg-brandTint'}`}
    >
      <Icon name={name} color={isDestructive ? 'destructive' : 'brand'} />
    </View>
  );
}
