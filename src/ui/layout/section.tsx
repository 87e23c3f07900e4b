import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Label } from '../app-text';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="mt-1.5 gap-2">
      <Label role="heading">{title}</Label>
      {children}
    </View>
  );
}
