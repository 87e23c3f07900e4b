import { evaluateQtc } from '@test/calculators';

import { formatQtcExport } from './qtc-export';
import { classifyQtc } from './qtc-row';
import { sampleRateCurves } from './rate-curves';

const findRow = (values, formulaId) => evaluateQtc(values).rows.find((row) => row.formula.id === formulaId);
const listNoticeTitles = (values) => evaluateQtc(values).notices.map((notice) => notice.title);

describe('values and statuses', () => {
  it.each([
    [{ qt: 550, rr: 1210 }, 'bazett', '500.0', 'highRisk'],
    [{ qt: 350, rr: 343 }, 'fridericia', '500.0', 'highRisk'],
    [{ qt: 315, rr: 490 }, 'bazett', '450.0', 'normal'],
    [{ qt: 400, rr: 775 }, 'framingham', '434.7', 'normal'],
    [{ qt: 200, heartRate: 20 }, 'framingham', '−108.0', 'implausible'],
  ])('%j by %s is %s, %s', (values, formulaId, qtcText, status) => {
    expect(findRow(values, formulaId)).toMatchObject({ qtcText, status });
  });

  it.each([
    [199.9, 'male', 'implausible'],
    [200, 'male', 'normal'],
    [450, 'male', 'normal'],
    [450.1, 'male', 'prolonged'],
    [460, 'female', 'normal'],
    [460.1, 'female', 'prolonged'],
    [499.9, 'female', 'prolonged'],
    [500, 'female', 'highRisk'],
  ])('classifies %d ms for %s as %s', (qtcMs, sex, expected) => {
    expect(classifyQtc(qtcMs, sex)).toBe(expected);
  });
});

describe('arithmetic', () => {
  it.each([
    [{ qt: 412, heartRate: 75 }, 'bazett', '412 / √0.800 = 460.6 ms'],
    [{ qt: 440, heartRate: 90 }, 'bazett', '440 / √(60/90) = 538.9 ms'],
    [{ qt: 219, rr: 454.5 }, 'fridericia', '219 / ³√(454.5/1000) = 284.8 ms'],
    [{ qt: 400, rr: 775 }, 'hodges', '400 + 1.75 × (60/0.775 − 60) = 430.5 ms'],
  ])('prints %j by %s as %s', (values, formulaId, expected) => {
    expect(findRow(values, formulaId).arithmetic).toBe(expected);
  });
});

describe('notices', () => {
  it('names the formula that disagrees', () => {
    expect(evaluateQtc({ qt: 440, heartRate: 80, sex: 'female' }).notices[0].detail).toBe(
      'Bazett reads High risk; the others, Prolonged.',
    );
  });

  it('does not count an implausible value as a different classification', () => {
    expect(listNoticeTitles({ qt: 500, heartRate: 20 })).not.toContain(
      'Formula choice changes classification',
    );
  });

  it.each([
    [400, true],
    [401, false],
  ])('for QT 400 and RR %i, warns about the RR: %s', (rr, expected) => {
    expect(listNoticeTitles({ qt: 400, rr }).includes('QT is not shorter than RR. Check both values.')).toBe(
      expected,
    );
  });

  it.each([
    [49, true],
    [50, false],
    [100, false],
    [101, true],
  ])('at %i bpm, reports low reliability: %s', (heartRate, expected) => {
    expect(listNoticeTitles({ qt: 400, heartRate }).includes('Rate correction is least reliable here')).toBe(
      expected,
    );
  });

  it.each([
    [{ qt: 360, heartRate: 60 }, true],
    [{ qt: 361, heartRate: 60 }, false],
    [{ qt: 240, heartRate: 200 }, false],
  ])('for %j, reports a short QTc: %s', (values, expected) => {
    expect(listNoticeTitles(values).includes('A QTc of 360 ms or less is short')).toBe(expected);
  });
});

describe('wide QRS', () => {
  it.each([
    [{ qt: 480, heartRate: 80, qrs: 160 }, 'Bogossian', '435.0'],
    [{ qt: 480, heartRate: 80, qrs: 160 }, 'Rautaharju', '477.2'],
    [{ qt: 480, heartRate: 80, qrs: 160, sex: 'female' }, 'Rautaharju', '465.2'],
    [{ qt: 379, heartRate: 77, qrs: 155 }, 'Rautaharju', '376.3'],
  ])('estimates %j by %s as %s', (values, name, qtcText) => {
    expect(evaluateQtc(values).wideQrsEstimates).toContainEqual(expect.objectContaining({ name, qtcText }));
  });

  it.each([
    [119, false],
    [120, true],
  ])('for QRS %i, gives estimates: %s', (qrs, expected) => {
    expect(evaluateQtc({ qt: 480, heartRate: 80, qrs }).wideQrsEstimates !== null).toBe(expected);
  });

  it('leaves the four rows unchanged', () => {
    expect(evaluateQtc({ qt: 480, heartRate: 80, qrs: 160 }).rows).toEqual(
      evaluateQtc({ qt: 480, heartRate: 80 }).rows,
    );
  });
});

describe('earlier ECG', () => {
  it('subtracts the displayed values, not the unrounded ones', () => {
    // Unrounded, the Hodges change is 475 - 426.25 = 48.75, which would display as 48.8.
    const { changes } = evaluateQtc({
      qt: 440,
      heartRate: 80,
      earlierQt: 400,
      earlierHeartRate: 75,
    }).comparison;
    expect(changes[3].arithmetic).toBe('475.0 − 426.3 = +48.7 ms');
  });

  it.each([
    [512.3, true],
    [512.2, false],
    [392.3, false],
  ])('from 452.3 to %d ms, marks the change: %s', (qt, expected) => {
    const { changes } = evaluateQtc({ qt, heartRate: 60, earlierQt: 452.3, earlierHeartRate: 60 }).comparison;
    expect(changes[0].isFlagged).toBe(expected);
  });

  it('warns when the earlier values are implausible', () => {
    const { notices } = evaluateQtc({
      qt: 400,
      heartRate: 60,
      earlierQt: 200,
      earlierHeartRate: 20,
    }).comparison;
    expect(notices[0].title).toContain('Unusual earlier ECG');
  });
});

it.each([20, 39.5, 80, 121, 250])('includes %d bpm in the axis of the rate plot', (value) => {
  const { rangeBpm } = sampleRateCurves({ qtMs: 400, rate: { value, unit: 'bpm' } });
  expect(rangeBpm.minimum).toBeLessThanOrEqual(value);
  expect(rangeBpm.maximum).toBeGreaterThanOrEqual(value);
});

it.each([
  'QT 480 ms, heart rate 80 bpm, male',
  'Results (not adjusted for QRS)',
  'Bazett: 554.3 ms, High risk',
  '480 / √0.750 = 554.3 ms',
  'Bogossian: 435.0 ms',
  'Bazett change: +107.1 ms, Rise ≥60 ms',
  'The adjustments are estimates and often disagree',
  'Bogossian H, Linz D',
  'Educational reference',
])('exports %j', (expected) => {
  const result = evaluateQtc({ qt: 480, heartRate: 80, qrs: 160, earlierQt: 400, earlierHeartRate: 75 });
  expect(formatQtcExport(result, 0)).toContain(expected);
});
