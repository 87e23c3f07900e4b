import { createQtcForm, evaluateQtc } from '@test/calculators';

import { convertBoxes, createQtcFormUpdate, EMPTY_BOX_FORM } from './box-converter';
import { formatRateField } from './qtc-fields';
import { parseQtcInput } from './qtc-form';

describe('parseQtcInput', () => {
  it.each([
    [{ qt: '701' }, 'qt', 'QT must be 200–700 ms.'],
    [{ qt: '0.44' }, 'qt', 'QT must be 200–700 ms. For 0.44 s, enter 440.'],
    [{ heartRate: '251' }, 'rate', 'Heart rate must be 20–250 bpm.'],
    [{ rr: '0.8' }, 'rate', 'RR must be 240–3000 ms. For 0.8 s, enter 800.'],
    [{ qrs: '301' }, 'qrs', 'QRS must be 40–300 ms.'],
    [{ qt: '250', qrs: '250' }, 'qrs', 'QRS must be less than QT (250 ms).'],
  ])('rejects %j in field %s with %j', (values, fieldName, message) => {
    expect(parseQtcInput(createQtcForm(values)).errors[fieldName].message).toBe(message);
  });

  it('states the range in the displayed unit after a unit switch', () => {
    const form = { ...createQtcForm({ rr: '3001' }), displayRateUnit: 'bpm' };
    expect(parseQtcInput(form).errors.rate.message).toBe(
      'Heart rate must be 20–250 bpm. You entered 3001 ms.',
    );
  });

  it('gives no input until sex is chosen', () => {
    expect(evaluateQtc({ qt: 400, heartRate: 75, sex: null })).toBeNull();
  });

  it('keeps the four rows when only an optional field is invalid', () => {
    expect(evaluateQtc({ qt: 400, heartRate: 75, qrs: 'x' }).rows).toHaveLength(4);
  });
});

it('does not convert a rate of 0 to Infinity', () => {
  expect(formatRateField({ text: '0', unit: 'bpm' }, 'ms')).toBe('0');
});

describe('small-box converter', () => {
  it.each([
    [25, '11,5', '11.5 × 40 = 460 ms'],
    [50, '21', '21 × 20 = 420 ms'],
  ])('at %i mm/s converts %s boxes as %s', (paperSpeed, QT, expected) => {
    expect(convertBoxes({ ...EMPTY_BOX_FORM, paperSpeed, QT }, 'QT').value.arithmetic).toBe(expected);
  });

  it('states the range in boxes', () => {
    expect(convertBoxes({ ...EMPTY_BOX_FORM, QT: '400' }, 'QT').error.message).toBe(
      'QT must be 5–17.5 small boxes at 25 mm/s.',
    );
  });

  it('fills only the counted intervals', () => {
    expect(createQtcFormUpdate({ ...EMPTY_BOX_FORM, QT: '10' })).toEqual({ qtText: '400' });
  });

  it('fills nothing while one count is invalid', () => {
    expect(createQtcFormUpdate({ ...EMPTY_BOX_FORM, QT: '10', RR: '999' })).toBeNull();
  });
});
