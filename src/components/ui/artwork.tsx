import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FIXED_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { ALBUM_TRANSITION_MS } from '@/constants/motion';
import { useRuntime } from '@/runtime/runtime-context';

import { Icon } from './icon';

const PLACEHOLDER_ICON_RATIO = 0.42;

interface ArtworkProps {
  /** A server-relative path. Missing or unloadable art leaves the neutral gradient showing. */
  artUrl: string | null;
  size: number;
  radius?: number;
  /** Cross-fades to new art. Rows of a recycling list leave it off. */
  isAnimated?: boolean;
}

export function Artwork({
  artUrl,
  size,
  radius = RADIUS.sm,
  isAnimated = false,
}: ArtworkProps): ReactElement {
  const { apiBaseUrl } = useRuntime().services;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, borderRadius: radius }]}>
      <LinearGradient
        colors={FIXED_COLORS.missingArtGradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.placeholderIcon}>
        <Icon name="disc-outline" size={size * PLACEHOLDER_ICON_RATIO} color={FIXED_COLORS.white} />
      </View>
      {artUrl !== null && (
        <Image
          source={{ uri: `${apiBaseUrl}${artUrl}` }}
          recyclingKey={isAnimated ? undefined : artUrl}
          transition={isAnimated ? ALBUM_TRANSITION_MS : 0}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  placeholderIcon: { opacity: 0.45 },
});
