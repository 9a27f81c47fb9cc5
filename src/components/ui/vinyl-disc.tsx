import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { FIXED_COLORS } from '@/constants/colors';

export const DISC_LABEL_RATIO = 0.42;
const SPINDLE_RATIO = 0.035;

/** Radii in a 100-unit view box. */
const GROOVE_RADII = Array.from({ length: 21 }, (_, index) => 24 + index * 1.2);
const TRACK_GAP_RADII = [29.4, 35.4, 42.6];
/** Opposite pairs of wedges, in degrees; overlapping them softens the reflection's edges. */
const REFLECTION_HALF_ANGLES = [3, 6, 9, 12, 15, 18, 21, 24];

function createReflectionPath(halfAngle: number): string {
  const x = 49 * Math.cos((halfAngle * Math.PI) / 180);
  const y = 49 * Math.sin((halfAngle * Math.PI) / 180);
  const createWedge = (sign: number): string =>
    `M0 0L${sign * x} ${-sign * y}A49 49 0 0 1 ${sign * x} ${sign * y}Z`;
  return createWedge(1) + createWedge(-1);
}

/** A record. Grooves and reflections are still, as on a turntable; only a `label` shows rotation. */
export function VinylDisc({ size, label }: { size: number; label?: ReactNode }): ReactElement {
  const createCircleStyle = (ratio: number): object => ({
    width: size * ratio,
    height: size * ratio,
    borderRadius: size,
  });
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Svg viewBox="-50 -50 100 100" width={size} height={size} style={styles.layer}>
        <Circle
          r={49.7}
          fill={FIXED_COLORS.vinyl}
          stroke={FIXED_COLORS.white}
          strokeOpacity={0.2}
          strokeWidth={0.4}
        />
        {REFLECTION_HALF_ANGLES.map((halfAngle) => (
          <Path
            key={halfAngle}
            d={createReflectionPath(halfAngle)}
            transform="rotate(-32)"
            fill={FIXED_COLORS.white}
            opacity={0.022}
          />
        ))}
        {GROOVE_RADII.map((radius) => (
          <Circle
            key={radius}
            r={radius}
            fill="none"
            stroke={FIXED_COLORS.white}
            strokeOpacity={0.07}
            strokeWidth={0.25}
          />
        ))}
        {TRACK_GAP_RADII.map((radius) => (
          <Circle
            key={radius}
            r={radius}
            fill="none"
            stroke={FIXED_COLORS.black}
            strokeOpacity={0.8}
            strokeWidth={0.7}
          />
        ))}
      </Svg>
      {label ?? (
        <LinearGradient
          colors={FIXED_COLORS.brandGradient}
          style={createCircleStyle(DISC_LABEL_RATIO)}
        />
      )}
      <View style={[styles.layer, styles.spindle, createCircleStyle(SPINDLE_RATIO)]} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  spindle: { backgroundColor: FIXED_COLORS.vinyl },
});
