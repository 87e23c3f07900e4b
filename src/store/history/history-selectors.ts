import { createSelector } from '@reduxjs/toolkit';

import type { ScaleId } from '@/content/scales';
import type { ScaleEntry } from '@/domain/scales/scale-entry';
import { buildTrend } from '@/domain/scales/trend-series';

import type { RootState } from '../app-store';

const RECENT_ENTRY_COUNT = 100;
const RECENT_LABEL_COUNT = 6;

function selectEntries(state: RootState): ScaleEntry[] {
  return state.history.entries;
}

export function selectEntry(state: RootState, entryId: string): ScaleEntry | undefined {
  return selectEntries(state).findLast(({ id }) => id === entryId);
}

export const selectTrend = createSelector(
  [selectEntries, (_state: RootState, scaleId: ScaleId) => scaleId],
  (entries, scaleId) => buildTrend(entries.filter((entry) => entry.scale === scaleId)),
);

export const selectRecentLabels = createSelector([selectEntries], (entries) =>
  buildTrend(entries.slice(-RECENT_ENTRY_COUNT))
    .seriesList.flatMap((series) => series.label ?? [])
    .slice(0, RECENT_LABEL_COUNT),
);
