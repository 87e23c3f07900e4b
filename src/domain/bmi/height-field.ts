import {
  createInvalidField,
  type FieldError,
  parseBoundedInput,
  parseDecimalInput,
  type ParsedField,
} from '../numbers/decimal-input';
import { formatTrimmed } from '../numbers/number-format';
import { divideRange, formatRange, isInRange, type Range, roundRangeInward } from '../numbers/range';
import type { UnitSystem } from '../settings';

import { CM_PER_INCH, formatHeight, getHeightCm, type Height, INCHES_PER_FOOT, splitInches } from './height';

/** The text as typed, with the unit system that was on screen at the time. */
export interface HeightField {
  units: UnitSystem;
  /** Centimetres when units is metric, feet when it is imperial. */
  text: string;
  /** Empty when units is metric. */
  inchesText: string;
}

export interface ParsedHeightField extends ParsedField<Height> {
  inchesError: FieldError | null;
}

export const HEIGHT_RANGE_CM: Range = { minimum: 50, maximum: 250 };

function describeHeightRange(units: UnitSystem): string {
  if (units === 'metric') return `Height must be ${formatRange(HEIGHT_RANGE_CM)} cm.`;
  const { minimum, maximum } = roundRangeInward(divideRange(HEIGHT_RANGE_CM, CM_PER_INCH));
  return `Height must be ${formatHeight(splitInches(minimum))} to ${formatHeight(splitInches(maximum))}.`;
}

function describeRangeError(height: Height, displayUnits: UnitSystem): string {
  const message = describeHeightRange(displayUnits);
  if (height.units !== displayUnits) return `${message} You entered ${formatHeight(height)}.`;
  if (height.units === 'metric' && isInRange(height.centimetres * 100, HEIGHT_RANGE_CM)) {
    return `${message} For ${height.centimetres} m, enter ${formatTrimmed(height.centimetres * 100, 1)}.`;
  }
  return message;
}

function parseFeet(text: string): ParsedField<number> {
  const field = parseDecimalInput(text);
  // "5.9" is commonly typed for 5 ft 9 in, but equals 5 ft 10.8 in.
  if (field.value === null || Number.isInteger(field.value)) return field;
  return createInvalidField('Feet must be a whole number. Enter the inches in their own field.');
}

function parseInches(text: string): ParsedField<number> {
  if (text.trim() === '') return { value: 0, error: null };
  const field = parseDecimalInput(text);
  if (field.value === null || field.value < INCHES_PER_FOOT) return field;
  return createInvalidField(`Inches must be at least 0 and below ${INCHES_PER_FOOT}.`);
}

function parseMetricHeight(field: HeightField, displayUnits: UnitSystem): ParsedHeightField {
  const { value, error } = parseBoundedInput(field.text, HEIGHT_RANGE_CM, (centimetres) =>
    describeRangeError({ units: 'metric', centimetres }, displayUnits),
  );
  return { value: value === null ? null : { units: 'metric', centimetres: value }, error, inchesError: null };
}

function parseImperialHeight(field: HeightField, displayUnits: UnitSystem): ParsedHeightField {
  const feet = parseFeet(field.text);
  const inches = parseInches(field.inchesText);
  if (displayUnits === 'metric' && (feet.error || inches.error)) {
    return {
      ...createInvalidField('The height in feet and inches was not valid. Enter it again.'),
      inchesError: null,
    };
  }
  if (feet.value === null || inches.value === null) {
    return { value: null, error: feet.error, inchesError: inches.error };
  }

  const height: Height = { units: 'imperial', feet: feet.value, inches: inches.value };
  const heightCm = getHeightCm(height);
  if (isInRange(heightCm, HEIGHT_RANGE_CM)) return { value: height, error: null, inchesError: null };

  const isDeferred = heightCm < HEIGHT_RANGE_CM.minimum;
  return { ...createInvalidField(describeRangeError(height, displayUnits), isDeferred), inchesError: null };
}

export function parseHeightField(field: HeightField, displayUnits: UnitSystem): ParsedHeightField {
  return field.units === 'metric'
    ? parseMetricHeight(field, displayUnits)
    : parseImperialHeight(field, displayUnits);
}

/** Returns the field as it is displayed in displayUnits. Text that cannot be converted is kept as typed. */
export function convertHeightField(field: HeightField, displayUnits: UnitSystem): HeightField {
  if (field.units === displayUnits) return field;
  const unconvertedField: HeightField = { units: displayUnits, text: field.text, inchesText: '' };

  if (field.units === 'metric') {
    const centimetres = parseDecimalInput(field.text).value;
    if (centimetres === null) return unconvertedField;
    const { feet, inches } = splitInches(centimetres / CM_PER_INCH);
    return { units: 'imperial', text: String(feet), inchesText: String(inches) };
  }

  const feet = parseFeet(field.text).value;
  const inches = parseInches(field.inchesText).value;
  if (feet === null || inches === null) return unconvertedField;
  return {
    units: 'metric',
    text: formatTrimmed(getHeightCm({ units: 'imperial', feet, inches }), 1),
    inchesText: '',
  };
}
