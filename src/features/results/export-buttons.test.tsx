import { setStringAsync } from 'expo-clipboard';
import { screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { renderApp } from '@test/render-app';
import { fillFields, pressButton } from '@test/screen-actions';

beforeEach(async () => {
  await renderApp('/bmi');
  fillFields({ Height: '175', Weight: '70' });
});

it('confirms a copy', async () => {
  await pressButton('Copy');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

it('reports a failed copy', async () => {
  jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('Simulated clipboard failure'));
  await pressButton('Copy');
  expect(screen.getByText('Could not copy. Try again.')).toBeOnTheScreen();
});

it('reports a failed share', async () => {
  jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('Simulated share failure'));
  await pressButton('Share');
  expect(screen.getByText(/Could not share/)).toBeOnTheScreen();
});

it('says nothing after a cancelled share', async () => {
  jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: Share.dismissedAction });
  await pressButton('Share');
  expect(screen.queryByText(/Could not share/)).toBeNull();
});
