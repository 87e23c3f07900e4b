import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Caption, Label } from '../app-text';

import { InputBox } from './input-box';

const UNIT_NAMES = {
  ms: 'milliseconds',
  bpm: 'beats per minute',
  boxes: 'small boxes',
  mg: 'milligrams',
  'mg/day': 'milligrams per day',
  days: 'days',
  cm: 'centimetres',
  ft: 'feet',
  in: 'inches',
  kg: 'kilograms',
  lb: 'pounds',
};

export interface NumericFieldProps {
  label: string;
  unit: keyof typeof UNIT_NAMES;
  /** The valid range, visible before typing. */
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
  errorMessage?: string;
  onBlur?: () => void;
}

export function NumericField({
  label,
  unit,
  text,
  errorMessage,
  ...inputProps
}: NumericFieldProps): ReactElement {
  return (
    <View className="flex-1 gap-1.5">
      <Label aria-hidden>{label}</Label>
      <InputBox
        aria-label={`${label}, ${UNIT_NAMES[unit]}`}
        accessibilityHint={errorMessage}
        inputMode="decimal"
        value={text}
        isFigure={text !== ''}
        isInvalid={errorMessage !== undefined}
        trailing={<Caption aria-hidden>{unit}</Caption>}
        {...inputProps}
      />
    </View>
  );
}
