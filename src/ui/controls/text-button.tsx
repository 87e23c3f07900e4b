import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import type { IconName } from '../icon-paths';

interface TextButtonProps {
  title: string;
  onPress: () => void;
  icon?: IconName;
  isSmall?: boolean;
}

export function TextButton({ title, onPress, icon, isSmall = false }: TextButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      className="min-h-target min-w-target max-w-full flex-row items-center justify-center gap-1 py-2 active:opacity-60"
      onPress={onPress}
    >
      {icon && <Icon name={icon} color="brand" size={16} />}
      <AppText variant={isSmall ? 'captionStrong' : 'bodyStrong'} color="brand" className="shrink">
        {title}
      </AppText>
    </Pressable>
  );
}
