import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import type { IconName } from '../icon-paths';

const MIN_BOTTOM_PADDING = 8;
/** Five labels cannot grow further without overlapping. iOS shows a larger one on a long press. */
const MAX_LABEL_FONT_SCALE = 1.2;

interface TabBarItemProps {
  title: string;
  icon: IconName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBar({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      className="-mt-tabOverlap flex-row rounded-t-card bg-tabBar px-1"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      {children}
    </View>
  );
}

export function TabBarItem({ title, icon, isSelected, onPress }: TabBarItemProps): ReactElement {
  const color = isSelected ? 'white' : 'tabInactive';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      className="flex-1 gap-0.5 pt-1.5 active:opacity-70"
      onPress={onPress}
    >
      <View
        className={`h-7 w-[50px] items-center justify-center self-center rounded-field ${isSelected ? 'bg-tabIndicator' : 'bg-tabBar'}`}
      >
        <Icon name={icon} color={color} />
      </View>
      {/* The negative margin lets "Equivalence" extend past its cell on a 320-wide screen. */}
      <AppText
        variant="tab"
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        className="-mx-3.5 text-center"
      >
        {title}
      </AppText>
    </Pressable>
  );
}
