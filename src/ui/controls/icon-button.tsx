import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '../icon';
import type { IconName } from '../icon-paths';
import type { ColorName } from '../theme/colors';

interface IconButtonProps {
  icon: IconName;
  accessibleName: string;
  onPress: () => void;
  color?: ColorName;
}

export function IconButton({ icon, accessibleName, onPress, color }: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibleName}
      className="size-target items-center justify-center active:opacity-50"
      onPress={onPress}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
