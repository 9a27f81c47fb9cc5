import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useRuntime } from '@/runtime/runtime-context';

import { useTvMetrics } from './tv-metrics';
import { TV_COLORS } from './tv-theme';
import { useTvAccent } from './use-tv-accent';

/** The TV's column is longer than the remote's, so each scroll event is eased. */
const FOLLOW_TIMING = { duration: 160, easing: Easing.out(Easing.quad) };
const THUMB_HEIGHT_UNITS = 12;

/** A column that follows the remote's scroll fraction, with no React render for a scroll event. */
export function RemoteScrollView({ children }: { children: ReactNode }): ReactElement {
  const { remoteStore } = useRuntime().linerNotes;
  const { height, unit, marginY } = useTvMetrics();
  const accent = useTvAccent();
  const [contentHeight, setContentHeight] = useState(0);
  const fraction = useSharedValue(remoteStore.getState().scrollFraction);

  useEffect(() => {
    fraction.set(remoteStore.getState().scrollFraction);
    return remoteStore.subscribe(({ scrollFraction }) =>
      fraction.set(withTiming(scrollFraction, FOLLOW_TIMING)),
    );
  }, [remoteStore, fraction]);

  const scrollRange = Math.max(contentHeight - height, 0);
  const thumbRange = height - 2 * marginY - THUMB_HEIGHT_UNITS * unit;
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -scrollRange * fraction.get() }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: thumbRange * fraction.get() }],
  }));
  const barShape = { width: 0.7 * unit, borderRadius: unit };

  return (
    <View style={[styles.frame, { gap: 3 * unit }]}>
      <View style={styles.viewport}>
        <Animated.View
          testID="tv-liner-notes"
          onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
          style={[styles.content, { paddingVertical: marginY }, contentStyle]}
        >
          {children}
        </Animated.View>
      </View>
      <View
        style={[
          styles.scrollBar,
          barShape,
          { marginVertical: marginY, opacity: scrollRange > 0 ? 1 : 0 },
        ]}
      >
        <Animated.View
          style={[
            barShape,
            { height: THUMB_HEIGHT_UNITS * unit, backgroundColor: accent },
            thumbStyle,
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  viewport: { flex: 1 },
  content: { position: 'absolute', left: 0, right: 0 },
  scrollBar: { backgroundColor: TV_COLORS.fill },
});
