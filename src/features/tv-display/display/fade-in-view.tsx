import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { TV_FADE_MS } from './tv-theme';

/** Fades in when it mounts. Change its `key` to fade in new content. */
export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: TV_FADE_MS })), [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
