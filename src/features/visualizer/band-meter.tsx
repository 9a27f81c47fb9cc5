import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useRuntime } from '@/runtime/runtime-context';

import type { Band } from './analysis/audio-snapshot';

const METER_WIDTH = SPACE.sm;
/** Leaves room above a full level at the default sensitivity. */
const FULL_SCALE_LEVEL = 1.25;
/** A little longer than a microphone buffer, so that the bar never rests between two. */
const LEVEL_TIMING = { duration: 120, easing: Easing.linear };

/** An upright bar of one band's level, after its sensitivity. */
export function BandMeter({ band, isRunning }: { band: Band; isRunning: boolean }): ReactElement {
  const { audioAnalysis } = useRuntime();
  const colors = useColors();
  const fraction = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: fraction.get() }] }));

  useEffect(() => {
    if (!isRunning) return;
    const unsubscribe = audioAnalysis.subscribe(({ levels }) =>
      fraction.set(withTiming(Math.min(1, levels[band] / FULL_SCALE_LEVEL), LEVEL_TIMING)),
    );
    return () => {
      unsubscribe();
      fraction.set(0);
    };
  }, [audioAnalysis, band, fraction, isRunning]);

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.inset }]}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.accent }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: METER_WIDTH,
    marginBottom: SPACE.ms,
    overflow: 'hidden',
    borderRadius: RADIUS.pill,
  },
  fill: { flex: 1, transformOrigin: 'bottom' },
});
