import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Artwork } from '@/components/ui/artwork';
import { GlassPanel } from '@/components/ui/glass-panel';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MINI_PLAYER_HEIGHT, SPACE } from '@/constants/layout';
import { MAX_BAR_FONT_SCALE } from '@/constants/typography';
import type { Progress } from '@/features/listening/now-playing';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useSetting } from '@/features/settings/use-setting';
import { useColors } from '@/hooks/use-colors';
import { useRotationStyle } from '@/hooks/use-rotation-style';
import { joinDetails } from '@/lib/format';
import { useRuntime } from '@/runtime/runtime-context';

import { isProgressRunning } from './is-progress-running';
import { STATUS_LABELS } from './status-text';
import { useElapsedMs } from './use-elapsed-ms';

const COVER_SIZE = 38;
const RING_SIZE = 48;
const RING_WIDTH = 2.5;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const ROTATION_PERIOD_MS = 16_000;

function ProgressRing({ progress }: { progress: Progress }): ReactElement {
  const colors = useColors();
  const arcLength = (RING_LENGTH * useElapsedMs(progress)) / progress.durationMs;
  const ring = {
    cx: RING_SIZE / 2,
    cy: RING_SIZE / 2,
    r: RING_RADIUS,
    strokeWidth: RING_WIDTH,
    fill: 'none',
  };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...ring} stroke={colors.border} />
        <Circle
          {...ring}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={[arcLength, RING_LENGTH]}
        />
      </Svg>
    </View>
  );
}

interface MiniPlayerProps {
  width: number;
  onPress(): void;
}

export function MiniPlayer({ width, onPress }: MiniPlayerProps): ReactElement | null {
  const { settings } = useRuntime();
  const micOn = useSetting('micOn');
  const nowPlaying = useNowPlaying((state) => state);
  const rotationStyle = useRotationStyle(isProgressRunning(nowPlaying), ROTATION_PERIOD_MS);
  const { song, album, progress, status } = nowPlaying;
  if (song === null) return null;

  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };
  return (
    <GlassPanel radius={MINI_PLAYER_HEIGHT / 2} style={[styles.player, { width }]}>
      <Touchable
        aria-label={`Now playing: ${song.title}, ${song.artist}`}
        onPress={onPress}
        style={styles.song}
      >
        <View style={styles.cover}>
          {progress && <ProgressRing progress={progress} />}
          <Animated.View style={rotationStyle}>
            <Artwork
              artUrl={album?.thumbnailUrl ?? null}
              size={COVER_SIZE}
              radius={COVER_SIZE}
              isAnimated
            />
          </Animated.View>
        </View>
        <YStack flex={1}>
          <Text variant="row" {...textProps}>
            {song.title}
          </Text>
          <Text variant="caption" tone="secondaryText" {...textProps}>
            {joinDetails([status !== 'playing' && STATUS_LABELS[status], song.artist])}
          </Text>
        </YStack>
      </Touchable>
      <IconButton
        icon={micOn ? 'mic' : 'mic-off'}
        label={micOn ? 'Turn the mic off' : 'Turn the mic on'}
        tone={micOn ? 'accent' : 'secondaryText'}
        isPlain
        onPress={() => settings.update({ micOn: !micOn })}
      />
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  player: {
    height: MINI_PLAYER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: (MINI_PLAYER_HEIGHT - RING_SIZE) / 2,
  },
  song: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.ms,
    borderRadius: RING_SIZE,
  },
  cover: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
