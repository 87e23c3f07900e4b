import { screen } from 'expo-router/testing-library';

import { SAMPLE_HISTORY } from '@test/fixtures/scale-entries';
import { createStorage, renderApp } from '@test/render-app';
import { getField, pressButton, selectOption, selectTab, toggleHistory } from '@test/screen-actions';

let storage;

beforeEach(async () => {
  storage = await renderApp('/about', createStorage({ scaleEntries: SAMPLE_HISTORY }));
});

describe('Delete all history', () => {
  beforeEach(() => pressButton('Delete all history'));

  it('acceptance check 12: empties both cards after confirmation', async () => {
    await pressButton('Delete all');
    await selectTab('Scales');
    expect(screen.getAllByText('No history')).toHaveLength(2);
  });

  it('deletes nothing when cancelled', async () => {
    await pressButton('Cancel');
    expect(storage.readJson('scaleEntries')).toEqual(SAMPLE_HISTORY);
  });

  it('reports a failure', async () => {
    storage.failingCalls.add('remove scaleEntries');
    await pressButton('Delete all');
    expect(screen.getByText(/^History unavailable/)).toBeOnTheScreen();
  });
});

describe('turning history off', () => {
  it('is stored', async () => {
    await toggleHistory();
    expect(storage.readJson('settings')).toMatchObject({ historyEnabled: false });
  });

  it.each([
    ['Keep them', SAMPLE_HISTORY],
    ['Delete all', null],
  ])('offers %j for the existing entries', async (buttonName, expectedEntries) => {
    await toggleHistory();
    await pressButton(buttonName);
    expect(storage.readJson('scaleEntries')).toEqual(expectedEntries);
  });
});

it('applies the default units to the BMI form', async () => {
  await selectOption('Imperial');
  await selectTab('BMI');
  expect(getField('Weight, pounds')).toBeVisible();
});

it('reports a setting that could not be stored', async () => {
  storage.failingCalls.add('set settings');
  await selectOption('Imperial');
  expect(screen.getByText(/^Setting not saved/)).toBeOnTheScreen();
});

it.each([
  ['PHQ-9 and GAD-7', /^Spitzer RL/],
  ['QTc', /^Yankelson L/],
  ['Antipsychotic equivalence', /^Leucht S/],
  ['BMI and weight change', /^Bak M/],
])('lists the sources of %s', async (moduleName, citation) => {
  await pressButton(moduleName);
  expect(screen.getByText(citation)).toBeVisible();
});
