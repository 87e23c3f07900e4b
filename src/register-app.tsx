import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Provider } from 'react-redux';

import type { KeyValueStorage } from '@/storage/key-value-storage';
import { createAppStore } from '@/store/app-store';
import { loadStoredState } from '@/store/load-stored-state';
import { preloadFonts } from '@/ui/theme/fonts';

/** Starts the app on the given storage. Both the release and the development entry points call it. */
export function registerApp({ storage }: { storage: KeyValueStorage }): void {
  void preventAutoHideAsync();
  const store = createAppStore(storage);
  // Started before the first render, so that they load while the router initializes.
  void store.dispatch(loadStoredState());
  preloadFonts();

  const routes = require.context('../app');
  registerRootComponent(() => (
    <Provider store={store}>
      <ExpoRoot context={routes} />
    </Provider>
  ));
}
