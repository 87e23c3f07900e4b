import { createBmiForm } from '@test/calculators';

import { parseBmiInput } from './bmi-form';
import { convertHeightField } from './height-field';

it.each([
  [{ height: '1.75' }, 'height', 'Height must be 50–250 cm. For 1.75 m, enter 175.'],
  [{ weight: '401' }, 'weight', 'Weight must be 2–400 kg.'],
  [{ baseline: '401' }, 'baseline', 'Baseline must be 2–400 kg.'],
  [{ units: 'imperial', weight: '881.9' }, 'weight', 'Weight must be 4.5–881.8 lb.'],
  [{ units: 'imperial', height: '9' }, 'height', 'Height must be 1 ft 7.7 in to 8 ft 2.4 in.'],
  [{ units: 'imperial', height: '5', inches: '12' }, 'inches', 'Inches must be at least 0 and below 12.'],
  [
    { units: 'imperial', height: '5.9' },
    'height',
    'Feet must be a whole number. Enter the inches in their own field.',
  ],
])('rejects %j in field %s with %j', (values, fieldName, message) => {
  expect(parseBmiInput(createBmiForm(values)).errors[fieldName].message).toBe(message);
});

it('counts empty inches as 0', () => {
  expect(parseBmiInput(createBmiForm({ units: 'imperial', height: '6' })).input.height).toMatchObject({
    feet: 6,
    inches: 0,
  });
});

it('displays 182.8 cm as 6 ft 0 in', () => {
  expect(convertHeightField(createBmiForm({ height: '182.8' }).height, 'imperial')).toMatchObject({
    text: '6',
    inchesText: '0',
  });
});

it.each([2, 400])('keeps %d kg valid when displayed in pounds', (weight) => {
  expect(parseBmiInput({ ...createBmiForm({ weight }), displayUnits: 'imperial' }).input.weight).toEqual({
    value: weight,
    unit: 'kg',
  });
});
