import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRINGS } from '@/constants/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE_CHANGE = 0.03;
const PRESSED_OPACITY_CHANGE = 0.25;
const HOVERED_OPACITY_CHANGE = 0.12;
const DISABLED_OPACITY = 0.4;
const ROLES_WITH_SPACE_KEY = ['switch', 'radio', 'tab'];

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Marks the row of a list that is playing or in use. */
  isCurrent?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** react-native-web presses only buttons with Space. */
function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** A button that scales and dims while pressed. Every tappable element builds on it. */
export function Touchable({
  role = 'button',
  isCurrent,
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactElement {
  const pressDepth = useSharedValue(0);
  const hoverDepth = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: disabled
      ? DISABLED_OPACITY
      : 1 - PRESSED_OPACITY_CHANGE * pressDepth.get() - HOVERED_OPACITY_CHANGE * hoverDepth.get(),
    transform: [{ scale: 1 - PRESSED_SCALE_CHANGE * pressDepth.get() }],
  }));
  const platformProps =
    Platform.OS === 'web'
      ? {
          'aria-current': isCurrent,
          onKeyDown: ROLES_WITH_SPACE_KEY.includes(role) ? clickOnSpace : undefined,
        }
      : { 'aria-selected': isCurrent };
  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => pressDepth.set(withSpring(1, SPRINGS.press))}
      onPressOut={() => pressDepth.set(withSpring(0, SPRINGS.press))}
      onHoverIn={() => hoverDepth.set(withSpring(1, SPRINGS.press))}
      onHoverOut={() => hoverDepth.set(withSpring(0, SPRINGS.press))}
      style={[styles.touchable, style, pressedStyle]}
      {...(platformProps as PressableProps)}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  // Draws the keyboard's focus ring inside the control, where a card or a list cannot clip it.
  touchable: { outlineOffset: -2 },
});
