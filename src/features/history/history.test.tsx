import { fireEvent, screen } from 'expo-router/testing-library';

import { createLongHistory, SAMPLE_HISTORY } from '@test/fixtures/scale-entries';
import { ACCEPTED_SETTINGS } from '@test/fixtures/settings';
import { advanceTime, createStorage, renderApp } from '@test/render-app';
import { pressButton, scoreScale, selectOption, selectTab } from '@test/screen-actions';

async function openResult(storedValues) {
  const storage = await renderApp('/', createStorage(storedValues));
  await scoreScale('GAD-7', [3, 3, 2, 2, 2, 2, 2]);
  return storage;
}

describe('Save to history', () => {
  it('stores one entry for a double tap', async () => {
    const storage = await openResult();
    fireEvent.press(screen.getByRole('button', { name: 'Save to history' }));
    await pressButton('Save to history');
    expect(storage.readJson('scaleEntries')).toHaveLength(1);
  });

  it('is not offered again for an unchanged form', async () => {
    await openResult();
    await pressButton('Save to history');
    await pressButton('Back');
    await pressButton('Score');
    expect(screen.getByText('In history')).toBeVisible();
  });

  it('is not offered again after the same label is selected', async () => {
    await renderApp('/');
    await scoreScale('GAD-7', [1, 1, 1, 1, 1, 1, 1], 'A12');
    await pressButton('Save to history');
    await pressButton('Back');
    await selectOption('A12');
    await pressButton('Score');
    expect(screen.getByText('In history')).toBeVisible();
  });

  it('says "Saved" only after the write succeeds', async () => {
    const storage = await openResult();
    storage.set = () => new Promise((resolve) => setTimeout(resolve, 1000));
    await pressButton('Save to history');
    expect(screen.queryByText('Saved')).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  it('updates the home card', async () => {
    await openResult();
    await pressButton('Save to history');
    await selectTab('Scales');
    expect(screen.getByRole('img', { name: /^One GAD-7 score of 16/ })).toBeVisible();
  });

  it('reports a failed write', async () => {
    const storage = await openResult();
    storage.failingCalls.add('set scaleEntries');
    await pressButton('Save to history');
    expect(screen.getByText('History unavailable')).toBeOnTheScreen();
  });

  it('can be tried again after a failed write', async () => {
    const storage = await openResult();
    storage.failingCalls.add('set scaleEntries');
    await pressButton('Save to history');
    storage.failingCalls.clear();
    await pressButton('Save to history');
    expect(storage.readJson('scaleEntries')).toMatchObject([{ total: 16 }]);
  });

  it('reports a full history', async () => {
    await openResult({ scaleEntries: createLongHistory(5000, 1) });
    await pressButton('Save to history');
    expect(screen.getByText('History is full')).toBeOnTheScreen();
  });

  it('is hidden while history is off', async () => {
    await openResult({ settings: { ...ACCEPTED_SETTINGS, historyEnabled: false } });
    expect(screen.queryByRole('button', { name: 'Save to history' })).toBeNull();
  });
});

describe('home card', () => {
  beforeEach(() => renderApp('/', createStorage({ scaleEntries: SAMPLE_HISTORY })));

  it.each(['12', 'Moderate', 'Latest · 9 Jan 2027 · A12', 'Item 9 positive'])(
    'shows %j for the latest entry',
    (expectedText) => {
      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('draws only the series of the latest entry', () => {
    expect(screen.getByRole('img', { name: /^6 PHQ-9 scores from 22 .* to 12/ })).toBeVisible();
  });
});

describe('unreadable history', () => {
  let storage;

  beforeEach(() => {
    storage = createStorage({ scaleEntries: SAMPLE_HISTORY });
    storage.failingCalls.add('get scaleEntries');
    return renderApp('/', storage);
  });

  it('is shown as unavailable, not as empty', () => {
    expect(screen.getByText('History unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('No history')).toBeNull();
  });

  it('is shown after a successful Retry', async () => {
    storage.failingCalls.clear();
    await pressButton('Retry');
    expect(screen.getByText('Latest · 9 Jan 2027 · A12')).toBeVisible();
  });
});
