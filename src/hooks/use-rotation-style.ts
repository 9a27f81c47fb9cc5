import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';

/** Rotates while `isRotating`, and holds the angle when it stops. */
export function useRotationStyle(isRotating: boolean, periodMs: number): AnimatedStyle<ViewStyle> {
  const angle = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!isRotating || isMotionReduced) return;
    const turn = withTiming(angle.get() + 360, { duration: periodMs, easing: Easing.linear });
    angle.set(withRepeat(turn, -1));
    return () => cancelAnimation(angle);
  }, [angle, isRotating, isMotionReduced, periodMs]);
  return useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));
}
