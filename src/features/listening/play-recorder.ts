import { shallow } from 'zustand/shallow';

import type { PlayAlbumFields } from '@/features/history/play';

import type { ListeningDependencies } from './listening-dependencies';
import type { SessionStore } from './session-store';
import { listTracks } from './session/layout';
import type { CurrentRecord, Session } from './session/session';
import { findTrackByTitle } from './session/track-titles';

/** Enough for a double album, and a limit for a record that is played all evening. */
const MAX_CORRECTABLE_PLAY_COUNT = 30;

interface WrittenPlay {
  sessionPlayId: number;
  title: string;
  albumFields: PlayAlbumFields;
  historyId: Promise<string>;
}

function getAlbumFields({ albumId, sourceId, title, album }: CurrentRecord): PlayAlbumFields {
  return {
    albumId: album?.id ?? albumId,
    sourceId,
    albumTitle: title,
    artUrl: album?.artUrl ?? null,
  };
}

/** The first lookup is awaited, because it brings the cover and the printed title. */
function isReadyForHistory({ isOverLimit, lookup }: CurrentRecord): boolean {
  return !isOverLimit && (lookup.phase !== 'loading' || lookup.hasFailedBefore);
}

/**
 * Writes each of the session's plays once, and corrects this record's plays when its album loads
 * late or the user chooses another. Returns the unsubscriber.
 */
export function recordPlays(
  sessionStore: SessionStore,
  history: ListeningDependencies['history'],
): () => void {
  let writtenPlays: WrittenPlay[] = [];

  function correctPlays({ album }: CurrentRecord, albumFields: PlayAlbumFields): void {
    const lastPlay = writtenPlays.at(-1);
    writtenPlays = writtenPlays.flatMap((play) => {
      const track = album && findTrackByTitle(listTracks(album), play.title, null);
      if (track === null && play !== lastPlay) return [];
      const trackFields = track && { trackTitle: track.title, artist: track.artist };
      void play.historyId.then((id) => history.correctPlay(id, { ...albumFields, ...trackFields }));
      return [{ ...play, albumFields }];
    });
  }

  function updateHistory({ record, play, mode }: Session): void {
    if (record === null || play === null || !isReadyForHistory(record)) return;
    const albumFields = getAlbumFields(record);
    const lastPlay = writtenPlays.at(-1);
    const isSameAlbum = shallow(lastPlay?.albumFields, albumFields);
    if (lastPlay?.sessionPlayId === play.id) {
      if (!isSameAlbum) correctPlays(record, albumFields);
      return;
    }

    const historyId = history.recordPlay({
      ...albumFields,
      playedAt: Math.round(play.startedAtMs),
      trackTitle: play.title,
      artist: play.artist,
      mode,
    });
    const earlierPlays = isSameAlbum ? writtenPlays.slice(1 - MAX_CORRECTABLE_PLAY_COUNT) : [];
    writtenPlays = [
      ...earlierPlays,
      { sessionPlayId: play.id, title: play.title, albumFields, historyId },
    ];
  }

  // An earlier subscriber may have dispatched, which makes the listener's argument stale.
  return sessionStore.subscribe(() => updateHistory(sessionStore.getState()));
}
