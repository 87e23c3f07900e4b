import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, View, type ViewStyle } from 'react-native';
import {
  FocusedInputEvents,
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import { TextButton } from '../controls/text-button';

const STICKY_STYLE: ViewStyle = { position: 'absolute', left: 0, right: 0, bottom: 0 };

/**
 * Next and Done above the keyboard, because the decimal keypad has no return key on iOS.
 * The library's own toolbar is 42 high, which is below the minimum touch target.
 */
export function KeyboardToolbar(): ReactElement | null {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [hasNextField, setHasNextField] = useState(false);
  useEffect(() => {
    const subscription = FocusedInputEvents.addListener('focusDidSet', ({ current, count }) =>
      setHasNextField(current < count - 1),
    );
    return () => subscription.remove();
  }, []);

  if (!isKeyboardVisible) return null;
  return (
    <KeyboardStickyView style={STICKY_STYLE}>
      <View className="flex-row justify-end gap-6 border-t border-border bg-card px-margin">
        {hasNextField && <TextButton title="Next" onPress={() => KeyboardController.setFocusTo('next')} />}
        <TextButton title="Done" onPress={() => Keyboard.dismiss()} />
      </View>
    </KeyboardStickyView>
  );
}
