import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { SPACING } from '../theme/tokens';
import { KEYBOARD_SCROLL_PROPS } from './keyboard-scroll-props';

const CONTENT_STYLE: ViewStyle = {
  paddingHorizontal: SPACING.margin,
  paddingBottom: SPACING.margin + SPACING.tabOverlap,
};

// When enabled, a filter change would scroll to keep a previously visible row in view.
const MAINTAIN_POSITION = { disabled: true };

/** The virtualized counterpart of ScrollPage. */
export function ListPage<Item>(listProps: FlashListProps<Item>): ReactElement {
  return (
    <View className="w-full max-w-maxContent flex-1 self-center">
      <FlashList
        contentContainerStyle={CONTENT_STYLE}
        {...KEYBOARD_SCROLL_PROPS}
        maintainVisibleContentPosition={MAINTAIN_POSITION}
        {...listProps}
      />
    </View>
  );
}
