import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from '../layout/use-layout';

import { FieldErrorText } from './field-error-text';
import { NumericField, type NumericFieldProps } from './numeric-field';

const TYPING_PAUSE_MS = 1000;

export interface NumericFieldConfig extends Omit<NumericFieldProps, 'errorMessage' | 'onBlur'> {
  /** A deferred error stays hidden until the field loses focus or typing pauses. */
  error: { message: string; isDeferred: boolean } | null;
}

interface NumericFieldGroupProps {
  fields: NumericFieldConfig[];
}

function NumericFieldRow({ fields }: NumericFieldGroupProps): ReactElement {
  // A new object for each keystroke restarts the timer.
  const [recentEdit, setRecentEdit] = useState<{ fieldIndex: number } | null>(null);
  useEffect(() => {
    if (!recentEdit) return;
    const timer = setTimeout(() => setRecentEdit(null), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [recentEdit]);

  const errorMessages = fields.map(({ error }, fieldIndex) =>
    error?.isDeferred && recentEdit?.fieldIndex === fieldIndex ? undefined : error?.message,
  );

  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-2.5">
        {fields.map(({ label, unit, placeholder, text, onChangeText }, fieldIndex) => (
          <NumericField
            key={fieldIndex}
            label={label}
            unit={unit}
            placeholder={placeholder}
            text={text}
            errorMessage={errorMessages[fieldIndex]}
            onBlur={() => setRecentEdit(null)}
            onChangeText={(nextText) => {
              setRecentEdit({ fieldIndex });
              onChangeText(nextText);
            }}
          />
        ))}
      </View>
      {errorMessages.map(
        (message, fieldIndex) =>
          message !== undefined && <FieldErrorText key={fieldIndex} message={message} />,
      )}
    </View>
  );
}

/** Fields side by side with their errors below at full width. In a compact layout each field has its own row. */
export function NumericFieldGroup({ fields }: NumericFieldGroupProps): ReactElement {
  const rows = useIsCompactLayout() ? fields.map((field) => [field]) : [fields];
  return (
    <View className="gap-2.5">
      {rows.map((rowFields, rowIndex) => (
        <NumericFieldRow key={rowIndex} fields={rowFields} />
      ))}
    </View>
  );
}
