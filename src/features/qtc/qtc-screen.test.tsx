import { fireEvent, screen } from 'expo-router/testing-library';
import { Keyboard } from 'react-native';

import { advanceTime, renderApp } from '@test/render-app';
import {
  copyResult,
  enterQtc,
  fillFields,
  getField,
  pressButton,
  readAnnouncements,
  selectOption,
} from '@test/screen-actions';

const FORMULA_CHOICE = 'Formula choice changes classification';
const QT_RANGE_ERROR = 'QT must be 200–700 ms.';

beforeEach(() => renderApp('/qtc'));

describe('results', () => {
  it('acceptance check 5: shows four normal values with their arithmetic', async () => {
    await enterQtc('400', '75', 'Male');
    expect(screen.getAllByText(/ = .* ms$/).map((line) => line.props.children)).toEqual([
      '400 / √0.800 = 447.2 ms',
      '400 / ³√0.800 = 430.9 ms',
      '400 + 154 × (1 − 0.800) = 430.8 ms',
      '400 + 1.75 × (75 − 60) = 426.3 ms',
    ]);
    expect(screen.getAllByText('Normal')).toHaveLength(4);
    expect(screen.queryByText(FORMULA_CHOICE)).toBeNull();
  });

  it.each([
    ['90', '538.9', '503.7', 2],
    ['80', '508.1', '484.3', 1],
  ])(
    'acceptance check 6: at %s bpm, Bazett %s and Fridericia %s raise the formula-choice notice',
    async (heartRate, bazett, fridericia, highRiskCount) => {
      await enterQtc('440', heartRate, 'Female');
      expect(screen.getByText(bazett)).toBeVisible();
      expect(screen.getByText(fridericia)).toBeVisible();
      expect(screen.getAllByText('High risk')).toHaveLength(highRiskCount);
      expect(screen.getByText(FORMULA_CHOICE)).toBeOnTheScreen();
    },
  );

  it('states the thresholds for the selected sex', async () => {
    await enterQtc('400', '75', 'Female');
    expect(screen.getByText(/above 460 ms.*regular rhythm and a narrow QRS/)).toBeVisible();
  });

  it('announces every value and status', async () => {
    await enterQtc('440', '80', 'Female');
    expect(await readAnnouncements()).toMatch(/Bazett: 508.1 ms, High risk.*Hodges: 475.0 ms, Prolonged/);
  });

  it('copies the result on screen', async () => {
    await enterQtc('400', '75', 'Male');
    fillFields({ 'Measured QT': '412' });
    expect(await copyResult()).toContain('412 / √0.800 = 460.6 ms');
  });

  it('plots the formulas with the entered rate marked', async () => {
    await enterQtc('400', '150', 'Male');
    expect(screen.getByRole('img', { name: /from 40 to 160 bpm.*150 bpm marked/ })).toBeVisible();
  });
});

describe('input', () => {
  it('preselects no sex', () => {
    expect(screen.queryByRole('radio', { name: /Male|Female/, checked: true })).toBeNull();
  });

  it('uses the decimal keypad', () => {
    expect(getField('Measured QT')).toHaveProp('inputMode', 'decimal');
  });

  it('closes the keyboard when the sex completes the input', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    await enterQtc('400', '75', 'Male');
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('converts only the displayed rate on a switch to RR', async () => {
    await enterQtc('440', '90', 'Female');
    await selectOption('RR');
    expect(getField('RR interval')).toHaveDisplayValue('667');
    expect(screen.getByText('538.9')).toBeVisible();
  });

  it('calculates from RR once the converted field is edited', async () => {
    await enterQtc('440', '90', 'Female');
    await selectOption('RR');
    fillFields({ 'RR interval': '640' });
    expect(screen.getByText('440 / √0.640 = 550.0 ms')).toBeVisible();
  });

  it('removes all output at once when an input turns invalid', async () => {
    await enterQtc('400', '75', 'Male');
    fillFields({ 'Measured QT': '40' });
    expect(screen.queryAllByText(/447\.2|Normal|Copy|Share|QT held/)).toEqual([]);
  });

  it('shows the error for a large value at once', () => {
    fillFields({ 'Measured QT': '4000' });
    expect(screen.getByText(QT_RANGE_ERROR)).toBeVisible();
  });

  it('shows the error for a small value only after a pause', async () => {
    fillFields({ 'Measured QT': '4' });
    expect(screen.queryByText(QT_RANGE_ERROR)).toBeNull();
    await advanceTime(1000);
    expect(screen.getByText(QT_RANGE_ERROR)).toBeVisible();
  });

  it('shows the error for a small value on blur', () => {
    fillFields({ 'Measured QT': '4' });
    fireEvent(getField('Measured QT'), 'blur');
    expect(screen.getByText(QT_RANGE_ERROR)).toBeVisible();
  });

  it('announces an error', async () => {
    fillFields({ 'Measured QT': '4000' });
    expect(await readAnnouncements()).toContain(QT_RANGE_ERROR);
  });

  it('removes the numbers and the sex on Clear', async () => {
    await enterQtc('400', '75', 'Male');
    await pressButton('Clear');
    expect(screen.queryAllByDisplayValue(/./)).toEqual([]);
    expect(screen.getByRole('radio', { name: 'Male' })).not.toBeChecked();
  });
});

describe('optional input', () => {
  beforeEach(async () => {
    await enterQtc('480', '80', 'Male');
    await pressButton('QRS width or earlier ECG');
  });

  it('adds two estimates without statuses for a wide QRS', () => {
    fillFields({ 'QRS duration': '160' });
    expect(screen.getAllByText(/^(435\.0|477\.2)$/)).toHaveLength(2);
    expect(screen.getAllByText(/^(Normal|Prolonged|High risk)$/)).toHaveLength(4);
  });

  it('marks the four rows as not adjusted for a wide QRS', () => {
    fillFields({ 'QRS duration': '160' });
    expect(screen.getByText('Not adjusted for QRS')).toBeVisible();
  });

  it('marks only the formulas that rose by 60 ms or more', () => {
    fillFields({ 'Earlier QT': '445', 'Earlier rate': '70' });
    expect(screen.getByText('554.3 − 480.7 = +73.6 ms')).toBeVisible();
    expect(screen.getAllByText('Rise ≥60 ms')).toHaveLength(1);
  });

  it('removes the optional output with its fields', async () => {
    fillFields({ 'QRS duration': '160' });
    await pressButton('Remove QRS and earlier ECG');
    expect(screen.queryByText('435.0')).toBeNull();
  });
});

it('calculates from small-box counts', async () => {
  await selectOption('Male');
  await pressButton('Measuring the QT');
  await selectOption('50 mm/s');
  fillFields({ QT: '20', RR: '40' });
  await pressButton('Fill in the QTc form');
  expect(screen.getByText('400 / √0.800 = 447.2 ms')).toBeVisible();
});
