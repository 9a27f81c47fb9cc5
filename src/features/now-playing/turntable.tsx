import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Ripples } from '@/components/ui/ripples';
import { DISC_LABEL_RATIO, VinylDisc } from '@/components/ui/vinyl-disc';
import { FIXED_COLORS, SHADOWS } from '@/constants/colors';
import { ALBUM_TRANSITION_MS } from '@/constants/motion';
import { useColors } from '@/hooks/use-colors';
import { useRotationStyle } from '@/hooks/use-rotation-style';

const DISC_RATIO = 0.8;
const ROTATION_PERIOD_MS = 1800;
const RIPPLE_SCALE = 1.42;
const TONEARM_PLAYING_ANGLE = 21;

function Tonearm({ size, isLowered }: { size: number; isLowered: boolean }): ReactElement {
  const colors = useColors();
  const armStyle = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: withTiming(`${isLowered ? TONEARM_PLAYING_ANGLE : 0}deg`, {
          duration: ALBUM_TRANSITION_MS,
        }),
      },
    ],
  }));
  return (
    <Animated.View style={[styles.layer, styles.tonearm, armStyle]}>
      <Svg viewBox="0 0 100 100" width={size} height={size}>
        <Circle
          cx={92}
          cy={14}
          r={7}
          fill={colors.inset}
          stroke={colors.border}
          strokeWidth={0.4}
        />
        <Path
          d="M91.4 4L95.5 58Q96 66 93 72"
          fill="none"
          stroke={FIXED_COLORS.tonearm}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
        <Rect
          x={88.4}
          y={1}
          width={6}
          height={5}
          rx={1.2}
          fill={FIXED_COLORS.tonearm}
          transform="rotate(-4 91.4 3.5)"
        />
        <Circle cx={92} cy={14} r={3} fill={FIXED_COLORS.tonearm} />
        <Rect
          x={89.4}
          y={70}
          width={5}
          height={9}
          rx={1.2}
          fill={FIXED_COLORS.brandGradient[0]}
          transform="rotate(24 92 74)"
        />
      </Svg>
    </Animated.View>
  );
}

/** While `isActive` it turns and sends out ripples. */
export function Turntable({ size, isActive }: { size: number; isActive: boolean }): ReactElement {
  const rotationStyle = useRotationStyle(isActive, ROTATION_PERIOD_MS);
  const discSize = size * DISC_RATIO;
  const labelSize = discSize * DISC_LABEL_RATIO;
  const label = (
    <Animated.View style={rotationStyle}>
      <LinearGradient
        colors={FIXED_COLORS.brandGradient}
        style={{ width: labelSize, height: labelSize, borderRadius: labelSize }}
      >
        <Svg viewBox="0 0 100 100" width={labelSize} height={labelSize}>
          <Path
            d="M27 30A30 30 0 0 1 73 30M36 72h28M42 80h16"
            fill="none"
            stroke={FIXED_COLORS.white}
            strokeOpacity={0.85}
            strokeWidth={3.5}
            strokeLinecap="round"
          />
        </Svg>
      </LinearGradient>
    </Animated.View>
  );
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {isActive && <Ripples size={discSize} maxScale={RIPPLE_SCALE} />}
      <View style={{ borderRadius: size, boxShadow: SHADOWS.cover }}>
        <VinylDisc size={discSize} label={label} />
      </View>
      <Tonearm size={size} isLowered={isActive} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  layer: { position: 'absolute' },
  tonearm: { transformOrigin: '92% 14%' },
});
