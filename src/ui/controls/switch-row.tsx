import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ListRow, type ListRowProps } from '../layout/list-row';
import { DURATIONS_MS } from '../theme/tokens';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends ListRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target, because a platform switch alone is less than 44 high. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const transitionDuration = useReducedMotion() ? 0 : DURATIONS_MS.press;
  const translateX = isOn ? THUMB_TRAVEL : 0;
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      className="active:opacity-70"
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps}>
        <View className={`w-[52px] items-start rounded-full p-0.5 ${isOn ? 'bg-brand' : 'bg-textSecondary'}`}>
          <Animated.View
            style={{ transform: [{ translateX }], transitionProperty: 'transform', transitionDuration }}
          >
            <View className="size-7 rounded-full bg-onBrand" />
          </Animated.View>
        </View>
      </ListRow>
    </Pressable>
  );
}
