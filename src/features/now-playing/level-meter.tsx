import { GATE_LEVEL_DB } from '@gatefold/fingerprint';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useRuntime } from '@/runtime/runtime-context';

const MIN_LEVEL_DB = -70;
const MAX_LEVEL_DB = -10;
const METER_WIDTH = 56;
const SMOOTHING_MS = 120;

function getMeterFraction(levelDb: number): number {
  return Math.min(Math.max((levelDb - MIN_LEVEL_DB) / (MAX_LEVEL_DB - MIN_LEVEL_DB), 0), 1);
}

/** The input level, with a mark at the level that music must exceed. */
export function LevelMeter(): ReactElement {
  const colors = useColors();
  const { levelStore } = useRuntime().listening;
  const fraction = useSharedValue(0);
  useEffect(
    () =>
      levelStore.subscribe(({ levelDb }) => {
        fraction.set(withTiming(getMeterFraction(levelDb), { duration: SMOOTHING_MS }));
      }),
    [levelStore, fraction],
  );
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (fraction.get() - 1) * METER_WIDTH }],
  }));
  const markOffset = getMeterFraction(GATE_LEVEL_DB) * METER_WIDTH;
  return (
    <View aria-hidden style={styles.meter}>
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <Animated.View style={[styles.fill, { backgroundColor: colors.accent }, fillStyle]} />
      </View>
      <View style={[styles.mark, { left: markOffset, backgroundColor: colors.secondaryText }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { width: METER_WIDTH, height: SPACE.ms, justifyContent: 'center' },
  track: { height: SPACE.xs, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { flex: 1 },
  mark: { position: 'absolute', width: SPACE.xxs, height: '100%', borderRadius: RADIUS.pill },
});
