import { colord } from 'colord';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/use-colors';

/** Fills its parent with the background colour, from clear at the top to opaque at `endFraction`. */
export function BackgroundFade({ endFraction }: { endFraction: number }): ReactElement {
  const { background } = useColors();
  return (
    <LinearGradient
      // iOS would blend through grey from 'transparent', which is transparent black.
      colors={[colord(background).alpha(0).toRgbString(), background]}
      locations={[0, endFraction]}
      style={styles.fade}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
