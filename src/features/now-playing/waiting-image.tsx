import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Ripples } from '@/components/ui/ripples';
import { FIXED_COLORS, SHADOWS } from '@/constants/colors';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useSetting } from '@/features/settings/use-setting';
import { useColors } from '@/hooks/use-colors';

import { Turntable } from './turntable';

const MODE_ICONS = { cd: 'disc', radio: 'radio', playlist: 'musical-notes' } as const;
const BADGE_RATIO = 0.5;
const ICON_RATIO = 0.24;
const HALO_RATIOS = [0.9, 0.7];

/** The picture of the states without an album: a turntable, or the icon of another mode. */
export function WaitingImage({ size }: { size: number }): ReactElement {
  const colors = useColors();
  const mode = useSetting('mode');
  const isActive = useNowPlaying(({ status }) => ['listening', 'identifying'].includes(status));
  if (mode === 'vinyl') return <Turntable size={size} isActive={isActive} />;

  const createCircleStyle = (ratio: number): ViewStyle => ({
    position: 'absolute',
    width: size * ratio,
    height: size * ratio,
    borderRadius: size,
  });
  return (
    <View aria-hidden style={[styles.centered, { width: size, height: size }]}>
      {HALO_RATIOS.map((ratio) => (
        <View
          key={ratio}
          style={[createCircleStyle(ratio), { backgroundColor: colors.accentSoft }]}
        />
      ))}
      {isActive && <Ripples size={size * BADGE_RATIO} maxScale={1 / BADGE_RATIO} />}
      <LinearGradient
        colors={FIXED_COLORS.brandGradient}
        style={[styles.centered, createCircleStyle(BADGE_RATIO), { boxShadow: SHADOWS.floating }]}
      >
        <Icon name={MODE_ICONS[mode]} size={size * ICON_RATIO} color={FIXED_COLORS.white} />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
