import { createLongHistory, createScaleEntryFixture, SAMPLE_HISTORY } from '@test/fixtures/scale-entries';
import { ACCEPTED_SETTINGS } from '@test/fixtures/settings';

import type { AppDriver } from './app-driver';

interface ScreenState {
  name: string;
  path: string;
  stored?: Record<string, unknown>;
  act?: (app: AppDriver) => Promise<unknown>;
  /** Proves that the state was reached. */
  expectedText: string | RegExp;
}

const SAMPLE = { scaleEntries: SAMPLE_HISTORY };
const FULL = { scaleEntries: createLongHistory(5000, 200) };
const CORRUPT = { scaleEntries: [{ id: 1 }] };
const HISTORY_OFF = { settings: { ...ACCEPTED_SETTINGS, historyEnabled: false } };
const LONG_LABEL = {
  scaleEntries: [3, 0].map((daysAgo) =>
    createScaleEntryFixture({ label: 'W'.repeat(40), total: 17, item9: 1, daysAgo }),
  ),
};
const PHQ9_SCORES = [2, 1, 2, 2, 1, 1, 1, 1, 1];
const TRENDS_PATH = '/scales/PHQ9/trends';

async function saveGad7(app: AppDriver) {
  await app.scoreScale('GAD-7', [3, 3, 2, 2, 2, 2, 2]);
  await app.pressButton('Save to history');
}

async function enterTwoDrugs(app: AppDriver, secondDrug: string) {
  await app.addDrug('Haloperidol decanoate');
  await app.fillFields({ 'Dose per injection': '100' });
  await app.selectOption('4 wk');
  await app.addDrug(secondDrug);
  await app.fillFields({ 'Daily dose': '300' });
}

async function searchPicker(app: AppDriver, query: string) {
  await app.pressButton('Choose a drug');
  await app.fillFields({ 'Search drugs': query });
}

const SCALE_STATES: ScreenState[] = [
  { name: 'home-empty', path: '/', expectedText: 'No history' },
  { name: 'home', path: '/', stored: SAMPLE, expectedText: 'Item 9 positive' },
  { name: 'home-long-label', path: '/', stored: LONG_LABEL, expectedText: 'Moderately severe' },
  { name: 'home-history-off', path: '/', stored: HISTORY_OFF, expectedText: /History is off/ },
  { name: 'home-unavailable', path: '/', stored: CORRUPT, expectedText: 'History unavailable' },
  {
    name: 'form-incomplete',
    path: '/scales/PHQ9',
    act: (app) => app.answerItems([2, 1]),
    expectedText: 'Go to item 3',
  },
  {
    name: 'form-complete',
    path: '/scales/PHQ9',
    stored: SAMPLE,
    act: (app) => app.answerItems(PHQ9_SCORES),
    expectedText: /assess safety/,
  },
  {
    name: 'form-entered-earlier',
    path: '/scales/GAD7',
    act: async (app) => {
      await app.answerItems([1, 3]);
      await app.pressButton('Back');
      await app.pressButton('Start GAD-7');
    },
    expectedText: /entered earlier/,
  },
  {
    name: 'result',
    path: '/',
    act: (app) => app.scoreScale('PHQ-9', PHQ9_SCORES, 'A12'),
    expectedText: 'Sum of items',
  },
  {
    name: 'result-difficulty',
    path: '/scales/PHQ9',
    act: async (app) => {
      await app.answerItems([3, 3, 2, 2, 2, 2, 2, 1, 0]);
      await app.selectOption('Very difficult');
      await app.pressButton('Score');
    },
    expectedText: 'Difficulty (not scored)',
  },
  { name: 'result-saved', path: '/', act: saveGad7, expectedText: 'In history' },
  { name: 'result-history-full', path: '/', stored: FULL, act: saveGad7, expectedText: 'History is full' },
  {
    name: 'result-save-failed',
    path: '/',
    act: (app) => app.failStorageWrites().then(() => saveGad7(app)),
    expectedText: 'History unavailable',
  },
  { name: 'result-no-answers', path: '/scales/PHQ9/result', expectedText: 'Nothing scored yet' },
  {
    name: 'saved-entry',
    path: `/scales/entry/${SAMPLE_HISTORY[0].id}`,
    stored: SAMPLE,
    expectedText: 'Delete this score',
  },
  {
    name: 'saved-entry-delete',
    path: `/scales/entry/${SAMPLE_HISTORY[0].id}`,
    stored: SAMPLE,
    act: (app) => app.pressButton('Delete this score'),
    expectedText: 'Delete this score?',
  },
  {
    name: 'saved-entry-missing',
    path: '/scales/entry/unknown',
    expectedText: 'This score is not in history',
  },
];

const TREND_STATES: ScreenState[] = [
  { name: 'trends-empty', path: TRENDS_PATH, expectedText: 'No saved scores yet.' },
  { name: 'trends-history-off', path: TRENDS_PATH, stored: HISTORY_OFF, expectedText: /Turn it on in About/ },
  { name: 'trends-unavailable', path: TRENDS_PATH, stored: CORRUPT, expectedText: 'History unavailable' },
  {
    name: 'trends-one-entry',
    path: TRENDS_PATH,
    stored: { scaleEntries: [createScaleEntryFixture()] },
    expectedText: 'Saved scores · 1',
  },
  { name: 'trends-long-label', path: TRENDS_PATH, stored: LONG_LABEL, expectedText: 'Saved scores · 2' },
  {
    name: 'trends-one-day',
    path: TRENDS_PATH,
    stored: {
      scaleEntries: [0, 15, 9].map((total, index) => createScaleEntryFixture({ total, daysAgo: index / 8 })),
    },
    expectedText: 'Saved scores · 3',
  },
  { name: 'trends-all', path: TRENDS_PATH, stored: SAMPLE, expectedText: 'Saved scores · 11' },
  {
    name: 'trends-label',
    path: TRENDS_PATH,
    stored: SAMPLE,
    act: (app) => app.selectOption('A12'),
    expectedText: 'Since first',
  },
  { name: 'trends-5000-entries', path: TRENDS_PATH, stored: FULL, expectedText: 'Saved scores · 5000' },
  {
    name: 'trends-no-label-match',
    path: TRENDS_PATH,
    stored: { scaleEntries: createLongHistory(50, 10) },
    act: (app) => app.fillFields({ 'Find a label': 'x' }),
    expectedText: /No label matches/,
  },
  {
    name: 'trends-swiped',
    path: '/scales/GAD7/trends',
    stored: SAMPLE,
    act: (app) => app.swipe(app.getButton(/^Total 8/), { x: -120, y: 0 }),
    expectedText: 'Delete',
  },
];

const QTC_STATES: ScreenState[] = [
  { name: 'qtc-empty', path: '/qtc', expectedText: 'QT / √RR' },
  {
    name: 'qtc-invalid',
    path: '/qtc',
    act: (app) => app.fillFields({ 'Measured QT': '0.44' }),
    expectedText: /enter 440/,
  },
  {
    name: 'qtc',
    path: '/qtc',
    act: (app) => app.enterQtc('440', '80', 'Female'),
    expectedText: /QT held at 440/,
  },
  {
    name: 'qtc-implausible',
    path: '/qtc',
    act: (app) => app.enterQtc('200', '20', 'Male'),
    expectedText: 'Implausible',
  },
  {
    name: 'qtc-fast-rate',
    path: '/qtc',
    act: (app) => app.enterQtc('300', '250', 'Male'),
    expectedText: /not shorter than RR/,
  },
  {
    name: 'qtc-wide-qrs-earlier-ecg',
    path: '/qtc',
    act: async (app) => {
      await app.enterQtc('480', '80', 'Male');
      await app.pressButton('QRS width or earlier ECG');
      await app.fillFields({ QRS: '160', 'Earlier QT': '445', 'Earlier rate': '70' });
    },
    expectedText: 'Rise ≥60 ms',
  },
  {
    name: 'qtc-measuring',
    path: '/qtc/measuring',
    act: (app) => app.fillFields({ QT: '10', RR: '20' }),
    expectedText: '10 × 40 = 400 ms',
  },
];

const EQUIVALENCE_STATES: ScreenState[] = [
  { name: 'equivalence-empty', path: '/equivalence', expectedText: 'Choose a drug' },
  {
    name: 'equivalence',
    path: '/equivalence',
    act: (app) => enterTwoDrugs(app, 'Quetiapine'),
    expectedText: '640',
  },
  {
    name: 'equivalence-partial',
    path: '/equivalence',
    act: (app) => enterTwoDrugs(app, 'Melperone'),
    expectedText: /Partial total/,
  },
  {
    name: 'equivalence-no-data',
    path: '/equivalence',
    act: (app) => app.addDrug('Aristada'),
    expectedText: 'No data',
  },
  {
    name: 'equivalence-strength',
    path: '/equivalence',
    act: (app) => app.addDrug('Xeplion').then(() => app.selectOption('234 mg = 150 mg eq.')),
    expectedText: '600',
  },
  {
    name: 'equivalence-high',
    path: '/equivalence',
    act: (app) => app.addDrug('Zalasta').then(() => app.fillFields({ 'Daily dose': '100' })),
    expectedText: /Unusually high/,
  },
  {
    name: 'equivalence-invalid',
    path: '/equivalence',
    act: (app) => app.addDrug('Solian').then(() => app.fillFields({ 'Daily dose': '1,200' })),
    expectedText: /two ways/,
  },
  {
    name: 'picker',
    path: '/equivalence',
    act: (app) => searchPicker(app, 'arip'),
    expectedText: 'Abilify Maintena',
  },
  {
    name: 'picker-no-match',
    path: '/equivalence',
    act: (app) => searchPicker(app, 'sertraline'),
    expectedText: 'No matching drug',
  },
  { name: 'reference-table', path: '/equivalence/reference', expectedText: 'Amisulpride' },
];

const BMI_STATES: ScreenState[] = [
  { name: 'bmi-empty', path: '/bmi', expectedText: 'Enter the height and the weight.' },
  {
    name: 'bmi',
    path: '/bmi',
    act: (app) => app.fillFields({ Height: '175', Weight: '85.6', Baseline: '80' }),
    expectedText: '+7.0%',
  },
  {
    name: 'bmi-imperial',
    path: '/bmi',
    stored: { settings: { ...ACCEPTED_SETTINGS, units: 'imperial' } },
    act: (app) =>
      app.fillFields({ 'Height, feet': '5', 'Height, inches': '9', Weight: '154', Baseline: '161' }),
    expectedText: '22.7',
  },
  {
    name: 'bmi-invalid',
    path: '/bmi',
    act: (app) => app.fillFields({ Height: '1.75', Weight: '104.5', Baseline: '700' }),
    expectedText: /enter 175/,
  },
  {
    name: 'bmi-unusual',
    path: '/bmi',
    act: (app) => app.fillFields({ Height: '70', Weight: '175' }),
    expectedText: /Unusual result/,
  },
];

const APP_STATES: ScreenState[] = [
  { name: 'notice', path: '/', stored: { settings: undefined }, expectedText: 'I understand' },
  { name: 'about', path: '/about', stored: SAMPLE, expectedText: /13 scores/ },
  {
    name: 'about-delete-all',
    path: '/about',
    stored: SAMPLE,
    act: (app) => app.pressButton('Delete all history'),
    expectedText: 'Delete all history?',
  },
  {
    name: 'about-history-off',
    path: '/about',
    stored: SAMPLE,
    act: (app) => app.page.getByRole('switch').click(),
    expectedText: 'Keep them',
  },
  {
    name: 'about-setting-failed',
    path: '/about',
    act: (app) => app.failStorageWrites().then(() => app.page.getByRole('switch').click()),
    expectedText: /Setting not saved/,
  },
  { name: 'about-sources', path: '/about/equivalence', expectedText: 'Leucht 2016' },
  { name: 'not-found', path: '/unknown', expectedText: 'This screen does not exist' },
  {
    name: 'error-boundary',
    path: '/qtc',
    act: async (app) => {
      await app.page.evaluate(() => {
        Math.cbrt = () => {
          throw new Error('Simulated render error');
        };
      });
      await app.enterQtc('400', '75', 'Male');
    },
    expectedText: 'Something went wrong',
  },
];

export const SCREEN_STATES = [
  ...APP_STATES,
  ...SCALE_STATES,
  ...TREND_STATES,
  ...QTC_STATES,
  ...EQUIVALENCE_STATES,
  ...BMI_STATES,
];

export async function enterScreenState(app: AppDriver, { path, stored, act, expectedText }: ScreenState) {
  await app.open(path, stored);
  await act?.(app);
  await app.getText(expectedText).first().waitFor();
}
