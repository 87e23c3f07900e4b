import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { createLongHistory, SAMPLE_HISTORY } from '@test/fixtures/scale-entries';
import { advanceTime, createStorage, renderApp } from '@test/render-app';
import {
  copyResult,
  fillFields,
  pressButton,
  scoreScale,
  selectOption,
  selectTab,
} from '@test/screen-actions';

async function swipeFirstRow() {
  const panGesture = screen.UNSAFE_getAllByType(GestureDetector)[0].props.gesture;
  const dragEvent = { state: State.ACTIVE, translationX: -120 };
  act(() => fireGestureHandler(panGesture, [dragEvent, dragEvent, { state: State.END, translationX: -120 }]));
  await advanceTime(1000);
}

function requestDeletion(rowName) {
  fireEvent(screen.getByRole('button', { name: rowName }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

it('acceptance check 4: lists a saved GAD-7 of 16 as severe until it is swiped and confirmed', async () => {
  await renderApp('/');
  await scoreScale('GAD-7', [3, 3, 2, 2, 2, 2, 2]);
  await pressButton('Save to history');
  await selectTab('Scales');
  fireEvent.press(screen.getByHintText('GAD-7'));
  await advanceTime(50);
  expect(screen.getAllByRole('button', { name: /^Total 16, Severe/ })).toHaveLength(1);

  await swipeFirstRow();
  await pressButton('Delete');
  await pressButton('Delete');
  expect(screen.getByText('No saved scores yet.')).toBeVisible();
});

describe('with sample history', () => {
  let storage;

  beforeEach(async () => {
    storage = await renderApp('/scales/PHQ9/trends', createStorage({ scaleEntries: SAMPLE_HISTORY }));
  });

  it('lists only the selected scale', async () => {
    await selectOption('GAD-7');
    expect(screen.getByText('Saved scores · 2')).toBeVisible();
  });

  it('lists only the selected label', async () => {
    await selectOption('B07');
    expect(screen.getAllByRole('button', { name: /^Total/ })).toHaveLength(3);
  });

  it('flags item 9 in the row', () => {
    expect(screen.getByRole('button', { name: /^Total 12.*Item 9 positive$/ })).toBeVisible();
  });

  it('captions the unlabelled series', () => {
    expect(screen.getByText('Scores without a label may be from different people.')).toBeVisible();
  });

  it.each(['All', 'No label'])('shows no change for %s', async (filterName) => {
    await selectOption(filterName);
    expect(screen.queryByText('Since first')).toBeNull();
  });

  it.each(['points · −45%', 'points · −14%', 'Reaches minimal important change'])(
    'shows %j for a selected label',
    async (expectedText) => {
      await selectOption('A12');
      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('exports the change with its source', async () => {
    await selectOption('A12');
    expect(await copyResult()).toMatch(/Change: −10 points \(−45%\)[^]*Löwe B/);
  });

  it('exports an opened entry with the day of that entry', async () => {
    await pressButton(/^Total 6,/);
    expect(await copyResult()).toMatch(/^PHQ-9 \(PsyAbacus\), 30 Dec 2026\n/);
  });

  it('deletes an opened entry and returns to the list', async () => {
    await pressButton(/^Total 6,/);
    await pressButton('Delete this score');
    await pressButton('Delete');
    expect(screen.getByText('Saved scores · 10')).toBeVisible();
  });

  it('deletes through the accessibility action', async () => {
    requestDeletion(/^Total 6,/);
    await pressButton('Delete');
    expect(storage.readJson('scaleEntries')).toEqual(SAMPLE_HISTORY.filter((entry) => entry.total !== 6));
  });

  it('cancels a deletion on the Android Back button', () => {
    requestDeletion(/^Total 6,/);
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(screen.queryByText('Delete this score?')).toBeNull();
    expect(screen.getByText('Saved scores · 11')).toBeVisible();
  });

  it('keeps the entry when the deletion fails', async () => {
    storage.failingCalls.add('set scaleEntries');
    requestDeletion(/^Total 6,/);
    await pressButton('Delete');
    expect(screen.getByText(/^History unavailable/)).toBeOnTheScreen();
    expect(screen.getByText('Saved scores · 11')).toBeVisible();
  });
});

it('finds one of 200 labels', async () => {
  await renderApp('/scales/PHQ9/trends', createStorage({ scaleEntries: createLongHistory(5000, 200) }));
  fillFields({ 'Find a label': ' p1 ' });
  await selectOption('P1');
  expect(screen.getByText('Saved scores · 25')).toBeVisible();
});
