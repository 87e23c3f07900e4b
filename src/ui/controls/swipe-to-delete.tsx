import { type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../app-text';
import { Icon } from '../icon';

/** Keeps the shadow of the row from being clipped. */
const CONTAINER_STYLE: ViewStyle = { overflow: 'visible' };

interface SwipeToDeleteProps extends PropsWithChildren {
  /** Identifies the item, so that a row which the list recycles for another item is closed. */
  itemKey: string;
  onDelete: () => void;
}

export function SwipeToDelete({ itemKey, onDelete, children }: SwipeToDeleteProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [revealedKey, setRevealedKey] = useState<string | null>(null);
  const isRecycled = revealedKey !== null && revealedKey !== itemKey;
  useEffect(() => {
    if (isRecycled) swipeableRef.current?.close();
  }, [isRecycled]);

  function requestDeletion(): void {
    swipeableRef.current?.close();
    setRevealedKey(null);
    onDelete();
  }

  // The button exists only while revealed, so that screen readers do not find one behind every row.
  function renderAction(): ReactElement {
    return (
      <View className="w-24 pl-2">
        {revealedKey === itemKey && (
          <Pressable
            role="button"
            className="flex-1 items-center justify-center rounded-card bg-destructiveFill active:opacity-80"
            onPress={requestDeletion}
          >
            <Icon name="delete" color="white" />
            <AppText variant="smallStrong" color="white">
              Delete
            </AppText>
          </Pressable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={CONTAINER_STYLE}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableOpenStartDrag={() => setRevealedKey(itemKey)}
      onSwipeableClose={() => setRevealedKey(null)}
    >
      {children}
    </Swipeable>
  );
}
