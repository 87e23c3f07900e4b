import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastProvider } from './feedback/toast';
import { ThemeRoot } from './theme/theme-root';

/** The contexts that the UI kit requires. */
export function UiProviders({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeRoot>
          <ToastProvider>{children}</ToastProvider>
        </ThemeRoot>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
