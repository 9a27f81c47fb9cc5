import { XStack, YStack } from '@tamagui/stacks';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Artwork } from '@/components/ui/artwork';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import type { FixtureAlbum } from './fixture-library';
import type { Cue } from './fixture-player';

const COVER_SIZE = 72;

interface AlbumChooserProps {
  albums: FixtureAlbum[];
  playingCue: Cue | null;
  onPlay(cue: Cue): void;
}

export function AlbumChooser({ albums, playingCue, onPlay }: AlbumChooserProps): ReactElement {
  const colors = useColors();
  const [selectedSlug, setSelectedSlug] = useState(playingCue?.album.slug);
  const album = albums.find(({ slug }) => slug === selectedSlug) ?? albums[0];
  const cues = album.sides.flatMap((side) => side.tracks.map((track) => ({ album, side, track })));

  return (
    <YStack gap="$md">
      <XStack role="radiogroup" aria-label="Album" gap="$xs">
        {albums.map(({ slug, title, artPath }) => (
          <Touchable
            key={slug}
            role="radio"
            aria-checked={slug === album.slug}
            onPress={() => setSelectedSlug(slug)}
            style={[styles.album, slug === album.slug && { backgroundColor: colors.accentSoft }]}
          >
            <Artwork artUrl={artPath} size={COVER_SIZE} />
            <Text variant="label" tone={slug === album.slug ? 'accent' : 'text'} isCentered>
              {title}
            </Text>
          </Touchable>
        ))}
      </XStack>
      <RowGroup
        title={album.artist}
        footer={
          album.isIndexed
            ? 'The track plays silently into the app, and on to the end of its side.'
            : 'This album is not indexed. Use it to try Not found and “Learn this record”.'
        }
      >
        {cues.map((cue) => {
          const { audioPath, positionLabel, title } = cue.track;
          const isPlaying = audioPath === playingCue?.track.audioPath;
          return (
            <Row
              key={audioPath}
              title={`${positionLabel} · ${title}`}
              accessory={<Icon name={isPlaying ? 'pulse' : 'play'} tone="accent" />}
              onPress={() => onPlay(cue)}
            />
          );
        })}
      </RowGroup>
    </YStack>
  );
}

const styles = StyleSheet.create({
  album: {
    flex: 1,
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    borderRadius: RADIUS.md,
  },
});
