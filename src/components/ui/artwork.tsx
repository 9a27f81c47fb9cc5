import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FIXED_COLORS } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { ALBUM_TRANSITION_MS } from '@/constants/motion';
import { useColors } from '@/hooks/use-colors';
import { useRuntime } from '@/runtime/runtime-context';

import { Icon } from './icon';

const PLACEHOLDER_ICON_RATIO = 0.42;
/** Thumbnails and round labels are filled. Other art that is not square is shown whole. */
const MAX_CROPPED_SIZE = 120;

function MissingArt({ size }: { size: number }): ReactElement {
  return (
    <LinearGradient
      colors={FIXED_COLORS.missingArtGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.missingArt}
    >
      <View style={styles.placeholderIcon}>
        <Icon name="disc-outline" size={size * PLACEHOLDER_ICON_RATIO} color={FIXED_COLORS.white} />
      </View>
    </LinearGradient>
  );
}

interface ArtworkProps {
  /** A server-relative path. Missing or unloadable art shows the neutral gradient. */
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
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const isCropped = size <= MAX_CROPPED_SIZE || radius >= size / 2;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, borderRadius: radius, backgroundColor: colors.inset },
      ]}
    >
      {(artUrl === null || artUrl === failedUrl) && <MissingArt size={size} />}
      {artUrl !== null && (
        <Image
          source={{ uri: `${apiBaseUrl}${artUrl}` }}
          alt=""
          contentFit={isCropped ? 'cover' : 'contain'}
          recyclingKey={isAnimated ? undefined : artUrl}
          transition={isAnimated && !isMotionReduced ? ALBUM_TRANSITION_MS : 0}
          onError={() => setFailedUrl(artUrl)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {/* Keeps a black or white sleeve apart from a background of the same colour. */}
      <View style={[styles.edge, { borderRadius: radius, borderColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  missingArt: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  placeholderIcon: { opacity: 0.45 },
  edge: { position: 'absolute', inset: 0, borderWidth: StyleSheet.hairlineWidth },
});
