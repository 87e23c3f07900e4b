import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../app-text';

import { RadioGroup, type RadioGroupProps } from './radio-group';

function renderChip(title: string, isChecked: boolean): ReactElement {
  const stateClasses = isChecked ? 'border-brand bg-brandTint' : 'border-border bg-card';
  return (
    <View className={`min-h-9 justify-center rounded-card border px-3 py-1 ${stateClasses}`}>
      <AppText variant="captionStrong" color={isChecked ? 'brand' : 'textSecondary'} className="text-center">
        {title}
      </AppText>
    </View>
  );
}

export function OptionChips<Value>(props: RadioGroupProps<Value>): ReactElement {
  return (
    <RadioGroup
      {...props}
      groupClasses="flex-row flex-wrap gap-x-1.5"
      optionClasses="min-w-target max-w-full py-1"
      renderOption={renderChip}
    />
  );
}
