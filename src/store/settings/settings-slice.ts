import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

interface SettingsState {
  isLoaded: boolean;
  values: Settings;
}

const initialState: SettingsState = { isLoaded: false, values: DEFAULT_SETTINGS };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    mergeSettings: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      isLoaded: true,
      values: { ...state.values, ...payload },
    }),
  },
});

export const { mergeSettings } = settingsSlice.actions;
