import type { ReactElement } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESS_SPRING } from '../theme';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);
const DISABLED_OPACITY = 0.4;

export interface PressableProps extends Omit<NativePressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style?: StyleProp<ViewStyle>;
  /** Pass 1 for full-width rows, which only dim. */
  pressedScale?: number;
}

/** A button that springs when pressed. Reanimated skips the spring under Reduce Motion. */
export function Pressable({ style, pressedScale = 0.96, disabled, ...props }: PressableProps): ReactElement {
  const pressAmount = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - pressAmount.get() * 0.35,
    transform: [{ scale: 1 - pressAmount.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressAmount.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressAmount.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
      {...props}
    />
  );
}
