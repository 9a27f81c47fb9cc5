import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { SHADOWS } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

const BLUR_INTENSITY = 60;

/** A frosted panel that floats over content. Android gets a solid fill, since it has no cheap blur. */
export function GlassPanel({
  radius,
  style,
  children,
  ...viewProps
}: ViewProps & { radius: number }): ReactElement {
  const colors = useColors();
  const hasBlur = Platform.OS !== 'android';
  const layerStyle = [styles.layer, { borderRadius: radius }];
  return (
    <View style={[{ borderRadius: radius, boxShadow: SHADOWS.floating }, style]} {...viewProps}>
      {hasBlur && <BlurView intensity={BLUR_INTENSITY} tint={colors.scheme} style={layerStyle} />}
      <View
        style={[
          layerStyle,
          styles.fill,
          { backgroundColor: hasBlur ? colors.glass : colors.card, borderColor: colors.border },
        ]}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  fill: { borderWidth: StyleSheet.hairlineWidth },
});
