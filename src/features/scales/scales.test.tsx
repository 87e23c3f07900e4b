import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { screen } from 'expo-router/testing-library';
import { Platform, Share } from 'react-native';

import { createScaleEntryFixture } from '@test/fixtures/scale-entries';
import { createStorage, renderApp } from '@test/render-app';
import {
  answerItems,
  getField,
  pressButton,
  readAnnouncements,
  scoreScale,
  selectOption,
  selectTab,
} from '@test/screen-actions';

const ITEM_9_ALERT = 'Item 9 positive — assess safety per your protocol.';
const ONLY_ITEM_9_ANSWERED = [...Array(8).fill(null), 1];
const TOTAL_12 = [2, 1, 2, 2, 1, 1, 1, 1, 1];

describe('form', () => {
  beforeEach(() => renderApp('/scales/PHQ9'));

  it('acceptance check 2: scores 12 as moderate only once all nine items are answered', async () => {
    answerItems(TOTAL_12.slice(0, 8));
    expect(screen.getByRole('button', { name: 'Score' })).toBeDisabled();
    answerItems(ONLY_ITEM_9_ANSWERED);
    await pressButton('Score');
    expect(screen.getByRole('heading', { name: 'Moderate' })).toBeVisible();
  });

  it('shows a running total without a band while incomplete', () => {
    answerItems([3, 3, 3, 3]);
    expect(screen.getByText('12')).toBeVisible();
    expect(screen.queryByText('Moderate')).toBeNull();
  });

  it('links to the first unanswered item', () => {
    answerItems([1, null, 1]);
    expect(screen.getByRole('button', { name: 'Go to item 2' })).toBeVisible();
  });

  it('shows the item 9 banner while incomplete', () => {
    answerItems(ONLY_ITEM_9_ANSWERED);
    expect(screen.getByText(ITEM_9_ALERT)).toBeOnTheScreen();
  });

  it('announces the item 9 banner', async () => {
    answerItems(ONLY_ITEM_9_ANSWERED);
    expect(await readAnnouncements()).toContain(ITEM_9_ALERT);
  });

  it('plays the item 9 haptic through the API that needs no permission', () => {
    answerItems(ONLY_ITEM_9_ANSWERED);
    expect(performAndroidHapticsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
    expect(impactAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });

  it('carries the difficulty answer to the result without changing the total', async () => {
    answerItems(TOTAL_12);
    await selectOption('Very difficult');
    await pressButton('Score');
    expect(screen.getByText('Very difficult')).toBeVisible();
    expect(screen.getByText(/= 12$/)).toBeVisible();
  });

  it('asks about earlier answers when reopened unfinished', async () => {
    answerItems([1]);
    await pressButton('Back');
    await pressButton('Start PHQ-9');
    expect(screen.getByText('These values were entered earlier')).toBeOnTheScreen();
  });
});

describe('result', () => {
  beforeEach(async () => {
    await renderApp('/');
    await scoreScale('PHQ-9', TOTAL_12, 'Room 7');
  });

  function expectEmptyForm() {
    expect(screen.getByRole('img', { name: '0 of 9 answered' })).toBeVisible();
    expect(getField('Label')).toHaveDisplayValue('');
  }

  it('acceptance check 3: shows the item 9 banner', () => {
    expect(screen.getByRole('alert', { name: ITEM_9_ALERT })).toBeOnTheScreen();
  });

  it('acceptance check 11: shares the score, formula and citations without the label', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.sharedAction });
    await pressButton('Share');
    const { message } = share.mock.lastCall[0];
    expect(message).toMatch(/Total 12 of 27[^]*Sum of items: 2 \+ 1[^]*Kroenke K/);
    expect(message).not.toContain('Room 7');
  });

  it('opens an empty form on New', async () => {
    await pressButton('New');
    expectEmptyForm();
  });

  it('opens an empty form on the next Start', async () => {
    await selectTab('Scales');
    await pressButton('Start PHQ-9');
    expectEmptyForm();
  });

  it('reflects an answer that is corrected after scoring', async () => {
    await pressButton('Back');
    answerItems([3]);
    await pressButton('Score');
    expect(screen.getByText(/= 13$/)).toBeVisible();
  });
});

it('leads from a result route without answers to the form', async () => {
  await renderApp('/scales/GAD7/result');
  await pressButton('Open the form');
  expect(screen).toHavePathname('/scales/GAD7');
});

describe('label field', () => {
  beforeEach(() =>
    renderApp('/scales/GAD7', createStorage({ scaleEntries: [createScaleEntryFixture({ label: 'A12' })] })),
  );

  it('takes 40 characters without autocorrect or autofill', () => {
    expect(getField('Label').props).toMatchObject({
      maxLength: 40,
      autoCorrect: false,
      autoComplete: 'off',
      placeholder: 'no names or identifiers',
    });
  });

  it('is filled by a recent label', async () => {
    await selectOption('A12');
    expect(getField('Label')).toHaveDisplayValue('A12');
  });
});
