import { isInRange, type Range } from './range';

export interface FieldError {
  message: string;
  /** True when more digits can still make the text valid, so the message waits for a pause in typing. */
  isDeferred: boolean;
}

/** Both members are null while the field is incomplete. They are never both set. */
export interface ParsedField<Value> {
  value: Value | null;
  error: FieldError | null;
}

// String(value) switches to exponent notation below 0.000001.
export const MAX_INPUT_DECIMAL_COUNT = 6;
export const SMALLEST_POSITIVE_INPUT = 0.000001;

const INCOMPLETE_PATTERN = /^[.,]?$/;
const DECIMAL_PATTERN = /^\d*([.,]\d*)?$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

export function createInvalidField(message: string, isDeferred = false): ParsedField<never> {
  return { value: null, error: { message, isDeferred } };
}

/** Returns undefined when text has no decimal separator. */
function countDecimals(text: string): number | undefined {
  return text.trim().split(/[.,]/)[1]?.length;
}

/** Returns text that parseDecimalInput reads back as value. "1.125" is ambiguous, so it becomes "1.1250". */
export function formatUnambiguousInput(value: number): string {
  return AMBIGUOUS_PATTERN.test(String(value)) ? `${value}0` : String(value);
}

function describeAmbiguity(text: string, decimalValue: number): string {
  return `${text} can be read two ways. Enter ${text.replace(/[.,]/, '')} or ${formatUnambiguousInput(decimalValue)}.`;
}

/** Parses a non-negative decimal with a point or a comma. It never strips, clamps or guesses. */
export function parseDecimalInput(rawText: string): ParsedField<number> {
  const text = rawText.trim();
  if (INCOMPLETE_PATTERN.test(text)) return { value: null, error: null };

  const value = Number(text.replace(',', '.'));
  if (!DECIMAL_PATTERN.test(text)) {
    return createInvalidField('Enter digits only, with at most one decimal point or comma.');
  }
  if (AMBIGUOUS_PATTERN.test(text)) return createInvalidField(describeAmbiguity(text, value));
  if (value > Number.MAX_SAFE_INTEGER) {
    return createInvalidField('This number is too long. Enter fewer digits.');
  }
  if ((countDecimals(text) ?? 0) > MAX_INPUT_DECIMAL_COUNT) {
    return createInvalidField(`Enter at most ${MAX_INPUT_DECIMAL_COUNT} decimal places.`);
  }
  return { value, error: null };
}

export function parseBoundedInput(
  text: string,
  range: Range,
  describeRangeError: (value: number) => string,
): ParsedField<number> {
  const field = parseDecimalInput(text);
  if (field.value === null || isInRange(field.value, range)) return field;

  // Appending digits takes "4" to any value above it, but keeps "0.4" below 0.5.
  const decimalCount = countDecimals(text);
  const reachableLimit = decimalCount === undefined ? Infinity : field.value + 10 ** -decimalCount;
  const isDeferred = field.value < range.minimum && reachableLimit > range.minimum;
  return createInvalidField(describeRangeError(field.value), isDeferred);
}
