import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { DURATIONS_MS } from '../theme/tokens';

const ACTION_WIDTH = 88;
const OPEN_OFFSET = -(ACTION_WIDTH + 8);
const ACTIVATION_DISTANCE = 12;
const TIMING = { duration: DURATIONS_MS.row };

interface SwipeToDeleteProps extends PropsWithChildren {
  onDelete: () => void;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const offset = useSharedValue(0);
  const startOffset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      startOffset.set(offset.get());
      scheduleOnRN(setIsRevealed, true);
    })
    .onUpdate(({ translationX }) => offset.set(clamp(startOffset.get() + translationX, OPEN_OFFSET, 0)))
    .onEnd(() => {
      const isOpen = offset.get() < OPEN_OFFSET / 2;
      offset.set(withTiming(isOpen ? OPEN_OFFSET : 0, TIMING));
      scheduleOnRN(setIsRevealed, isOpen);
    });

  function requestDeletion(): void {
    offset.set(withTiming(0, TIMING));
    setIsRevealed(false);
    onDelete();
  }

  return (
    <View>
      {/* The button exists only while revealed, so that screen readers do not find one behind every row. */}
      {isRevealed && (
        <View className="absolute inset-y-0 right-0" style={{ width: ACTION_WIDTH }}>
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
        </View>
      )}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={offsetStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}
