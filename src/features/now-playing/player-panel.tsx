import { XStack, YStack } from '@tamagui/stacks';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { ActionButton } from '@/components/ui/action-button';
import { GlassPanel } from '@/components/ui/glass-panel';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACE } from '@/constants/layout';
import { ALBUM_TRANSITION_MS } from '@/constants/motion';
import { LONG_TITLE_LENGTH } from '@/constants/typography';
import { getLinerNotesHref } from '@/features/liner-notes/liner-notes-href';
import type { Song } from '@/features/listening/now-playing';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useSetting } from '@/features/settings/use-setting';
import { ShowOnTvAction } from '@/features/tv-display/show-on-tv-action';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsLargeScreen } from '@/hooks/use-is-large-screen';
import { joinDetails } from '@/lib/format';
import { useRuntime } from '@/runtime/runtime-context';

import { ProgressBar } from './progress-bar';
import { describeSpeed } from './speed-text';

const TEXT_VARIANTS = {
  phone: { title: 'title', longTitle: 'section', artist: 'row', album: 'caption' },
  largeScreen: { title: 'largeTitle', longTitle: 'title', artist: 'headline', album: 'body' },
} as const;

export function PlayerPanel({ song }: { song: Song }): ReactElement {
  const router = useRouter();
  const { listening } = useRuntime();
  const mode = useSetting('mode');
  const { album, side, track, progress, measuredSpeedRatio } = useNowPlaying((state) => state);
  useAnnouncement(`${song.title}, ${song.artist}`);
  const variants = TEXT_VARIANTS[useIsLargeScreen() ? 'largeScreen' : 'phone'];
  const isVinyl = mode === 'vinyl';
  const speedText =
    isVinyl && measuredSpeedRatio !== null
      ? describeSpeed(measuredSpeedRatio, album?.rpm ?? null)
      : undefined;

  return (
    <GlassPanel radius={RADIUS.xxl} style={styles.panel}>
      <Animated.View
        key={song.title}
        entering={FadeIn.duration(ALBUM_TRANSITION_MS)}
        style={styles.titles}
      >
        {isVinyl && side && track && (
          <Text variant="overline" tone="accent">
            {`Side ${side.label} · Track ${side.tracks.findIndex(({ position }) => position === track.position) + 1} of ${side.tracks.length}`}
          </Text>
        )}
        <Text
          variant={song.title.length > LONG_TITLE_LENGTH ? variants.longTitle : variants.title}
          headingLevel={1}
          numberOfLines={3}
        >
          {song.title}
        </Text>
        <Text variant={variants.artist} numberOfLines={2}>
          {song.artist}
        </Text>
        {album && (
          <Text variant={variants.album} tone="secondaryText" numberOfLines={2}>
            {joinDetails([album.title, album.year])}
          </Text>
        )}
      </Animated.View>
      {progress && mode !== 'radio' && (
        <YStack paddingHorizontal="$ms">
          <ProgressBar
            progress={progress}
            tracks={isVinyl && side ? side.tracks : null}
            caption={speedText}
          />
        </YStack>
      )}
      <XStack>
        {isVinyl && (
          <ActionButton icon="sync-outline" label="Flipped" onPress={() => listening.flipSide()} />
        )}
        <ActionButton
          icon="reader-outline"
          label="Liner notes"
          onPress={() => router.push(getLinerNotesHref(song))}
        />
        {mode !== 'radio' && (
          <ActionButton
            icon="albums-outline"
            label="Wrong album?"
            onPress={() => router.push('/album-picker')}
          />
        )}
        <ShowOnTvAction />
      </XStack>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.ms, padding: SPACE.sm, paddingTop: SPACE.md },
  titles: { gap: SPACE.xxs, paddingHorizontal: SPACE.ms },
});
