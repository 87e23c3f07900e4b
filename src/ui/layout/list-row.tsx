import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText, Caption } from '../app-text';
import { Icon, IconTile } from '../icon';
import type { IconName } from '../icon-paths';

export interface ListRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isDestructive?: boolean;
}

/** A row of a ListCard. Its children are placed at the trailing edge. */
export function ListRow({
  icon,
  title,
  subtitle,
  isDestructive = false,
  children,
}: PropsWithChildren<ListRowProps>): ReactElement {
  return (
    <View className="flex-row items-center gap-gap py-2.5">
      <IconTile name={icon} isDestructive={isDestructive} />
      <View className="shrink grow">
        <AppText variant="bodyStrong" color={isDestructive ? 'destructive' : 'text'}>
          {title}
        </AppText>
        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
      </View>
      {children}
    </View>
  );
}

/** Opens another screen, or starts a destructive action. */
export function ButtonRow({ onPress, ...rowProps }: ListRowProps & { onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      className="active:opacity-60"
      onPress={onPress}
    >
      <ListRow {...rowProps}>
        {!rowProps.isDestructive && <Icon name="chevronRight" color="textSecondary" size={16} />}
      </ListRow>
    </Pressable>
  );
}
