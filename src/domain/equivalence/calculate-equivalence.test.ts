import { evaluateRegimen } from '@test/calculators';

import { formatEquivalenceExport } from './equivalence-export';
import { createDoseRow, parseDoseRow } from './equivalence-form';

const HALOPERIDOL_DEPOT = ['haloperidol decanoate', 100, 28];

describe('one drug', () => {
  it.each([
    ['consensus', HALOPERIDOL_DEPOT, '400'],
    ['ddd', HALOPERIDOL_DEPOT, '1.08'],
    ['consensus', ['paliperidone palmitate (monthly)', 150], '600'],
    ['ddd', ['paliperidone palmitate (monthly)', 150], '2.14'],
    ['ddd', ['penfluridol', 42], '1.00'],
    ['consensus', ['amisulpride', 400], '342.9'],
    ['consensus', ['quetiapine', 0.01], '<0.1'],
    ['ddd', ['quetiapine', 1], '<0.01'],
  ])('by %s, %j is %s', (methodId, dose, expected) => {
    expect(evaluateRegimen(methodId, dose).total.text).toBe(expected);
  });

  it('shows the daily dose of a depot as its first arithmetic line', () => {
    expect(evaluateRegimen('consensus', HALOPERIDOL_DEPOT).rows[0].equivalent.arithmeticLines).toEqual([
      '100 ÷ 28 days ≈ 3.571 mg/day',
      '3.571 ÷ 0.8929 × 100 ≈ 400',
    ]);
  });

  it('gives no number for a depot without an interval', () => {
    expect(evaluateRegimen('consensus', ['haloperidol decanoate', 100]).total).toBeNull();
  });

  it.each([
    ['haloperidol decanoate', null],
    ['risperidone microspheres', 14],
  ])('preselects for %s the interval %s', (genericName, expected) => {
    expect(createDoseRow(1, genericName).interval).toBe(expected);
  });

  it.each(['0', '5000.1'])('rejects the dose %s', (doseText) => {
    expect(parseDoseRow({ ...createDoseRow(1, 'quetiapine'), doseText }).errors.dose.message).toBe(
      'Dose must be above 0 and at most 5000 mg.',
    );
  });

  it.each(['6', '181'])('rejects the interval %s', (otherIntervalText) => {
    const row = { ...createDoseRow(1, 'fluspirilene'), interval: 'other', otherIntervalText };
    expect(parseDoseRow(row).errors.interval.message).toBe('Interval must be 7–180 days.');
  });
});

describe('sum', () => {
  it('adds the unrounded rows', () => {
    expect(
      evaluateRegimen('consensus', ['amisulpride', 400], ['amisulpride', 400]).total.arithmeticLines,
    ).toEqual(['342.9 + 342.9 ≈ 685.7']);
  });

  it.each([
    [['melperone', 100], 'Melperone (no data)'],
    [['olanzapine', ''], 'Olanzapine (unfinished dose)'],
  ])('is partial when it leaves out %j', (dose, exclusion) => {
    expect(evaluateRegimen('consensus', ['quetiapine', 300], dose)).toMatchObject({
      heading: 'Partial total: 1 of 2 drugs',
      exclusionNote: `Not included: ${exclusion}.`,
      total: { text: '240' },
    });
  });

  it('has no number when no row is usable', () => {
    expect(evaluateRegimen('consensus', ['melperone', 100]).total).toBeNull();
  });
});

it.each([
  ['consensus', [['olanzapine', 100]], true],
  ['consensus', [['olanzapine', 50]], false],
  ['ddd', [['haloperidol', 30]], true],
  ['consensus', [['benperidol', 10]], true],
  [
    'consensus',
    [
      ['olanzapine', 30],
      ['risperidone', 8],
    ],
    true,
  ],
])('by %s, %j is unusually high: %s', (methodId, doses, expected) => {
  expect(evaluateRegimen(methodId, ...doses).isUnusuallyHigh).toBe(expected);
});

describe('other method', () => {
  it.each([
    ['consensus', '1.20'],
    ['ddd', '600'],
  ])('compares risperidone 6 mg by %s with %s and 360 mg', (methodId, otherText) => {
    expect(evaluateRegimen(methodId, ['risperidone', 6]).comparison).toMatchObject({
      otherMethod: { total: { text: otherText } },
      dddAsChlorpromazine: { text: '360' },
    });
  });

  it('is withheld when the selected method has no data for one drug', () => {
    expect(evaluateRegimen('consensus', ['risperidone', 6], ['melperone', 100]).comparison).toBeNull();
  });

  it('is partial when it has no data for one drug', () => {
    const { otherMethod } = evaluateRegimen('consensus', ['risperidone', 6], ['droperidol', 5]).comparison;
    expect(otherMethod.heading).toBe('Partial total: 1 of 2 drugs');
  });
});

describe('export', () => {
  it.each([
    '100 mg every 28 days',
    'Partial total: 1 of 2 drugs: 400',
    'Not included: Melperone (no data).',
    'Gardner DM',
  ])('contains %j', (expected) => {
    expect(
      formatEquivalenceExport(evaluateRegimen('consensus', HALOPERIDOL_DEPOT, ['melperone', 100]), 0),
    ).toContain(expected);
  });

  it('labels the other method', () => {
    expect(formatEquivalenceExport(evaluateRegimen('consensus', ['risperidone', 6]), 0)).toMatch(
      /Other method: WHO DDD[^]*1\.2 × 300 = 360/,
    );
  });
});
