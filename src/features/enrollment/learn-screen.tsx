import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LoadingState } from '@/components/ui/loading-state';
import { ScreenScrollView, StackScreen } from '@/components/ui/screen';
import { AlbumColorsProvider } from '@/features/albums/album-colors-provider';
import { AlbumHero } from '@/features/albums/album-hero';
import { createAlbumQuery } from '@/features/albums/album-queries';
import { describePressing } from '@/features/albums/describe-pressing';
import { LookupErrorState } from '@/features/albums/lookup-error-state';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';
import { useRuntime } from '@/runtime/runtime-context';

import { SideChooser } from './side-chooser';
import { TypedAlbumForm } from './typed-album-form';

function ChooseSideScreen({ pressingId }: { pressingId: string }): ReactElement {
  const { api } = useRuntime().services;
  const { data: album, error, refetch } = useQuery(createAlbumQuery(api, pressingId));
  const aside = useHasTwoColumns() && album && (
    <AlbumHero {...album} details={describePressing(album)} />
  );
  return (
    <AlbumColorsProvider album={album}>
      <StackScreen title="Learn this record" aside={aside} isFullyTinted>
        {album ? (
          <SideChooser album={album} />
        ) : error ? (
          <ScreenScrollView>
            <LookupErrorState error={error} onRetry={() => void refetch()} />
          </ScreenScrollView>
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
