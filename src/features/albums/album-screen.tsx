import { YStack } from '@tamagui/stacks';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { LoadingState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { ScreenScrollView, StackScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSetting } from '@/features/settings/use-setting';
import type { Album, Track } from '@/lib/api/api-types';
import { joinDetails } from '@/lib/format';
import { useRuntime } from '@/runtime/runtime-context';

import { AlbumHeader } from './album-header';
import { createAlbumQuery } from './album-queries';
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
    <ScreenScrollView>
      <AlbumHeader
        {...album}
        details={joinDetails([album.year, album.format, album.label, album.catalogNo])}
      />
      <Notice
        icon="bulb-outline"
        title="Recognise it next time"
        message="Play each side once and Gatefold will know this record."
      >
        <Button
          label="Learn this record"
          variant="secondary"
          onPress={() => router.push({ pathname: '/learn', params: { albumId: pressingId } })}
        />
      </Notice>
      <YStack gap="$ms">
        <Text variant="section" role="heading">
          Tap the track that’s playing
        </Text>
        <TrackList
          album={album}
          hasSides={isVinyl}
          trackHint="Follows the record from this track"
          onTrackPress={startTrack}
        />
      </YStack>
    </ScreenScrollView>
  );
}

/** An album chosen by hand: the user starts it at a track, or has Gatefold learn it. */
export function AlbumScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const albumQuery = useQuery(createAlbumQuery(useRuntime().services.api, id));
  return (
    <StackScreen title="Album">
      {albumQuery.data ? (
        <AlbumDetails album={albumQuery.data} pressingId={id} />
      ) : albumQuery.error ? (
        <LookupErrorState error={albumQuery.error} onRetry={() => void albumQuery.refetch()} />
      ) : (
        <LoadingState label="Loading the album" />
      )}
    </StackScreen>
  );
}
