import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, type FlatListProps, type ViewStyle } from 'react-native';

import { SPACING } from '../theme/tokens';

import { KEYBOARD_SCROLL_PROPS } from './keyboard-scroll-props';

const CONTENT_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: SPACING.maxContent,
  alignSelf: 'center',
  paddingHorizontal: SPACING.margin,
  paddingBottom: SPACING.margin + SPACING.tabOverlap,
};

interface ListPageProps<Item> extends FlatListProps<Item> {
  /** The list scrolls to the top when this value changes. */
  scrollResetKey?: string;
}

/**
 * The virtualized counterpart of ScrollPage.
 * It does not use FlashList 2, which renders every item when its screen is covered in the preview.
 */
export function ListPage<Item>({ scrollResetKey, ...listProps }: ListPageProps<Item>): ReactElement {
  const listRef = useRef<FlatList<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlatList
      ref={listRef}
      contentContainerStyle={CONTENT_STYLE}
      windowSize={3}
      // On Android, clipping can detach a focused field in the list header.
      removeClippedSubviews={false}
      {...KEYBOARD_SCROLL_PROPS}
      {...listProps}
    />
  );
}
