import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useSetting } from '@/features/settings/use-setting';

import { getFallbackGradient } from './rendering/palette';
import { useIsAppVisible } from './use-is-app-visible';
import { useShaderColors } from './use-shader-colors';
import { VisualizerSurface } from './visualizer-surface';

/** A TV has no button to retry with, and a failed download or a GPU reset is temporary. */
const RETRY_DELAY_MS = 10_000;

/**
 * Fills its parent with the selected style in the playing album's colours. It needs no router, so
 * a parent that a navigator can hide passes `isPaused`.
 */
export function VisualizerCanvas({ isPaused = false }: { isPaused?: boolean }): ReactElement {
  const style = useSetting('visualStyle');
  const colors = useShaderColors();
  const isMotionReduced = useReducedMotion();
  const isAppVisible = useIsAppVisible();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) return;
    const timer = setTimeout(() => setHasFailed(false), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasFailed]);

  function handleError(message: string): void {
    console.warn(`The visualizer stopped drawing: ${message}`);
    setHasFailed(true);
  }

  return (
    <LinearGradient
      testID="visualizer-canvas"
      aria-hidden
      colors={getFallbackGradient(colors)}
      style={styles.fill}
    >
      {!hasFailed && (
        <VisualizerSurface
          scene={{ style, colors, isMotionReduced }}
          isRunning={isAppVisible && !isPaused}
          onError={handleError}
        />
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
