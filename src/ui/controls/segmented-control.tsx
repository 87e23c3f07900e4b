import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../app-text';

import { RadioGroup, type RadioGroupProps } from './radio-group';

function renderSegment(title: string, isChecked: boolean): ReactElement {
  return (
    <View className={`grow justify-center rounded-tile py-1 ${isChecked ? 'bg-brand' : 'bg-cardInset'}`}>
      <AppText variant="detailStrong" color={isChecked ? 'onBrand' : 'textSecondary'} className="text-center">
        {title}
      </AppText>
    </View>
  );
}

export function SegmentedControl<Value>(props: RadioGroupProps<Value>): ReactElement {
  return (
    <View>
      {/* The track lies behind the segments, so that its border is part of their touch targets. */}
      <View className="absolute inset-0 rounded-field border border-border bg-cardInset" />
      <RadioGroup
        {...props}
        groupClasses="flex-row"
        optionClasses="min-h-target flex-1 p-1"
        renderOption={renderSegment}
      />
    </View>
  );
}
