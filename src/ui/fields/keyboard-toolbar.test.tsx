import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { FocusedInputEvents, KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';

import { KeyboardToolbar } from './keyboard-toolbar';

function renderWithFocus(focusEvent) {
  jest.mocked(useKeyboardState).mockReturnValue(true);
  render(<KeyboardToolbar />);
  act(() => jest.mocked(FocusedInputEvents.addListener).mock.lastCall[1](focusEvent));
}

it('moves the focus on Next', () => {
  renderWithFocus({ current: 0, count: 2 });
  fireEvent.press(screen.getByRole('button', { name: 'Next' }));
  expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
});

it('omits Next for the last field', () => {
  renderWithFocus({ current: 1, count: 2 });
  expect(screen.queryByRole('button', { name: 'Next' })).toBeNull();
});

it('dismisses the keyboard on Done', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderWithFocus({ current: 1, count: 2 });
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(dismissKeyboard).toHaveBeenCalled();
});
