import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../app-text';
import { IconButton } from '../controls/icon-button';
import { Icon } from '../icon';
import type { IconName } from '../icon-paths';

import { ScrollPage } from './scroll-page';

/** At this multiplier "Equivalence" still fits on one line of a 320-wide screen. */
export const MAX_TITLE_FONT_SCALE = 1.4;

interface TitledScreenProps extends PropsWithChildren {
  title: string;
  action?: ReactNode;
}

/** A screen without a header. Its content stays below the status bar. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {children}
    </View>
  );
}

/** The root screen of a tab. Its title scrolls with the content. */
export function TabScreen({
  title,
  icon,
  action,
  children,
}: TitledScreenProps & { icon: IconName }): ReactElement {
  return (
    <Screen>
      <ScrollPage>
        <View className="-my-1.5 min-h-target flex-row flex-wrap items-center gap-x-2">
          <Icon name={icon} color="brand" size={24} />
          <AppText
            role="heading"
            variant="screenTitle"
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            className="grow"
          >
            {title}
          </AppText>
          {action}
        </View>
        {children}
      </ScrollPage>
    </Screen>
  );
}

/** A pushed screen with a fixed header. Its children supply their own scrolling. */
export function StackScreen({ title, action, children }: TitledScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      <View className="border-b border-border bg-card" style={{ paddingTop: insets.top }}>
        <View className="flex-row items-center py-1 pl-0.5 pr-margin">
          <IconButton icon="chevronLeft" accessibleName="Back" onPress={() => router.back()} />
          <AppText role="heading" variant="headerTitle" className="flex-1">
            {title}
          </AppText>
          {action}
        </View>
      </View>
      {children}
    </View>
  );
}
