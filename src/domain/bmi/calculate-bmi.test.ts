import { evaluateBmi } from '@test/calculators';

import { formatBmiExport } from './bmi-export';

describe('BMI', () => {
  it.each([
    [160, 64, '25.0', 'Overweight'],
    [175, 76.5, '25.0', 'Overweight'],
    [175, 76.4, '24.9', 'Normal'],
  ])('%d cm and %d kg is %s, %s', (height, weight, text, name) => {
    expect(evaluateBmi({ height, weight }).bmi).toMatchObject({ text, category: { name } });
  });

  it('shows each imperial conversion', () => {
    expect(evaluateBmi({ units: 'imperial', height: 5, inches: 9, weight: 154 }).bmi.arithmeticLines).toEqual(
      [
        '154 lb × 0.45359237 ≈ 69.85 kg',
        '(5 × 12 + 9) in × 0.0254 = 1.7526 m',
        '69.85 kg / (1.7526 m)² ≈ 22.7',
      ],
    );
  });

  it.each([
    [9.9, 1],
    [10, 0],
    [80, 0],
    [80.1, 1],
  ])('gives a BMI of %d %i warnings', (weight, noticeCount) => {
    expect(evaluateBmi({ height: 100, weight }).bmi.notices).toHaveLength(noticeCount);
  });
});

describe('weight change', () => {
  it.each([
    ['metric', 80, 85.6, '+7.0%', true],
    ['imperial', 160, 171.2, '+7.0%', true],
    ['metric', 70, 74.87, '+7.0%', true],
    ['metric', 70, 74.8, '+6.9%', false],
    ['metric', 80, 70, '−12.5%', false],
    ['metric', 300, 299.9, '0.0%', false],
  ])('%s %d to %d is %s, flagged: %s', (units, baseline, weight, percentText, isSignificantGain) => {
    expect(evaluateBmi({ units, baseline, weight }).weightChange).toMatchObject({
      percentText,
      isSignificantGain,
    });
  });

  it.each([
    ['metric', '+5.6 kg'],
    ['imperial', '+5.6 lb'],
  ])('gives the %s difference as %s', (units, expected) => {
    expect(evaluateBmi({ units, baseline: 80, weight: 85.6 }).weightChange.differenceText).toBe(expected);
  });

  it.each([
    [72, 77.1],
    [80, 85.6],
  ])('rounds the threshold for baseline %d up to %d', (baseline, expected) => {
    expect(evaluateBmi({ baseline, weight: 75 }).weightChange.threshold.weight.value).toBe(expected);
  });
});

it.each([
  'Height 175 cm',
  'BMI: 28.0 kg/m², Overweight',
  '85.6 kg / (1.75 m)² = 28.0',
  '+7.0% (+5.6 kg), ≥7% clinically significant',
  '7% above this baseline is 85.6 kg.',
  'Bak M, Fransen A',
])('exports %j', (expected) => {
  expect(formatBmiExport(evaluateBmi({ height: 175, weight: 85.6, baseline: 80 }), 0)).toContain(expected);
});
