import { readFileSync } from 'node:fs';
import path from 'node:path';

import { calculateUnroundedBmi } from '@/domain/bmi/calculate-bmi';
import { parseQtcInput } from '@/domain/qtc/qtc-form';
import { scoreScale } from '@/domain/scales/score-scale';

import { createQtcForm, evaluateBmi, evaluateQtc, evaluateRegimen } from '../calculators';

const DATASET_DIRECTORY = process.env.DATASET_DIRECTORY;
if (!DATASET_DIRECTORY) throw new Error('DATASET_DIRECTORY must name the directory of the public test data.');

/** The datasets contain no quoted cells. */
function readRows(fileName) {
  const lines = readFileSync(path.resolve(DATASET_DIRECTORY, fileName), 'utf8').trim().split(/\r?\n/);
  const [columns, ...rows] = lines.map((line) => line.split(','));
  return rows.map((cells) => Object.fromEntries(columns.map((column, index) => [column, cells[index]])));
}

function expectWithin(actual, expectedText, tolerance) {
  expect(Math.abs(actual - Number(expectedText))).toBeLessThanOrEqual(tolerance);
}

describe.each([
  ['PHQ9', 'phq9_responses.csv'],
  ['GAD7', 'gad7_responses.csv'],
])('%s questionnaires', (scaleId, fileName) => {
  it.each(readRows(fileName))('row %# has the published total', ({ expected_total, ...items }) => {
    expect(scoreScale(scaleId, Object.values(items).map(Number)).total).toBe(Number(expected_total));
  });
});

describe('hospital ECGs', () => {
  const rows = readRows('ecg_heart_rate_bazett.csv').map((row) => ({
    qt: Number(row.qt_ms),
    heartRate: Number(row.heart_rate_bpm),
    sex: row.is_female === '1' ? 'female' : 'male',
    expectedBazettMs: row.expected_bazett_ms,
  }));
  const isInInputRange = ({ qt, heartRate }) => qt >= 200 && qt <= 700 && heartRate >= 20 && heartRate <= 250;

  it.each(rows.filter(isInInputRange))('QT $qt at $heartRate bpm matches the printed Bazett QTc', (row) => {
    expectWithin(evaluateQtc(row).rows[0].qtcMs, row.expectedBazettMs, 2);
  });

  it.each(rows.filter((row) => !isInInputRange(row)))(
    'QT $qt at $heartRate bpm is a validation error',
    (row) => {
      const { input, errors } = parseQtcInput(createQtcForm(row));
      expect(input).toBeNull();
      expect((errors.qt ?? errors.rate).message).toContain('must be');
    },
  );
});

it.each(readRows('qtc_reference_values.csv'))('QTc row %# matches $source by $formula', (row) => {
  const { input, rows } = evaluateQtc({
    qt: row.qt_ms,
    heartRate: row.heart_rate_bpm,
    rr: row.rr_ms || null,
  });
  const { formula } = rows.find((qtcRow) => qtcRow.formula.id === row.formula);
  expectWithin(formula.calculateQtcMs(input.reading), row.expected_qtc_ms, Number(row.tolerance_ms));
});

it.each(readRows('bmi_measurements.csv'))('$height_cm cm and $weight_kg kg match the NHANES BMI', (row) => {
  const { height, weight } = evaluateBmi({ height: row.height_cm, weight: row.weight_kg }).input;
  expectWithin(calculateUnroundedBmi(height, weight), row.expected_bmi, 0.005);
});

describe('chlorpromazineR', () => {
  const rows = readRows('equivalence_reference_values.csv');
  const evaluateRow = (row) =>
    evaluateRegimen(row.method, [row.generic_name, row.dose_mg, row.interval_days]).rows[0];

  it.each(rows.filter((row) => row.expected_value))('$generic_name $dose_mg mg matches by $method', (row) => {
    expectWithin(evaluateRow(row).equivalent.unroundedValue, row.expected_value, 0.00001);
  });

  it.each(rows.filter((row) => !row.expected_value))('$generic_name has no data by $method', (row) => {
    expect(evaluateRow(row)).toMatchObject({ equivalent: null, referenceNote: null });
  });
});
