import { act, renderRouter } from 'expo-router/testing-library';
import { Provider } from 'react-redux';

import { createAppStore } from '@/store/app-store';
import { loadStoredState } from '@/store/load-stored-state';

import { ACCEPTED_SETTINGS } from './fixtures/settings';
import { InMemoryStorage } from './in-memory-storage';

export function createStorage(storedValues = {}) {
  return new InMemoryStorage({ settings: ACCEPTED_SETTINGS, ...storedValues });
}

/** Renders the real routes and waits for storage to load. */
export async function renderApp(initialUrl = '/', storage = createStorage()) {
  const store = createAppStore(storage);
  store.dispatch(loadStoredState());
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await advanceTime(50);
  return storage;
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
