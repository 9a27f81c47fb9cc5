import { XStack, YStack } from '@tamagui/stacks';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { ExternalLink } from '@/components/ui/external-link';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CONTROL_HEIGHT, ICON_SIZE, RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { Album, Track } from '@/lib/api/api-types';
import { formatApproximateDuration } from '@/lib/format';

import { listTracks } from './list-tracks';

interface TrackRowProps {
  track: Track;
  positionLabel: string;
  hasOwnArtist: boolean;
  isCurrent: boolean;
  hint: string;
  onPress(track: Track): void;
}

// Memoized, so that a track change renders two rows and not the whole album.
const TrackRow = memo(function TrackRow({
  track,
  positionLabel,
  hasOwnArtist,
  isCurrent,
  hint,
  onPress,
}: TrackRowProps): ReactElement {
  const colors = useColors();
  const detailTone = isCurrent ? 'accent' : 'secondaryText';
  return (
    <Touchable
      isCurrent={isCurrent}
      accessibilityHint={hint}
      onPress={() => onPress(track)}
      style={[styles.row, isCurrent && { backgroundColor: colors.accentSoft }]}
    >
      <Text variant="time" tone={detailTone} style={styles.position}>
        {positionLabel}
      </Text>
      <YStack flex={1}>
        <Text variant="row" tone={isCurrent ? 'accent' : 'text'}>
          {track.title}
        </Text>
        {hasOwnArtist && (
          <Text variant="caption" tone={detailTone}>
            {track.artist}
          </Text>
        )}
      </YStack>
      {isCurrent && <Icon name="volume-medium" size={ICON_SIZE.sm} tone="accent" />}
      <Text variant="time" tone={detailTone}>
        {formatApproximateDuration(track.durationMs, track.isDurationEstimated)}
      </Text>
    </Touchable>
  );
});

interface TrackListProps {
  album: Album;
  /** False lists every track in one group, by running number. */
  hasSides: boolean;
  currentPosition?: number;
  trackHint: string;
  onTrackPress(track: Track): void;
}

export function TrackList({
  album,
  hasSides,
  currentPosition,
  trackHint,
  onTrackPress,
}: TrackListProps): ReactElement {
  const groups = hasSides
    ? album.sides.map((side) => ({ title: `Side ${side.label}`, tracks: side.tracks }))
    : [{ title: 'Tracks', tracks: listTracks(album) }];
  return (
    <YStack gap="$md">
      {groups.map(({ title, tracks }) => (
        <Card key={title} padding="$xs">
          <XStack
            padding="$ms"
            paddingBottom="$sm"
            alignItems="center"
            justifyContent="space-between"
          >
            <Text variant="headline" headingLevel={2}>
              {title}
            </Text>
            <Text variant="time" tone="secondaryText">
              {formatApproximateDuration(
                tracks.reduce((totalMs, track) => totalMs + track.durationMs, 0),
                tracks.some((track) => track.isDurationEstimated),
              )}
            </Text>
          </XStack>
          {tracks.map((track) => (
            <TrackRow
              key={track.position}
              track={track}
              positionLabel={hasSides ? track.positionLabel : String(track.position)}
              hasOwnArtist={track.artist !== album.artist}
              isCurrent={track.position === currentPosition}
              hint={trackHint}
              onPress={onTrackPress}
            />
          ))}
        </Card>
      ))}
      {album.attribution && (
        <XStack justifyContent="center">
          <ExternalLink label={album.attribution.text} url={album.attribution.url} />
        </XStack>
      )}
    </YStack>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.ms,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  position: { minWidth: SPACE.lg },
});
