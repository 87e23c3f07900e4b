import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

export interface RadioOption<Value> {
  value: Value;
  title: string;
}

export interface RadioGroupProps<Value> {
  accessibleName: string;
  options: RadioOption<Value>[];
  /** A value that matches no option leaves every option unchecked. */
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

interface RadioGroupAppearance {
  groupClasses: string;
  optionClasses: string;
  renderOption: (title: string, isChecked: boolean) => ReactElement;
}

/** The selection and accessibility behaviour of SegmentedControl and OptionChips. */
export function RadioGroup<Value>({
  accessibleName,
  options,
  selectedValue,
  onSelect,
  groupClasses,
  optionClasses,
  renderOption,
}: RadioGroupProps<Value> & RadioGroupAppearance): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibleName} className={groupClasses}>
      {options.map(({ value, title }, optionIndex) => (
        <Pressable
          key={optionIndex}
          role="radio"
          aria-checked={value === selectedValue}
          className={`active:opacity-70 ${optionClasses}`}
          onPress={() => onSelect(value)}
        >
          {renderOption(title, value === selectedValue)}
        </Pressable>
      ))}
    </View>
  );
}
