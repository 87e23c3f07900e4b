import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText, Caption } from '../app-text';
import { useThemeColors } from '../theme/theme-root';
import { DURATIONS_MS } from '../theme/tokens';
import type { Tone } from '../theme/tones';

const SIZE = 104;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: 47, strokeWidth: 9, fill: 'none' };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ScoreRingProps {
  value: number;
  maximum: number;
  tone: Tone;
}

export function ScoreRing({ value, maximum, tone }: ScoreRingProps): ReactElement {
  const colors = useThemeColors();
  const size = SIZE * Math.max(1, useWindowDimensions().fontScale);
  const filledFraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - filledFraction.get()) }));
  useEffect(() => {
    // withTiming jumps to the final value when Reduce Motion is on.
    filledFraction.set(withTiming(value / maximum, { duration: DURATIONS_MS.ring }));
  }, [filledFraction, value, maximum]);

  return (
    <View accessible className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute">
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...RING} stroke={colors.border} />
          <AnimatedCircle
            {...RING}
            stroke={colors[`${tone}Stroke`]}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap="round"
            transform={`rotate(-90 ${RING.cx} ${RING.cy})`}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText variant="mainFigure">{value}</AppText>
      <Caption>of {maximum}</Caption>
    </View>
  );
}
