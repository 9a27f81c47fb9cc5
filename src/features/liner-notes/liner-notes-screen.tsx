import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { LoadingState } from '@/components/ui/loading-state';
import { ScreenScrollView, StackScreen } from '@/components/ui/screen';
import { AlbumColorsProvider } from '@/features/albums/album-colors-provider';
import { AlbumHero } from '@/features/albums/album-hero';
import { useTvDisplay } from '@/features/tv-display/use-tv-display';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';
import { useRuntime } from '@/runtime/runtime-context';

import { describeAlbum } from './describe-album';
import { NotesNotices } from './notes-notices';
import { NotesReader } from './notes-reader';
import { useLinerNotes, type LinerNotesResult } from './use-liner-notes';

function NotesPlaceholder({
  status,
  retry,
}: Exclude<LinerNotesResult, { status: 'loaded' }>): ReactElement {
  const retryButton = <Button label="Try again" variant="secondary" onPress={retry} />;
  switch (status) {
    case 'loading':
      return <LoadingState label="Opening the sleeve" />;
    case 'offline':
      return (
        <EmptyState
          icon="cloud-offline"
          title="Notes unavailable offline"
          message="Notes are saved on this device once you play or open an album online."
        >
          {retryButton}
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState
          icon="alert"
          title="The notes didn’t load"
          message="Their sources aren’t answering right now."
        >
          {retryButton}
        </EmptyState>
      );
  }
}

export function LinerNotesScreen(): ReactElement {
  const params = useLocalSearchParams<{
    albumId: string;
    sourceId?: string;
    trackPosition?: string;
  }>();
  const { albumId } = params;
  const sourceId = Number(params.sourceId) || null;
  const result = useLinerNotes({ albumId, sourceId });
  const isOnTv = useTvDisplay((state) => state.isPresenting);
  const hasTwoColumns = useHasTwoColumns();
  const { remoteStore } = useRuntime().linerNotes;

  useEffect(() => {
    remoteStore.setState({ openAlbum: { albumId, sourceId }, scrollFraction: 0 });
    return () => remoteStore.setState({ openAlbum: null });
  }, [remoteStore, albumId, sourceId]);

  const notes = result.status === 'loaded' ? result.notes : undefined;
  const hero = notes && <AlbumHero {...notes} details={describeAlbum(notes)} />;
  return (
    <AlbumColorsProvider album={notes}>
      <StackScreen
        title={isOnTv ? 'Liner Notes · On TV' : 'Liner Notes'}
        aside={hasTwoColumns && hero}
        isFullyTinted
      >
        {result.status === 'loaded' ? (
          <NotesReader
            notes={result.notes}
            trackPosition={Number(params.trackPosition) || undefined}
            header={
              <>
                {!hasTwoColumns && hero}
                <NotesNotices
                  notes={result.notes}
                  savedAtMs={result.savedAtMs}
                  onRetry={result.retry}
                />
              </>
            }
          />
        ) : (
          <ScreenScrollView>
            <NotesPlaceholder {...result} />
          </ScreenScrollView>
        )}
      </StackScreen>
    </AlbumColorsProvider>
  );
}
