import { Platform, type ScrollViewProps } from 'react-native';

/** A drag dismisses the keyboard, and the first tap reaches its target while the keyboard is open. */
export const KEYBOARD_SCROLL_PROPS = {
  // react-native-web would also blur the field on the scroll that brings it into view.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  // A hardware keyboard can then scroll a page that has no controls.
  tabIndex: 0,
} satisfies ScrollViewProps;
