import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { TrackList } from '@/features/albums/track-list';
import { getLinerNotesHref } from '@/features/liner-notes/liner-notes-href';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { useSetting } from '@/features/settings/use-setting';

export function CurrentTrackList(): ReactElement | null {
  const router = useRouter();
  const mode = useSetting('mode');
  const album = useNowPlaying((nowPlaying) => nowPlaying.album);
  const currentPosition = useNowPlaying((nowPlaying) => nowPlaying.track?.position);
  if (album === null || mode === 'radio') return null;
  return (
    <TrackList
      album={album}
      hasSides={mode === 'vinyl'}
      currentPosition={currentPosition}
      trackHint="Opens the liner notes"
      onTrackPress={(track) =>
        router.push(
          getLinerNotesHref({ albumId: album.id, sourceId: album.sourceId }, track.position),
        )
      }
    />
  );
}
