import { type ReactElement, useState } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS, PRESSED_SCALE } from '../theme/tokens';

/** Dims while pressed, and also shrinks unless Reduce Motion is on. */
export function ScalingPressable({ className = '', ...pressableProps }: PressableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const scale = isPressed && !isMotionReduced ? PRESSED_SCALE : 1;
  return (
    <Animated.View
      style={{
        transform: [{ scale }],
        transitionProperty: 'transform',
        transitionDuration: DURATIONS_MS.press,
      }}
    >
      <Pressable
        className={`active:opacity-80 ${className}`}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        {...pressableProps}
      />
    </Animated.View>
  );
}
