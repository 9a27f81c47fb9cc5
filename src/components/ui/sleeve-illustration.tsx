import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS, SHADOWS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';

import { Icon, type IconName } from './icon';
import { VinylDisc } from './vinyl-disc';

const DISC_RATIO = 0.94;
const DISC_OVERHANG_RATIO = 0.45;
const RADIUS_RATIO = 0.08;
const ICON_RATIO = 0.36;
/** The marks that a record wears into its sleeve. */
const RING_RATIOS = [0.88, 0.62];

/** A record halfway out of a sleeve that has `icon` as its cover. */
export function SleeveIllustration({
  icon,
  size = 112,
}: {
  icon: IconName;
  size?: number;
}): ReactElement {
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size * (1 + DISC_OVERHANG_RATIO), height: size }]}
    >
      <View style={styles.disc}>
        <VinylDisc size={size * DISC_RATIO} />
      </View>
      <LinearGradient
        colors={FIXED_COLORS.brandGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.sleeve, { width: size, height: size, borderRadius: size * RADIUS_RATIO }]}
      >
        {RING_RATIOS.map((ratio) => (
          <View key={ratio} style={[styles.ring, { width: size * ratio, height: size * ratio }]} />
        ))}
        <Icon name={icon} size={size * ICON_RATIO} color={FIXED_COLORS.white} />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  disc: { position: 'absolute', right: 0 },
  ring: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.white,
    opacity: 0.1,
  },
  sleeve: {
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: SHADOWS.floating,
  },
});
