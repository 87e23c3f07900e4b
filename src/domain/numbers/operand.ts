import { formatTrimmed } from './number-format';

/** A number as printed in an arithmetic line. */
export interface Operand {
  text: string;
  isExact: boolean;
}

const MAX_EXACT_DECIMAL_COUNT = 4;
const SIGNIFICANT_DIGIT_COUNT = 4;
const RELATIVE_TOLERANCE = 1e-14;

/** True when text equals value apart from floating-point error. */
export function isExactText(text: string, value: number): boolean {
  return Math.abs(Number(text) - value) <= value * RELATIVE_TOLERANCE;
}

/** A value that the user typed is always printed in full. */
export function createInputOperand(value: number): Operand {
  return { text: String(value), isExact: true };
}

/** Prints a positive calculated value in full when it is short, otherwise to four significant digits. */
export function createDerivedOperand(value: number): Operand {
  const shortText = formatTrimmed(value, MAX_EXACT_DECIMAL_COUNT);
  if (isExactText(shortText, value)) return { text: shortText, isExact: true };

  const integerDigitCount = Math.floor(Math.log10(value)) + 1;
  const text = formatTrimmed(value, Math.max(0, SIGNIFICANT_DIGIT_COUNT - integerDigitCount));
  return { text, isExact: isExactText(text, value) };
}

/** "=" guarantees that retyping the line on a calculator gives the printed result. */
export function getEqualitySign(...operands: Operand[]): '=' | '≈' {
  return operands.every((operand) => operand.isExact) ? '=' : '≈';
}
