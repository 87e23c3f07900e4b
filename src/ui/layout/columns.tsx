import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useIsCompactLayout } from './use-layout';

/** Children in columns of equal width. In a compact layout they stack. */
export function Columns({ children }: PropsWithChildren): ReactElement {
  const isCompact = useIsCompactLayout();
  if (isCompact) return <View className="gap-2.5">{children}</View>;
  return (
    <View className="flex-row gap-2.5">
      {Children.map(children, (child) => (
        <View className="flex-1">{child}</View>
      ))}
    </View>
  );
}
