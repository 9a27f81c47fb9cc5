import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LoadingState } from '@/components/ui/empty-state';
import { StackScreen } from '@/components/ui/screen';
import { createAlbumQuery } from '@/features/albums/album-queries';
import { LookupErrorState } from '@/features/albums/lookup-error-state';
import { useRuntime } from '@/runtime/runtime-context';

import { SideChooser } from './side-chooser';
import { TypedAlbumForm } from './typed-album-form';

function AlbumSides({ pressingId }: { pressingId: string }): ReactElement {
  const { data, error, refetch } = useQuery(
    createAlbumQuery(useRuntime().services.api, pressingId),
  );
  if (data) return <SideChooser album={data} />;
  if (error) return <LookupErrorState error={error} onRetry={() => void refetch()} />;
  return <LoadingState label="Loading the album" />;
}

/** Chooses the side of `albumId` to learn. Without an album, the user types one in first. */
export function LearnScreen(): ReactElement {
  const { albumId } = useLocalSearchParams<{ albumId?: string }>();
  return (
    <StackScreen title={albumId ? 'Learn this record' : 'Type in an album'}>
      {albumId ? <AlbumSides pressingId={albumId} /> : <TypedAlbumForm />}
    </StackScreen>
  );
}
