import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
  useContext,
  useRef,
} from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { SPACING } from '../theme/tokens';

import { KEYBOARD_SCROLL_PROPS } from './keyboard-scroll-props';

export type PageScrollRef = RefObject<KeyboardAwareScrollViewRef | null>;

/** Room for the keyboard toolbar, the lower half of the focused field and two lines of error text. */
const KEYBOARD_CLEARANCE = SPACING.target + 72;

const PageScrollContext = createContext<PageScrollRef>({ current: null });

/** The scroll view of the enclosing ScrollPage. */
export function usePageScrollRef(): PageScrollRef {
  return useContext(PageScrollContext);
}

/** The scrolling column of a screen. It keeps the focused field above the keyboard. */
export function ScrollPage({
  scrollRef,
  children,
}: PropsWithChildren<{ scrollRef?: PageScrollRef }>): ReactElement {
  const defaultScrollRef: PageScrollRef = useRef(null);
  const pageScrollRef = scrollRef ?? defaultScrollRef;
  return (
    <KeyboardAwareScrollView ref={pageScrollRef} bottomOffset={KEYBOARD_CLEARANCE} {...KEYBOARD_SCROLL_PROPS}>
      <View className="mb-tabOverlap w-full max-w-maxContent gap-gap self-center px-margin pb-margin pt-gap">
        <PageScrollContext value={pageScrollRef}>{children}</PageScrollContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
