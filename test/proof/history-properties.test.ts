import * as fc from 'fast-check';

import { formatScaleExport, formatSeriesChangeExport } from '@/domain/scales/scale-export';
import { calculateSeriesChange } from '@/domain/scales/score-change';
import { buildTrend } from '@/domain/scales/trend-series';
import { createAppStore } from '@/store/app-store';
import { deleteAllEntries, deleteEntry, loadHistory, saveEntry } from '@/store/history/history-thunks';

import { createScaleEntryFixture } from '../fixtures/scale-entries';
import { InMemoryStorage } from '../in-memory-storage';

import { PROPERTY_OPTIONS } from './arbitraries';

const labelArbitrary = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 20 })
  .filter((label) => label.trim() !== '');

it('no label changes any export', () => {
  function listExports(label) {
    const entries = [22, 12].map((total) => createScaleEntryFixture({ total, label }));
    const change = calculateSeriesChange(buildTrend(entries).seriesList[0]);
    return [formatScaleExport(change.latest.result, 0), formatSeriesChangeExport(change, 0)];
  }
  fc.assert(
    fc.property(labelArbitrary, (label) => {
      expect(listExports(label)).toEqual(listExports('A12'));
    }),
    PROPERTY_OPTIONS,
  );
});

const ENTRY_POOL_SIZE = 5;

/** For each command: its thunk, and its effect on the model once the store acknowledges it. */
const COMMANDS = {
  save: { createThunk: saveEntry, updateModel: (model, entry) => model.add(entry) },
  delete: {
    createThunk: (entry) => deleteEntry(entry.id),
    updateModel: (model, entry) => model.delete(entry),
  },
  deleteAll: { createThunk: deleteAllEntries, updateModel: (model) => model.clear() },
};

/** The commands of one step are dispatched concurrently, under one set of storage faults. */
const stepArbitrary = fc.record({
  isRestart: fc.boolean(),
  failingCalls: fc.subarray(['get scaleEntries', 'set scaleEntries', 'remove scaleEntries']),
  commands: fc.array(
    fc.tuple(
      fc.constantFrom('save', 'save', 'save', 'delete', 'delete', 'deleteAll'),
      fc.nat(ENTRY_POOL_SIZE - 1),
    ),
    { maxLength: 4 },
  ),
});

it('storage holds exactly the acknowledged entries after any saves, deletes, failures and restarts', async () => {
  const labelsArbitrary = fc.array(labelArbitrary, {
    minLength: ENTRY_POOL_SIZE,
    maxLength: ENTRY_POOL_SIZE,
  });
  const property = fc.asyncProperty(labelsArbitrary, fc.array(stepArbitrary), async (labels, steps) => {
    const entries = labels.map((label) => createScaleEntryFixture({ label }));
    const storage = new InMemoryStorage();
    const model = new Set();
    let store = createAppStore(storage);

    for (const { isRestart, failingCalls, commands } of steps) {
      storage.failingCalls.clear();
      failingCalls.forEach((call) => storage.failingCalls.add(call));
      if (isRestart) {
        store = createAppStore(storage);
        store.dispatch(loadHistory());
      }
      const outcomes = await Promise.all(
        commands.map(([name, index]) => store.dispatch(COMMANDS[name].createThunk(entries[index]))),
      );
      commands.forEach(([name, index], commandIndex) => {
        if (outcomes[commandIndex] === 'stored') COMMANDS[name].updateModel(model, entries[index]);
      });
      expect(storage.readJson('scaleEntries') ?? []).toEqual([...model]);
    }
  });
  await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 1000 });
});
