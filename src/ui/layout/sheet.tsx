import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '../app-text';
import { IconButton } from '../controls/icon-button';
import { DURATIONS_MS, SPACING } from '../theme/tokens';

const CLOSE_DRAG_DISTANCE = 100;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

/** The frame of a transparent modal route. Dragging its header down closes it. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.gap)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0, { duration: DURATIONS_MS.row }));
    });

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      className="flex-1 bg-scrim"
      onAccessibilityEscape={onClose}
    >
      <Animated.View style={[{ flex: 1, marginTop: insets.top + SPACING.gap }, dragStyle]}>
        <View className="flex-1 rounded-t-sheet bg-card" style={{ paddingBottom: insets.bottom }}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-border" />
              <View className="flex-row items-center pl-margin pr-1.5">
                <AppText role="heading" variant="heading" className="flex-1">
                  {title}
                </AppText>
                <IconButton icon="close" accessibleName="Close" onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {children}
        </View>
      </Animated.View>
    </View>
  );
}
