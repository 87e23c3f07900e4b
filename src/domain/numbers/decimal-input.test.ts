import { parseBoundedInput, parseDecimalInput } from './decimal-input';

describe('parseDecimalInput', () => {
  it.each([
    ['74.9', 74.9],
    ['74,9', 74.9],
    [' 74.9 ', 74.9],
    ['\u00a074.9', 74.9],
    ['.5', 0.5],
    ['0,125', 0.125],
    ['75.', 75],
    ['075', 75],
    ['1.1250', 1.125],
  ])('parses %j as %d', (text, value) => {
    expect(parseDecimalInput(text)).toEqual({ value, error: null });
  });

  it.each([
    ['1,000', '1000 or 1.'],
    ['1.200', '1200 or 1.2.'],
    ['1.125', '1125 or 1.1250.'],
  ])('offers both readings of %j', (text, readings) => {
    expect(parseDecimalInput(text)).toMatchObject({
      value: null,
      error: { message: expect.stringContaining(readings) },
    });
  });

  it.each(['4e2', '0x10', '400ms', '1.2.3', '-400', 'Infinity', '4 00'])(
    'rejects %j with the accepted format',
    (text) => {
      expect(parseDecimalInput(text)).toMatchObject({
        value: null,
        error: { message: expect.stringContaining('digits only') },
      });
    },
  );

  it.each(['', '  ', '.', ','])('treats %j as incomplete', (text) => {
    expect(parseDecimalInput(text)).toEqual({ value: null, error: null });
  });

  it('rejects more than six decimals', () => {
    expect(parseDecimalInput('0.0000001').error.message).toBe('Enter at most 6 decimal places.');
  });

  it('rejects digits that would parse as Infinity', () => {
    expect(parseDecimalInput('9'.repeat(400)).error.message).toContain('too long');
  });
});

describe('parseBoundedInput', () => {
  const parseQt = (text) => parseBoundedInput(text, { minimum: 200, maximum: 700 }, () => 'out of range');

  it.each([200, 700])('accepts the limit %d', (limit) => {
    expect(parseQt(String(limit)).value).toBe(limit);
  });

  it.each([
    ['4', true],
    ['0.44', false],
    ['199.9', false],
    ['701', false],
  ])('rejects %j with isDeferred %s', (text, isDeferred) => {
    expect(parseQt(text)).toEqual({ value: null, error: { message: 'out of range', isDeferred } });
  });
});
