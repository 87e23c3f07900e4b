import { screen } from 'expo-router/testing-library';

import { renderApp } from '@test/render-app';
import { fillFields, getField, readAnnouncements, selectOption } from '@test/screen-actions';

beforeEach(() => renderApp('/bmi'));

it('acceptance check 8: shows 22.7, normal, with the formula for 5 ft 9 in and 154 lb', async () => {
  await selectOption('Imperial');
  fillFields({ 'Height, feet': '5', 'Height, inches': '9', Weight: '154' });
  expect(screen.getByText('22.7')).toBeVisible();
  expect(screen.getByText('Normal')).toBeVisible();
  expect(screen.getByText('69.85 kg / (1.7526 m)² ≈ 22.7')).toBeVisible();
});

it.each([
  ['75', '+7.1%', 1],
  ['74,8', '+6.9%', 0],
])('acceptance check 9: shows 70 to %s kg as %s with %i chips', (weight, percent, chipCount) => {
  fillFields({ Baseline: '70', Weight: weight });
  expect(screen.getByText(percent)).toBeVisible();
  expect(screen.queryAllByText('≥7% clinically significant')).toHaveLength(chipCount);
});

it.each(['+3.0 kg', '7% above this baseline is 77.1 kg.'])('shows %j for 72 to 75 kg', (expectedText) => {
  fillFields({ Baseline: '72', Weight: '75' });
  expect(screen.getByText(expectedText)).toBeVisible();
});

it('returns 180 lb as 180 after ten unit switches', async () => {
  await selectOption('Imperial');
  fillFields({ Weight: '180' });
  for (const units of Array(5).fill(['Metric', 'Imperial']).flat()) await selectOption(units);
  expect(getField('Weight')).toHaveDisplayValue('180');
});

it('keeps the displayed feet when the inches of a converted height are edited', async () => {
  fillFields({ Height: '180', Weight: '70' });
  await selectOption('Imperial');
  fillFields({ 'Height, inches': '9' });
  expect(screen.getByText('(5 × 12 + 9) in × 0.0254 = 1.7526 m')).toBeVisible();
});

it('removes only the weight change when the baseline is invalid', () => {
  fillFields({ Height: '175', Weight: '85.6', Baseline: '800' });
  expect(screen.getByText('28.0')).toBeVisible();
  expect(screen.queryByText(/^[+−][\d.]+%$/)).toBeNull();
});

it('warns about swapped height and weight', () => {
  fillFields({ Height: '70', Weight: '175' });
  expect(screen.getByText('Unusual result. Check height and weight.')).toBeOnTheScreen();
});

it('announces the result', async () => {
  fillFields({ Height: '160', Weight: '64' });
  expect(await readAnnouncements()).toContain('BMI: 25.0 kg/m², Overweight');
});
