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
