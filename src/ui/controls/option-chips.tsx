import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../app-text';

import type { RadioGroupProps } from './radio-group';

export function OptionChips<Value>({
  accessibleName,
  options,
  selectedValue,
  onSelect,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibleName} className="flex-row flex-wrap gap-x-1.5">
      {options.map(({ value, title }, optionIndex) => {
        const isChecked = value === selectedValue;
        const stateClasses = isChecked ? 'border-brand bg-brandTint' : 'border-border bg-card';
        return (
          <Pressable
            key={optionIndex}
            role="radio"
            aria-checked={isChecked}
            className="min-w-target max-w-full py-1 active:opacity-70"
            onPress={() => onSelect(value)}
          >
            <View className={`min-h-9 justify-center rounded-card border px-3 py-1 ${stateClasses}`}>
              <AppText
                variant="captionStrong"
                color={isChecked ? 'brand' : 'textSecondary'}
                className="text-center"
              >
                {title}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
