import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ALBUM_TRANSITION_MS } from '@/constants/motion';
import { useColors } from '@/hooks/use-colors';

/** Fills its parent with a gradient from the album's tint, which fades in when the album changes. */
export function TintedBackground(): ReactElement {
  const { backgroundTint, background } = useColors();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: background }]}>
      <Animated.View
        key={backgroundTint}
        entering={FadeIn.duration(ALBUM_TRANSITION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <LinearGradient
          colors={[backgroundTint, background]}
          locations={[0, 0.85]}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}
