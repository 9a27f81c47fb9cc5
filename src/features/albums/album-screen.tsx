import { YStack } from '@tamagui/stacks';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/loading-state';
import { ScreenScrollView, StackScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { MAX_BUTTON_WIDTH } from '@/constants/layout';
import { useSetting } from '@/features/settings/use-setting';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';
import type { Album, Track } from '@/lib/api/api-types';
import { useRuntime } from '@/runtime/runtime-context';

import { AlbumColorsProvider } from './album-colors-provider';
import { AlbumHero } from './album-hero';
import { createAlbumQuery } from './album-queries';
import { describePressing } from './describe-pressing';
import { LookupErrorState } from './lookup-error-state';
import { TrackList } from './track-list';

function AlbumDetails({ album, pressingId }: { album: Album; pressingId: string }): ReactElement {
  const router = useRouter();
  const { albums, listening } = useRuntime();
  const isVinyl = useSetting('mode') === 'vinyl';

  function startTrack(track: Track): void {
    albums.rememberChoice(album);
    router.dismissTo('/');
    listening.startTrack(album, track.position);
  }

  return (
    <>
      <YStack gap="$sm" width="100%" maxWidth={MAX_BUTTON_WIDTH} alignSelf="center">
        <Button
          label="Learn this record"
          icon="bulb"
          onPress={() => router.push({ pathname: '/learn', params: { albumId: pressingId } })}
        />
        <Text variant="caption" tone="secondaryText" isCentered>
          Play each side once and Gatefold will know it.
        </Text>
      </YStack>
      <YStack gap="$ms">
        <Text variant="section" headingLevel={2}>
          Or tap the track that’s playing
        </Text>
        <TrackList
          album={album}
          hasSides={isVinyl}
          trackHint="Follows the record from this track"
          onTrackPress={startTrack}
        />
      </YStack>
    </>
  );
}

/** An album chosen by hand: the user starts it at a track, or has Gatefold learn it. */
export function AlbumScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: album, error, refetch } = useQuery(createAlbumQuery(useRuntime().services.api, id));
  const hasTwoColumns = useHasTwoColumns();
  const hero = album && <AlbumHero {...album} details={describePressing(album)} />;
  return (
    <AlbumColorsProvider album={album}>
      <StackScreen title="Album" aside={hasTwoColumns && hero} isFullyTinted>
        <ScreenScrollView contentContainerStyle={hasTwoColumns && { justifyContent: 'center' }}>
          {!hasTwoColumns && hero}
          {album ? (
            <AlbumDetails album={album} pressingId={id} />
          ) : error ? (
            <LookupErrorState error={error} onRetry={() => void refetch()} />
          ) : (
            <LoadingState label="Loading the album" />
          )}
        </ScreenScrollView>
      </StackScreen>
    </AlbumColorsProvider>
  );
}
