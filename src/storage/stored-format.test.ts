import { createScaleEntry } from '@/domain/scales/scale-entry';
import storedEntries from '@test/fixtures/format-v1/scaleEntries.json';
import storedSettings from '@test/fixtures/format-v1/settings.json';
import { InMemoryStorage } from '@test/in-memory-storage';

import { readEntries } from './entry-storage';
import { readSettings } from './settings-storage';

// Released fixtures are immutable. A new format gets a new directory and a migration from this one.
describe('format version 1', () => {
  const storage = new InMemoryStorage({ scaleEntries: storedEntries, settings: storedSettings });

  it('opens every field of every entry', async () => {
    expect(await readEntries(storage)).toEqual(storedEntries);
  });

  it('opens the settings', async () => {
    expect(await readSettings(storage)).toEqual(storedSettings);
  });

  it.each(storedEntries)('is the format in which a form is saved ($scale, total $total)', (entry) => {
    const form = {
      answers: entry.items,
      difficulty: entry.difficulty ?? null,
      labelText: entry.label ?? ' ',
    };
    expect(createScaleEntry(entry.scale, form, entry)).toEqual(entry);
  });
});
