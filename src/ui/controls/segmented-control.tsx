import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '../app-text';

import type { RadioGroupProps } from './radio-group';

export function SegmentedControl<Value>({
  accessibleName,
  options,
  selectedValue,
  onSelect,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={accessibleName} className="flex-row">
      {/* The track is a sibling of the segments, so that its border is part of their touch targets. */}
      <View className="absolute inset-0 rounded-field border border-border bg-cardInset" />
      {options.map(({ value, title }) => {
        const isChecked = value === selectedValue;
        return (
          <Pressable
            key={title}
            role="radio"
            aria-checked={isChecked}
            className="min-h-target flex-1 p-1 active:opacity-70"
            onPress={() => onSelect(value)}
          >
            <View
              className={`grow justify-center rounded-tile py-1 ${isChecked ? 'bg-brand' : 'bg-cardInset'}`}
            >
              <AppText
                variant="detailStrong"
                color={isChecked ? 'onBrand' : 'textSecondary'}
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
