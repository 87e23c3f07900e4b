import { screen } from 'expo-router/testing-library';

import { renderApp } from '@test/render-app';
import {
  addDrug,
  answerItems,
  fillFields,
  getField,
  pressButton,
  scoreScale,
  suspendApp,
} from '@test/screen-actions';

const PROMPT = 'These values were entered earlier';

it.each([
  ['/qtc', () => fillFields({ 'Measured QT': '400' })],
  ['/qtc/measuring', () => fillFields({ QT: '10' })],
  ['/bmi', () => fillFields({ Weight: '70' })],
  ['/equivalence', () => addDrug('Quetiapine')],
  ['/scales/PHQ9', () => answerItems([1])],
  ['/scales', () => scoreScale('GAD-7', [1, 1, 1, 1, 1, 1, 1])],
])('appears for input at %s after 10 minutes in the background', async (url, enterInput) => {
  await renderApp(url);
  await enterInput();
  suspendApp(10);
  expect(screen.getByText(PROMPT)).toBeOnTheScreen();
});

it('does not appear after 9 minutes', async () => {
  await renderApp('/bmi');
  fillFields({ Weight: '70' });
  suspendApp(9);
  expect(screen.queryByText(PROMPT)).toBeNull();
});

it('does not appear for input that is entered after the return', async () => {
  await renderApp('/bmi');
  suspendApp(10);
  fillFields({ Weight: '70' });
  expect(screen.queryByText(PROMPT)).toBeNull();
});

it.each([
  ['Keep', '70'],
  ['Clear', ''],
])('closes on %s and leaves the text %j', async (buttonName, expectedText) => {
  await renderApp('/bmi');
  fillFields({ Weight: '70' });
  suspendApp(10);
  await pressButton(buttonName);
  expect(screen.queryByText(PROMPT)).toBeNull();
  expect(getField('Weight')).toHaveDisplayValue(expectedText);
});
