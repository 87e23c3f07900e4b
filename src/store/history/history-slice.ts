import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ScaleEntry } from '@/domain/scales/scale-entry';

/** Mirrors storage: entries change only after a read or a write has succeeded. */
interface HistoryState {
  status: 'loading' | 'ready' | 'unreadable';
  entries: ScaleEntry[];
}

const initialState: HistoryState = { status: 'loading', entries: [] };

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    setEntries: (_state, { payload }: PayloadAction<ScaleEntry[]>): HistoryState => ({
      status: 'ready',
      entries: payload,
    }),
    markHistoryUnreadable: (): HistoryState => ({ status: 'unreadable', entries: [] }),
  },
});

export const { setEntries, markHistoryUnreadable } = historySlice.actions;
