import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ALBUM_TRANSITION_MS } from '@/constants/motion';
import { useColors } from '@/hooks/use-colors';

import { BackgroundFade } from './background-fade';

/** Fills its parent with a gradient from the album's tint, which blends into the next album's. */
export function TintedBackground({ endFraction = 0.85 }: { endFraction?: number }): ReactElement {
  const { backgroundTint } = useColors();
  const tintStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(backgroundTint, { duration: ALBUM_TRANSITION_MS }),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, tintStyle]}>
      <BackgroundFade endFraction={endFraction} />
    </Animated.View>
  );
}
