import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { renderApp } from '@test/render-app';
import {
  addDrug,
  copyResult,
  fillFields,
  getField,
  pickDrug,
  pressButton,
  readAnnouncements,
  selectOption,
} from '@test/screen-actions';

async function addOralDose(query, dose) {
  await addDrug(query);
  fillFields({ 'Daily dose': dose });
}

beforeEach(() => renderApp('/equivalence'));

describe('a drug without data', () => {
  beforeEach(() => addOralDose('Melperone', '150'));

  it('acceptance check 7: shows "No data" and no number', () => {
    expect(screen.getByText('No data')).toBeVisible();
    expect(screen.queryAllByText(/^[\d.]+$/)).toEqual([]);
  });

  it('offers a switch to the method that has it', async () => {
    await pressButton('Switch to WHO DDD');
    expect(screen.getByText('150 ÷ 300 = 0.50')).toBeVisible();
  });

  it('makes the total partial', async () => {
    await addOralDose('Quetiapine', '300');
    expect(screen.getByText('Partial total: 1 of 2 drugs')).toBeVisible();
    expect(screen.getByText('Not included: Melperone (no data).')).toBeVisible();
  });
});

describe('an oral drug', () => {
  beforeEach(() => addOralDose('Risperidone', '6'));

  it.each([
    '6 ÷ 1 × 100 = 600',
    'dose ÷ drug reference × 100 mg CPZ',
    'McAdam 2023: 6 mg/day is 600 mg CPZ/day',
    'Other method: WHO DDD',
    '1.2 × 300 = 360',
  ])('shows %j', (expectedText) => {
    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('is added to a second drug', async () => {
    await addOralDose('Quetiapine', '300');
    expect(screen.getByText('600 + 240 = 840')).toBeVisible();
  });

  it('leaves the total when it is removed', async () => {
    await addOralDose('Quetiapine', '300');
    await pressButton('Remove Risperidone');
    expect(await copyResult()).toContain('Total · 1 drug: 240');
  });

  it('loses its dose when the drug is changed', async () => {
    await pressButton(/^Risperidone/);
    await pickDrug('Quetiapine');
    expect(getField('Daily dose')).toHaveDisplayValue('');
  });

  it('shows a warning for a tenfold dose', () => {
    fillFields({ 'Daily dose': '60' });
    expect(screen.getByText('Unusually high. Check the dose and interval.')).toBeOnTheScreen();
  });

  it('has no output for an ambiguous dose', () => {
    fillFields({ 'Daily dose': '1,200' });
    expect(screen.queryAllByText(/^([\d.]+|Copy|Share)$/)).toEqual([]);
  });

  it('announces the total', async () => {
    expect(await readAnnouncements()).toContain('600 mg chlorpromazine/day');
  });
});

describe('a depot', () => {
  it('divides the dose by the chosen interval', async () => {
    await addDrug('Haloperidol decanoate');
    fillFields({ 'Dose per injection': '100' });
    await selectOption('4 wk');
    expect(screen.getByText('100 ÷ 28 days ≈ 3.571 mg/day')).toBeVisible();
  });

  it('accepts another interval', async () => {
    await addDrug('Haloperidol decanoate');
    await selectOption('Other');
    fillFields({ 'Dose per injection': '100', 'Other interval': '25' });
    expect(screen.getByText('100 ÷ 25 days = 4 mg/day')).toBeVisible();
  });

  it('calculates paliperidone palmitate from the base of the chosen strength', async () => {
    await addDrug('Xeplion');
    await selectOption('234 mg = 150 mg eq.');
    expect(screen.getByText('5.357 ÷ 0.8929 × 100 ≈ 600')).toBeVisible();
  });
});

it('shows the source note of a drug', async () => {
  await addDrug('Lurasidone');
  expect(screen.getByText(/Enter hydrochloride mass/)).toBeVisible();
});

describe('drug picker', () => {
  beforeEach(() => pressButton('Choose a drug'));

  it('selects nothing automatically for a single match', async () => {
    fillFields({ 'Search drugs': 'Seroquel' });
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Choose a drug' })).toBeVisible();
  });

  it('explains an empty result under a route filter', async () => {
    fillFields({ 'Search drugs': 'Seroquel' });
    await selectOption('Depot');
    expect(screen.getByText(/choose All to search both routes/)).toBeVisible();
  });

  it('closes on back navigation', () => {
    act(() => router.back());
    expect(screen).toHavePathname('/equivalence');
  });
});

it.each(['20', '60', /McAdam 2023: 120 mg\/day/, /WHO ATC\/DDD 2026: 60/, /Enter hydrochloride mass/])(
  'shows %s for lurasidone in the reference table',
  async (expectedText) => {
    await pressButton('Reference table');
    fillFields({ 'Search drugs': 'latuda' });
    expect(screen.getByText(expectedText)).toBeVisible();
  },
);
