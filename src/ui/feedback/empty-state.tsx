import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import type { IconName } from '../icon-paths';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Explains why there is no content. Its child is the action that resolves that. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <View className="gap-4 px-1.5 py-5">
      <View className="size-16 items-center justify-center self-center rounded-card bg-brandTint">
        <Icon name={icon} color="brand" size={32} />
      </View>
      <View className="gap-1.5">
        <AppText role="heading" variant="headerTitle" className="text-center">
          {title}
        </AppText>
        <AppText color="textSecondary" className="text-center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}
