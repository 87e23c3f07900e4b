import * as fc from 'fast-check';

import { DRUGS } from '@/content/drugs';

import { createQtcForm } from '../calculators';

import { PROOF_SEED } from './comparison';

export const PROPERTY_OPTIONS = { seed: PROOF_SEED, numRuns: 5000 };

/** Valid text with 0, 1, 2 or 4 decimals. Three decimals can be ambiguous. */
export function generateDecimalText(minimum, maximum) {
  return fc.constantFrom(0, 1, 2, 4).chain((decimalCount) => {
    const scale = 10 ** decimalCount;
    return fc
      .integer({ min: Math.ceil(minimum * scale), max: Math.floor(maximum * scale) })
      .map((value) => (value / scale).toFixed(decimalCount));
  });
}

export const qtcFormArbitrary = fc
  .record({
    qt: generateDecimalText(200, 700),
    heartRate: generateDecimalText(20, 250),
    rr: fc.option(generateDecimalText(240, 3000), { freq: 2 }),
    sex: fc.constantFrom('male', 'female'),
    qrs: generateDecimalText(40, 199),
    earlierQt: generateDecimalText(200, 700),
    earlierHeartRate: generateDecimalText(20, 250),
  })
  .map(createQtcForm);

const weightFieldArbitrary = fc.oneof(
  fc.record({ unit: fc.constant('kg'), text: generateDecimalText(2, 400) }),
  fc.record({ unit: fc.constant('lb'), text: generateDecimalText(4.5, 881.8) }),
);

/** Each field has its own unit, as after edits between unit switches. */
export const bmiFormArbitrary = fc.record({
  displayUnits: fc.constantFrom('metric', 'imperial'),
  height: fc.oneof(
    fc.record({
      units: fc.constant('metric'),
      text: generateDecimalText(50, 250),
      inchesText: fc.constant(''),
    }),
    fc.record({
      units: fc.constant('imperial'),
      text: fc.integer({ min: 2, max: 7 }).map(String),
      inchesText: generateDecimalText(0, 11.9),
    }),
  ),
  weight: weightFieldArbitrary,
  baseline: weightFieldArbitrary,
});

export const methodArbitrary = fc.constantFrom('consensus', 'ddd');

export const regimenArbitrary = fc.array(
  fc.tuple(
    fc.constantFrom(...DRUGS.map((drug) => drug.genericName)),
    generateDecimalText(0.0001, 5000),
    generateDecimalText(7, 180),
  ),
  { minLength: 1, maxLength: 4 },
);

export const phq9ScoresArbitrary = fc.array(fc.integer({ min: 0, max: 3 }), { minLength: 9, maxLength: 9 });
