import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { FIXED_COLORS, SHADOWS } from '@/constants/colors';
import { RADIUS, SPACE } from '@/constants/layout';
import { SPRINGS } from '@/constants/motion';
import { useColors } from '@/hooks/use-colors';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

/** The picture of a switch. Its parent is the control, so that a whole row can be the target. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRINGS.press) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.border }]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * SPACE.xxs,
    padding: SPACE.xxs,
    borderRadius: RADIUS.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.white,
    boxShadow: SHADOWS.control,
  },
});
