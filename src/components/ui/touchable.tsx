import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRINGS } from '@/constants/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE_CHANGE = 0.03;
const PRESSED_OPACITY_CHANGE = 0.25;
const DISABLED_OPACITY = 0.4;

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that scales and dims while pressed. Every tappable element builds on it. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const pressDepth = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - PRESSED_OPACITY_CHANGE * pressDepth.get(),
    transform: [{ scale: 1 - PRESSED_SCALE_CHANGE * pressDepth.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressDepth.set(withSpring(1, SPRINGS.press))}
      onPressOut={() => pressDepth.set(withSpring(0, SPRINGS.press))}
      style={[style, pressedStyle]}
      {...pressableProps}
    />
  );
}
