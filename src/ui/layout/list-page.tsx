import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View, type ViewStyle } from 'react-native';

import { KEYBOARD_SCROLL_PROPS } from './keyboard-scroll-props';
import { SPACING } from '../theme/tokens';

const CONTENT_STYLE: ViewStyle = {
  paddingHorizontal: SPACING.margin,
  paddingBottom: SPACING.margin + SPACING.tabOverlap,
};

// When enabled, a filter change would scroll to keep a previously visible row in view.
const MAINTAIN_POSITION = { disabled: true };

interface ListPageProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: string;
}

/** The virtualized counterpart of ScrollPage. */
export function ListPage<Item>({ scrollResetKey, ...listProps }: ListPageProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [scrollResetKey]);

  return (
    <View className="w-full max-w-maxContent flex-1 self-center">
      <FlashList
        ref={listRef}
        contentContainerStyle={CONTENT_STYLE}
        {...KEYBOARD_SCROLL_PROPS}
        maintainVisibleContentPosition={MAINTAIN_POSITION}
        {...listProps}
      />
    </View>
  );
}
