import { MAX_ENTRY_COUNT, type ScaleEntry } from '@/domain/scales/scale-entry';
import { readEntries, writeEntries } from '@/storage/entry-storage';

import type { AppThunk } from '../app-store';

import { markHistoryUnreadable, setEntries } from './history-slice';

export type WriteOutcome = 'stored' | 'full' | 'unavailable';

/** Resolves to null when history is unreadable. */
function readHistory(): AppThunk<Promise<ScaleEntry[] | null>> {
  return async (dispatch, _getState, { storage }) => {
    const entries = await readEntries(storage).catch(() => null);
    dispatch(entries ? setEntries(entries) : markHistoryUnreadable());
    return entries;
  };
}

function writeHistory(entries: ScaleEntry[]): AppThunk<Promise<WriteOutcome>> {
  return async (dispatch, _getState, { storage }) => {
    try {
      await writeEntries(storage, entries);
    } catch {
      // A write can reject after it has changed the value, so only a read establishes what is stored.
      await dispatch(readHistory());
      return 'unavailable';
    }
    dispatch(setEntries(entries));
    return 'stored';
  };
}

/** Writes only after a successful read, so that an empty default never overwrites unreadable history. */
function updateHistory(
  transformEntries: (entries: ScaleEntry[]) => ScaleEntry[],
): AppThunk<Promise<WriteOutcome>> {
  return (dispatch, getState, { enqueueTask }) =>
    enqueueTask(async () => {
      const { history } = getState();
      const entries = history.status === 'ready' ? history.entries : await dispatch(readHistory());
      if (!entries) return 'unavailable';

      const nextEntries = transformEntries(entries);
      const exceedsLimit = nextEntries.length > entries.length && nextEntries.length > MAX_ENTRY_COUNT;
      return exceedsLimit ? 'full' : dispatch(writeHistory(nextEntries));
    });
}

export function loadHistory(): AppThunk<Promise<ScaleEntry[] | null>> {
  return (dispatch, _getState, { enqueueTask }) => enqueueTask(() => dispatch(readHistory()));
}

/** Idempotent by entry.id, so a double tap stores one entry. */
export function saveEntry(entry: ScaleEntry): AppThunk<Promise<WriteOutcome>> {
  return updateHistory((entries) =>
    entries.some(({ id }) => id === entry.id) ? entries : [...entries, entry],
  );
}

export function deleteEntry(entryId: string): AppThunk<Promise<WriteOutcome>> {
  return updateHistory((entries) => entries.filter(({ id }) => id !== entryId));
}

/** The only write that is permitted while history is unreadable. */
export function deleteAllEntries(): AppThunk<Promise<WriteOutcome>> {
  return (dispatch, _getState, { enqueueTask }) => enqueueTask(() => dispatch(writeHistory([])));
}
