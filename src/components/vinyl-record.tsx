import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { SHADOWS } from '@/constants/colors';
import { ALBUM_TRANSITION_MS } from '@/constants/motion';
import { useRotationStyle } from '@/hooks/use-rotation-style';

import { Artwork } from './ui/artwork';
import { DISC_LABEL_RATIO, VinylDisc } from './ui/vinyl-disc';

const DISC_RATIO = 0.95;
const SLEEVE_RADIUS_RATIO = 0.04;
const ROTATION_PERIOD_MS = 5400;
export const DISC_OVERHANG_RATIO = 0.48;
const RESTING_OVERHANG_FACTOR = 0.46;

interface VinylRecordProps {
  artUrl: string | null;
  /** The sleeve's size. The component is wider by `overhangRatio`. */
  size: number;
  /** How far the playing disc leaves the sleeve, as a fraction of `size`. */
  overhangRatio?: number;
  isPlaying: boolean;
  /** The disc flips when this changes. */
  sideLabel: string | null;
}

/** The album's sleeve with its record, which slides out and turns while playing. */
export function VinylRecord({
  artUrl,
  size,
  overhangRatio = DISC_OVERHANG_RATIO,
  isPlaying,
  sideLabel,
}: VinylRecordProps): ReactElement {
  const rotationStyle = useRotationStyle(isPlaying, ROTATION_PERIOD_MS);
  const overhang = useSharedValue(0);
  const flipScale = useSharedValue(1);
  const shownSideLabel = useRef(sideLabel);

  useEffect(() => {
    const ratio = overhangRatio * (isPlaying ? 1 : RESTING_OVERHANG_FACTOR);
    overhang.set(withTiming(ratio, { duration: ALBUM_TRANSITION_MS }));
  }, [isPlaying, overhang, overhangRatio]);

  useEffect(() => {
    if (shownSideLabel.current === sideLabel) return;
    shownSideLabel.current = sideLabel;
    const halfFlip = { duration: ALBUM_TRANSITION_MS / 2 };
    flipScale.set(withSequence(withTiming(0.01, halfFlip), withTiming(1, halfFlip)));
  }, [sideLabel, flipScale]);

  // Sleeve and disc move apart by equal distances, so the pair stays centred.
  const sleeveStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (-overhang.get() * size) / 2 }],
  }));
  const discStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (overhang.get() * size) / 2 }, { scaleY: flipScale.get() }],
  }));

  const labelSize = size * DISC_RATIO * DISC_LABEL_RATIO;
  const radius = size * SLEEVE_RADIUS_RATIO;
  const label = (
    <Animated.View style={rotationStyle}>
      <Artwork artUrl={artUrl} size={labelSize} radius={labelSize} isAnimated />
    </Animated.View>
  );
  return (
    <View style={[styles.frame, { width: size * (1 + overhangRatio), height: size }]}>
      <Animated.View style={[styles.disc, { borderRadius: size }, discStyle]}>
        <VinylDisc size={size * DISC_RATIO} label={label} />
      </Animated.View>
      <Animated.View style={[styles.sleeve, { borderRadius: radius }, sleeveStyle]}>
        <Artwork artUrl={artUrl} size={size} radius={radius} isAnimated />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  disc: { position: 'absolute', boxShadow: SHADOWS.floating },
  sleeve: { boxShadow: SHADOWS.cover },
});
