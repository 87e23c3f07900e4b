import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../controls/icon-button';
import { Icon } from '../icon';

import { InputBox } from './input-box';

interface SearchFieldProps {
  accessibleName: string;
  placeholder: string;
  text: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  accessibleName,
  text,
  onChangeText,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const clearButton = (
    <View className="-mr-3">
      <IconButton
        icon="close"
        color="textSecondary"
        accessibleName="Erase text"
        onPress={() => onChangeText('')}
      />
    </View>
  );
  return (
    <InputBox
      aria-label={accessibleName}
      enterKeyHint="search"
      value={text}
      onChangeText={onChangeText}
      leading={<Icon name="search" color="textSecondary" />}
      trailing={text !== '' && clearButton}
      {...inputProps}
    />
  );
}
