import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Artwork } from '@/components/ui/artwork';

import { FadeInView } from './fade-in-view';
import { useTvMetrics } from './tv-metrics';

const TILE_UNITS = 36;
const GAP_UNITS = 2.4;
const DRIFT_TIMING = { duration: 70_000, easing: Easing.inOut(Easing.sin) };
const DIMMING_COLORS = ['rgba(0, 0, 0, 0.4)', 'rgba(0, 0, 0, 0.5)', 'rgba(0, 0, 0, 0.92)'] as const;
/** Each row starts this many covers later, which keeps equal covers apart in a short history. */
const ROW_OFFSET = 17;

/** Tilted rows of played covers that drift in opposite directions. */
export function CoverMosaic({ artUrls }: { artUrls: string[] }): ReactElement {
  const { width, height, unit } = useTvMetrics();
  const gap = GAP_UNITS * unit;
  const pitch = TILE_UNITS * unit + gap;
  // The extra tiles cover the corners that the tilt and the drift would leave empty.
  const columnCount = Math.ceil(width / pitch) + 2;
  const rowCount = Math.ceil(height / pitch) + 1;
  const drift = useSharedValue(-0.5);
  useEffect(() => {
    drift.set(withRepeat(withTiming(0.5, DRIFT_TIMING), -1, true));
    return () => cancelAnimation(drift);
  }, [drift]);
  const evenRowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pitch * drift.get() }],
  }));
  const oddRowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pitch * (0.4 - drift.get()) }],
  }));

  return (
    <FadeInView testID="cover-mosaic" style={StyleSheet.absoluteFill}>
      <View style={[styles.wall, { gap }]}>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <Animated.View
            key={rowIndex}
            style={[styles.row, { gap }, rowIndex % 2 === 0 ? evenRowStyle : oddRowStyle]}
          >
            {Array.from({ length: columnCount }, (_, columnIndex) => (
              <Artwork
                key={columnIndex}
                artUrl={artUrls[(rowIndex * ROW_OFFSET + columnIndex) % artUrls.length]}
                size={TILE_UNITS * unit}
                radius={1.2 * unit}
              />
            ))}
          </Animated.View>
        ))}
      </View>
      <LinearGradient
        colors={DIMMING_COLORS}
        locations={[0, 0.45, 0.85]}
        style={StyleSheet.absoluteFill}
      />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  wall: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    transform: [{ rotate: '-8deg' }],
  },
  row: { flexDirection: 'row' },
});
