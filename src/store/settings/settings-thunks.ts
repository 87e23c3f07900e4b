import { REVIEW_DATE } from '@/content/review';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { readSettings, writeSettings } from '@/storage/settings-storage';

import type { AppThunk } from '../app-store';

import { mergeSettings } from './settings-slice';

/** Unreadable settings load as the defaults, which show the first-launch notice. */
export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    dispatch(mergeSettings(await readSettings(storage).catch(() => DEFAULT_SETTINGS)));
  };
}

/** Applies changes at once, so that a storage fault blocks nothing. Resolves to false when the write fails. */
export function updateSettings(changes: Partial<Settings>): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { storage, enqueueTask }) => {
    dispatch(mergeSettings(changes));
    try {
      await enqueueTask(() => writeSettings(storage, getState().settings.values));
      return true;
    } catch {
      return false;
    }
  };
}

export function acceptDisclaimer(): AppThunk<Promise<boolean>> {
  return updateSettings({ disclaimerAccepted: true, acceptedReviewDate: REVIEW_DATE });
}
