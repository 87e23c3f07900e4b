import type { PropsWithChildren, ReactElement } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const FADE_IN_KEYFRAMES = { from: { opacity: 0 }, to: { opacity: 1 } };

export function FadeIn({ durationMs, children }: PropsWithChildren<{ durationMs: number }>): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animation = { animationName: FADE_IN_KEYFRAMES, animationDuration: durationMs };
  return <Animated.View style={isMotionReduced ? undefined : animation}>{children}</Animated.View>;
}
