import type { AppThunk } from './app-store';
import { loadHistory } from './history/history-thunks';
import { loadSettings } from './settings/settings-thunks';

/** The first screen waits for the settings only, so they are read before the much larger history. */
export function loadStoredState(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(loadSettings());
    await dispatch(loadHistory());
  };
}
