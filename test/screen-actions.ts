import { setStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, AppState, Platform } from 'react-native';

import { ANCHORS } from '@/content/scales';

import { advanceTime } from './render-app';

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(50);
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function selectTab(name) {
  return pressElement(screen.getByRole('tab', { name }));
}

export function selectOption(name) {
  return pressElement(screen.getAllByRole('radio', { name }).at(-1));
}

export function toggleHistory() {
  return pressElement(screen.getByRole('switch', { name: 'Score history' }));
}

export function getField(name) {
  return screen.getAllByLabelText(new RegExp(`^${name}(,|$)`)).at(-1);
}

export function fillFields(textByName) {
  for (const [name, text] of Object.entries(textByName)) fireEvent.changeText(getField(name), text);
}

export function enterQtc(qt, heartRate, sex) {
  fillFields({ 'Measured QT': qt, 'Heart rate': heartRate });
  return selectOption(sex);
}

/** A null score leaves its item unanswered. */
export function answerItems(scores) {
  scores.forEach((score, itemIndex) => {
    if (score !== null) fireEvent.press(screen.getAllByLabelText(`${score} ${ANCHORS[score]}`)[itemIndex]);
  });
}

export async function scoreScale(scaleName, scores, label = '') {
  await pressButton(`Start ${scaleName}`);
  answerItems(scores);
  fillFields({ Label: label });
  await pressButton('Score');
}

export function pickDrug(query) {
  fillFields({ 'Search drugs': query });
  return pressElement(screen.getAllByRole('button', { name: new RegExp(query) })[0]);
}

/** Adds the first search result for query to the regimen. */
export async function addDrug(query) {
  await pressButton(/Choose a drug|Add another drug/);
  await pickDrug(query);
}

export async function copyResult() {
  await pressButton('Copy');
  return jest.mocked(setStringAsync).mock.lastCall[0];
}

function emitAppState(appState) {
  const calls = jest.mocked(AppState.addEventListener).mock.calls;
  act(() =>
    calls.filter(([eventName]) => eventName === 'change').forEach(([, listener]) => listener(appState)),
  );
}

export function suspendApp(durationMinutes) {
  emitAppState('background');
  jest.setSystemTime(Date.now() + durationMinutes * 60_000);
  emitAppState('active');
}

/** Returns all the text that has been sent to the platform's screen reader. */
export async function readAnnouncements() {
  await advanceTime(1000);
  const announce =
    Platform.OS === 'ios'
      ? AccessibilityInfo.announceForAccessibilityWithOptions
      : AccessibilityInfo.announceForAccessibility;
  return jest
    .mocked(announce)
    .mock.calls.map(([message]) => message)
    .join('\n');
}
