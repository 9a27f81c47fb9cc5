import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LoadingState } from '@/components/ui/empty-state';
import { StackScreen } from '@/components/ui/screen';
import { AlbumColorsProvider } from '@/features/albums/album-colors-provider';
import { createAlbumQuery } from '@/features/albums/album-queries';
import { LookupErrorState } from '@/features/albums/lookup-error-state';
import { useRuntime } from '@/runtime/runtime-context';

import { SideChooser } from './side-chooser';
import { TypedAlbumForm } from './typed-album-form';

function ChooseSideScreen({ pressingId }: { pressingId: string }): ReactElement {
  const { api } = useRuntime().services;
  const { data: album, error, refetch } = useQuery(createAlbumQuery(api, pressingId));
  return (
    <AlbumColorsProvider album={album}>
      <StackScreen title="Learn this record" isTinted>
        {album ? (
          <SideChooser album={album} />
        ) : error ? (
          <LookupErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <LoadingState label="Loading the album" />
        )}
      </StackScreen>
    </AlbumColorsProvider>
  );
}

/** Chooses the side of `albumId` to learn. Without an album, the user types one in first. */
export function LearnScreen(): ReactElement {
  const { albumId } = useLocalSearchParams<{ albumId?: string }>();
  if (albumId) return <ChooseSideScreen pressingId={albumId} />;
  return (
    <StackScreen title="Type in an album">
      <TypedAlbumForm />
    </StackScreen>
  );
}
