import * as fc from 'fast-check';

import { parseBmiInput } from '@/domain/bmi/bmi-form';
import { calculateBmiResult } from '@/domain/bmi/calculate-bmi';
import { convertHeightField } from '@/domain/bmi/height-field';
import { formatWeightField } from '@/domain/bmi/weight';
import { searchDrugs } from '@/domain/equivalence/drug-search';
import { convertBoxes, EMPTY_BOX_FORM } from '@/domain/qtc/box-converter';
import { calculateQtc } from '@/domain/qtc/calculate-qtc';
import { formatRateField } from '@/domain/qtc/qtc-fields';
import { parseQtcInput } from '@/domain/qtc/qtc-form';

import { createBmiForm, createQtcForm, evaluateBmi, evaluateQtc, evaluateRegimen } from '../calculators';

import { bmiFormArbitrary, PROPERTY_OPTIONS, qtcFormArbitrary } from './arbitraries';

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'00123456789.., -e'), maxLength: 6 }),
  fc.stringMatching(/^ ?\d{0,4}([.,]\d{0,8})? ?$/),
  fc.double({ noNaN: true, noDefaultInfinity: true }).map(String),
  fc.nat(400).map((digitCount) => '9'.repeat(digitCount)),
);

/** The input grammar, restated without the parser. Returns NaN for text that must not be accepted. */
function readNumber(rawText) {
  const text = rawText.trim().replace(',', '.');
  const isWellFormed = /^(\d+\.?\d{0,6}|\.\d{1,6})$/.test(text) && !/^[1-9]\d{0,2}\.\d{3}$/.test(text);
  return isWellFormed ? Number(text) : NaN;
}

function expectFiniteOutput(output) {
  expect(
    JSON.stringify(output, (_key, value) => (typeof value === 'number' ? String(value) : value)),
  ).not.toMatch(/NaN|Infinity/);
}

const ECG = { qt: 400, heartRate: 60 };

/** Field name, the range in which it must give its output, and that output. */
const FIELDS = [
  ['QT', 200, 700, (qt) => evaluateQtc({ ...ECG, qt })],
  ['heart rate', 20, 250, (heartRate) => evaluateQtc({ ...ECG, heartRate })],
  ['RR', 240, 3000, (rr) => evaluateQtc({ ...ECG, rr })],
  ['QRS', 120, 300, (qrs) => evaluateQtc({ ...ECG, qrs }).wideQrsEstimates],
  [
    'earlier QT',
    200,
    700,
    (earlierQt) => evaluateQtc({ ...ECG, earlierQt, earlierHeartRate: 60 }).comparison,
  ],
  [
    'earlier rate',
    20,
    250,
    (earlierHeartRate) => evaluateQtc({ ...ECG, earlierQt: 400, earlierHeartRate }).comparison,
  ],
  ['QT boxes', 5, 17.5, (QT) => convertBoxes({ ...EMPTY_BOX_FORM, QT }, 'QT').value],
  ['height', 50, 250, (height) => evaluateBmi({ height, weight: 70 })],
  [
    'inches',
    0,
    11.999999,
    (inches) => evaluateBmi({ units: 'imperial', height: 5, inches: inches.trim() || '.', weight: 150 }),
  ],
  ['kilograms', 2, 400, (weight) => evaluateBmi({ height: 170, weight })],
  [
    'pounds',
    2 / 0.45359237,
    400 / 0.45359237,
    (weight) => evaluateBmi({ units: 'imperial', height: 6, weight }),
  ],
  ['baseline', 2, 400, (baseline) => evaluateBmi({ weight: 70, baseline })],
  ['dose', 0.000001, 5000, (dose) => evaluateRegimen('consensus', ['haloperidol decanoate', dose, 28]).total],
  [
    'interval',
    7,
    180,
    (intervalDays) => evaluateRegimen('ddd', ['haloperidol decanoate', 100, intervalDays]).total,
  ],
];

function checkAnyText(assertion) {
  fc.assert(fc.property(textArbitrary, assertion), PROPERTY_OPTIONS);
}

describe('any text', () => {
  it.each(FIELDS)(
    'in the %s field gives a finite result exactly when it is valid',
    (_name, minimum, maximum, evaluate) => {
      checkAnyText((text) => {
        const output = evaluate(text);
        expect(output !== null).toBe(readNumber(text) >= minimum && readNumber(text) <= maximum);
        expectFiniteOutput(output);
      });
    },
  );

  it('in the feet field gives a result exactly when it is a whole number in range', () => {
    checkAnyText((height) => {
      expect(evaluateBmi({ units: 'imperial', height, weight: 150 }) !== null).toBe(
        [2, 3, 4, 5, 6, 7, 8].includes(readNumber(height)),
      );
    });
  });

  it('is displayed without NaN or Infinity after a unit switch', () => {
    checkAnyText((text) => {
      expectFiniteOutput([
        formatRateField({ text, unit: 'bpm' }, 'ms'),
        formatWeightField({ text, unit: 'kg' }, 'lb'),
        convertHeightField({ units: 'metric', text, inchesText: '' }, 'imperial'),
        convertHeightField({ units: 'imperial', text, inchesText: text }, 'metric'),
        parseQtcInput({ ...createQtcForm({ qt: text, heartRate: text }), displayRateUnit: 'ms' }).errors,
        parseBmiInput({ ...createBmiForm({ height: text, weight: text }), displayUnits: 'imperial' }).errors,
      ]);
    });
  });

  it('in the drug search throws no exception', () => {
    checkAnyText((text) => {
      expect(() => searchDrugs(text, 'all')).not.toThrow();
    });
  });
});

describe('a unit switch', () => {
  it('never changes a QTc result', () => {
    const calculateIn = (form, displayRateUnit) =>
      calculateQtc(parseQtcInput({ ...form, displayRateUnit }).input);
    fc.assert(
      fc.property(qtcFormArbitrary, (form) => {
        expect(calculateIn(form, 'ms')).toEqual(calculateIn(form, 'bpm'));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never changes a BMI or a percent change', () => {
    function calculateIn(form, displayUnits) {
      const { bmi, weightChange } = calculateBmiResult(parseBmiInput({ ...form, displayUnits }).input);
      return [bmi, weightChange.percentText, weightChange.isSignificantGain];
    }
    fc.assert(
      fc.property(bmiFormArbitrary, (form) => {
        expect(calculateIn(form, 'metric')).toEqual(calculateIn(form, 'imperial'));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
