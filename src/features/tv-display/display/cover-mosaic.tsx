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
import { TV_COLORS } from './tv-theme';

const TILE_UNITS = 31;
const GAP_UNITS = 2;
const DRIFT_DURATION_MS = 70_000;
/** Each row starts this many covers later, which keeps equal covers apart in a short history. */
const ROW_OFFSET = 7;

/** Rows of played covers that drift in opposite directions. */
export function CoverMosaic({ artUrls }: { artUrls: string[] }): ReactElement {
  const { width, height, unit } = useTvMetrics();
  const pitch = (TILE_UNITS + GAP_UNITS) * unit;
  const columnCount = Math.ceil(width / pitch) + 1;
  const rowCount = Math.ceil(height / pitch);
  const drift = useSharedValue(0.25);
  useEffect(() => {
    drift.set(
      withRepeat(
        withTiming(1, { duration: DRIFT_DURATION_MS, easing: Easing.inOut(Easing.sin) }),
        -1,
        true,
      ),
    );
    return () => cancelAnimation(drift);
  }, [drift]);
  const evenRowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pitch * drift.get() }],
  }));
  const oddRowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: pitch * (drift.get() - 1) }],
  }));

  return (
    <FadeInView testID="cover-mosaic" style={[styles.mosaic, { gap: GAP_UNITS * unit }]}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Animated.View
          key={rowIndex}
          style={[
            styles.row,
            { gap: GAP_UNITS * unit },
            rowIndex % 2 === 0 ? evenRowStyle : oddRowStyle,
          ]}
        >
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Artwork
              key={columnIndex}
              artUrl={artUrls[(rowIndex * ROW_OFFSET + columnIndex) % artUrls.length]}
              size={TILE_UNITS * unit}
              radius={unit}
            />
          ))}
        </Animated.View>
      ))}
      <View style={styles.dimmer} />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  mosaic: { position: 'absolute', inset: 0, justifyContent: 'center' },
  row: { flexDirection: 'row' },
  dimmer: { position: 'absolute', inset: 0, backgroundColor: TV_COLORS.pill },
});
