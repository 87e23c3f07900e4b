import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './card';

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card that puts a divider between its children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card hasPaddedRows>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, childIndex) => (
          <Fragment key={child.key}>
            {childIndex > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}
