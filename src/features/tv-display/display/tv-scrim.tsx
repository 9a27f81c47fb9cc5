import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTvMetrics } from './tv-metrics';
import { TV_COLORS } from './tv-theme';

const SCRIM_COLORS = [TV_COLORS.clearScrim, TV_COLORS.scrim] as const;

/** Darkens the backdrop behind the text, and leaves it bright around the cover. */
export function TvScrim(): ReactElement {
  const { isPortrait } = useTvMetrics();
  return (
    <>
      {!isPortrait && (
        <LinearGradient
          colors={SCRIM_COLORS}
          locations={[0.14, 0.48]}
          start={{ x: 0, y: 0.5 }}
          end={{ x: 1, y: 0.5 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <LinearGradient
        colors={SCRIM_COLORS}
        locations={isPortrait ? [0.1, 0.42] : [0.68, 0.9]}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}
