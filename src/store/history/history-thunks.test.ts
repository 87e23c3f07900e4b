import { createLongHistory, createScaleEntryFixture } from '@test/fixtures/scale-entries';
import { InMemoryStorage } from '@test/in-memory-storage';

import { createAppStore } from '../app-store';

import { deleteAllEntries, deleteEntry, loadHistory, saveEntry } from './history-thunks';

const storedEntry = createScaleEntryFixture({ total: 5 });
const newEntry = createScaleEntryFixture({ total: 6 });

async function launchStore(scaleEntries = [storedEntry], failingCalls = []) {
  const storage = new InMemoryStorage({ scaleEntries });
  failingCalls.forEach((call) => storage.failingCalls.add(call));
  const store = createAppStore(storage);
  await store.dispatch(loadHistory());
  return { storage, dispatch: store.dispatch, getHistory: () => store.getState().history };
}

describe('unreadable history', () => {
  it('is reported when the read throws', async () => {
    const { getHistory } = await launchStore([storedEntry], ['get scaleEntries']);
    expect(getHistory().status).toBe('unreadable');
  });

  it.each([
    { total: 99 },
    { items: [5] },
    { item9Positive: true },
    { createdAt: 'yesterday' },
    { scale: 'BDI' },
    { difficulty: 4 },
  ])('is reported when an entry has %j', async (corruption) => {
    const { getHistory } = await launchStore([{ ...storedEntry, ...corruption }]);
    expect(getHistory().status).toBe('unreadable');
  });

  it.each([
    ['save', saveEntry(newEntry)],
    ['delete', deleteEntry(storedEntry.id)],
  ])('is not overwritten by a %s', async (_name, thunk) => {
    const { storage, dispatch } = await launchStore([storedEntry], ['get scaleEntries']);
    expect(await dispatch(thunk)).toBe('unavailable');
    expect(storage.readJson('scaleEntries')).toEqual([storedEntry]);
  });

  it('is extended by a save once it can be read again', async () => {
    const { storage, dispatch } = await launchStore([storedEntry], ['get scaleEntries']);
    storage.failingCalls.clear();
    await dispatch(saveEntry(newEntry));
    expect(storage.readJson('scaleEntries')).toEqual([storedEntry, newEntry]);
  });

  it('becomes empty and usable after deleteAllEntries', async () => {
    const { dispatch, getHistory } = await launchStore('corrupt');
    await dispatch(deleteAllEntries());
    expect(getHistory()).toEqual({ status: 'ready', entries: [] });
  });
});

describe('failed write', () => {
  it('leaves the list equal to storage', async () => {
    const { dispatch, getHistory } = await launchStore([storedEntry], ['set scaleEntries']);
    expect(await dispatch(saveEntry(newEntry))).toBe('unavailable');
    expect(getHistory().entries).toEqual([storedEntry]);
  });

  it('leaves the list equal to storage when the value changed before the failure', async () => {
    const { storage, dispatch, getHistory } = await launchStore();
    storage.set = async (key, value) => {
      storage.values.set(key, value);
      throw new Error('Simulated failure after set');
    };
    await dispatch(saveEntry(newEntry));
    expect(getHistory().entries).toEqual([storedEntry, newEntry]);
  });
});

describe('write order', () => {
  it('applies a concurrent save, delete and save in order', async () => {
    const { storage, dispatch } = await launchStore([]);
    await Promise.all([
      dispatch(saveEntry(storedEntry)),
      dispatch(deleteEntry(storedEntry.id)),
      dispatch(saveEntry(newEntry)),
    ]);
    expect(storage.readJson('scaleEntries')).toEqual([newEntry]);
  });

  it('keeps stored entries when a save precedes the first read', async () => {
    const storage = new InMemoryStorage({ scaleEntries: [storedEntry] });
    await createAppStore(storage).dispatch(saveEntry(newEntry));
    expect(storage.readJson('scaleEntries')).toEqual([storedEntry, newEntry]);
  });
});

describe('entry limit', () => {
  it('stores entry 5,000', async () => {
    const { dispatch } = await launchStore(createLongHistory(4999, 1));
    expect(await dispatch(saveEntry(newEntry))).toBe('stored');
  });

  it('refuses entry 5,001 and drops nothing', async () => {
    const entries = createLongHistory(5000, 1);
    const { storage, dispatch } = await launchStore(entries);
    expect(await dispatch(saveEntry(newEntry))).toBe('full');
    expect(storage.readJson('scaleEntries')).toEqual(entries);
  });

  it('keeps 5,000 entries with 40 three-byte characters in each label below 2 MB', () => {
    const entry = { ...createScaleEntryFixture({ total: 17, label: '語'.repeat(40) }), difficulty: 3 };
    expect(Buffer.byteLength(JSON.stringify(Array(5000).fill(entry)))).toBeLessThan(2_000_000);
  });
});
