import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { FIXED_COLORS } from '@/constants/colors';
import { useEscapeKey } from '@/hooks/use-escape-key';
import { useGoBack } from '@/hooks/use-go-back';

import { Backdrop } from './backdrop';
import { FullScreenControls } from './full-screen-controls';

const CONTROLS_TIMEOUT_MS = 4000;

export function FullScreenVisualizerScreen(): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useEscapeKey(useGoBack());
  const isFocused = useIsFocused();
  // Null while the controls are faded out. Every interaction changes it, which restarts the timeout.
  const [interactionCount, setInteractionCount] = useState<number | null>(0);
  const areControlsShown = interactionCount !== null;
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(areControlsShown ? 1 : 0) }));

  function showControls(): void {
    setInteractionCount((count) => (count ?? 0) + 1);
  }

  useEffect(() => {
    if (interactionCount === null) return;
    const timer = setTimeout(() => setInteractionCount(null), CONTROLS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [interactionCount]);

  return (
    <View style={styles.screen} onFocus={showControls}>
      <StatusBar hidden={isFocused} style="light" />
      <Backdrop isPaused={!isFocused} />
      {/* Faded controls stay mounted, so that a keyboard or screen reader can still reach them. */}
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <FullScreenControls onInteraction={showControls} />
      </Animated.View>
      {!areControlsShown && (
        <Pressable
          role="button"
          aria-label="Show controls"
          onPress={showControls}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.black },
});
