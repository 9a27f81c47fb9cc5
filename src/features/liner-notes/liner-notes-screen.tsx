import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState, LoadingState } from '@/components/ui/empty-state';
import { StackScreen } from '@/components/ui/screen';
import { useRuntime } from '@/runtime/runtime-context';

import { NotesNotices } from './notes-notices';
import { NotesReader } from './notes-reader';
import { useLinerNotes, type LinerNotesResult } from './use-liner-notes';

function NotesBody({
  result,
  trackPosition,
}: {
  result: LinerNotesResult;
  trackPosition?: number;
}): ReactElement {
  const retryButton = <Button label="Try again" variant="secondary" onPress={result.retry} />;
  switch (result.status) {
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
    case 'loaded':
      return (
        <NotesReader
          notes={result.notes}
          trackPosition={trackPosition}
          notices={
            <NotesNotices
              notes={result.notes}
              savedAtMs={result.savedAtMs}
              onRetry={result.retry}
            />
          }
        />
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
  const { remoteStore } = useRuntime().linerNotes;

  useEffect(() => {
    remoteStore.setState({ openAlbum: { albumId, sourceId }, scrollFraction: 0 });
    return () => remoteStore.setState({ openAlbum: null });
  }, [remoteStore, albumId, sourceId]);

  return (
    <StackScreen title="Liner Notes">
      <NotesBody result={result} trackPosition={Number(params.trackPosition) || undefined} />
    </StackScreen>
  );
}
