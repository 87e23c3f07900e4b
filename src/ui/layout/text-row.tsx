import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../app-text';
import { IconTile } from '../icon';
import type { IconName } from '../icon-paths';

/** A row of a ListCard with a title and paragraphs of text. */
export function TextRow({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: IconName; title: string }>): ReactElement {
  return (
    <View className="flex-row gap-gap py-3">
      <IconTile name={icon} />
      <View className="flex-1 gap-0.5">
        <AppText variant="bodyStrong">{title}</AppText>
        {children}
      </View>
    </View>
  );
}
