import { formatFixed, formatSigned, formatTrimmed } from './number-format';
import { createDerivedOperand } from './operand';

it.each([
  [434.65, '434.7'],
  [-0.25, '−0.3'],
  [499.99999999999994, '500.0'],
  [-0.04, '0.0'],
])('formatFixed prints %d as %s', (value, expected) => {
  expect(formatFixed(value, 1)).toBe(expected);
});

it.each([
  [6.9, '+6.9'],
  [-6.9, '−6.9'],
  [0.04, '0.0'],
])('formatSigned prints %d as %s', (value, expected) => {
  expect(formatSigned(value, 1)).toBe(expected);
});

it.each([
  [600, 1, '600'],
  [600, 0, '600'],
  [342.857, 1, '342.9'],
])('formatTrimmed prints %d with at most %i decimals as %s', (value, decimalCount, expected) => {
  expect(formatTrimmed(value, decimalCount)).toBe(expected);
});

it.each([
  [100 / 28, '3.571', false],
  [150 / 28 / 6, '0.8929', false],
  [1012.5, '1012.5', true],
  [0.000001 / 7, '0.0000001429', false],
])('createDerivedOperand prints %d as %s with isExact %s', (value, text, isExact) => {
  expect(createDerivedOperand(value)).toEqual({ text, isExact });
});
