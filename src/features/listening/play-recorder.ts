import { shallow } from 'zustand/shallow';

import { listTracks } from '@/features/albums/list-tracks';
import type { PlayAlbumFields } from '@/features/history/play';
import type { Album, Track } from '@/lib/api/api-types';

import type { ListeningDependencies } from './listening-dependencies';
import type { SessionStore } from './session-store';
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

function getAlbumFields({
  albumId,
  sourceId,
  title,
  album,
}: Pick<CurrentRecord, 'albumId' | 'sourceId' | 'title' | 'album'>): PlayAlbumFields {
  return {
    albumId: album?.id ?? albumId,
    sourceId,
    albumTitle: title,
    artUrl: album?.artUrl ?? null,
  };
}

function findPlayedTrack(album: Album, { title }: WrittenPlay): Track | null {
  return findTrackByTitle(listTracks(album), title, null);
}

/** The first lookup is awaited, because it brings the cover and the printed title. */
function isReadyForHistory({ isOverLimit, lookup }: CurrentRecord): boolean {
  return !isOverLimit && (lookup.phase !== 'loading' || lookup.hasFailedBefore);
}

export interface PlayRecorder {
  /** Moves this record's plays to `album`, and deletes `wrongPlayId` if `album` lacks its song. */
  reassignPlays(album: Album, wrongPlayId: number): void;
  stop(): void;
}

/**
 * Writes each of the session's plays once, and corrects this record's plays when its album loads
 * late or the user chooses another.
 */
export function createPlayRecorder(
  sessionStore: SessionStore,
  history: ListeningDependencies['history'],
): PlayRecorder {
  let writtenPlays: WrittenPlay[] = [];

  function correctPlay(
    play: WrittenPlay,
    albumFields: PlayAlbumFields,
    track: Track | null,
  ): WrittenPlay {
    const trackFields = track && { trackTitle: track.title, artist: track.artist };
    void play.historyId.then((id) => history.correctPlay(id, { ...albumFields, ...trackFields }));
    return { ...play, albumFields };
  }

  function correctPlays({ album }: CurrentRecord, albumFields: PlayAlbumFields): void {
    const lastPlay = writtenPlays.at(-1);
    writtenPlays = writtenPlays.flatMap((play) => {
      const track = album && findPlayedTrack(album, play);
      return track === null && play !== lastPlay ? [] : correctPlay(play, albumFields, track);
    });
  }

  function reassignPlays(album: Album, wrongPlayId: number): void {
    const albumFields = getAlbumFields({ ...album, albumId: album.id, album });
    writtenPlays = writtenPlays.flatMap((play) => {
      const track = findPlayedTrack(album, play);
      if (track !== null) return correctPlay(play, albumFields, track);
      if (play.sessionPlayId === wrongPlayId) void play.historyId.then(history.retractPlay);
      return [];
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
  const stop = sessionStore.subscribe(() => updateHistory(sessionStore.getState()));
  return { reassignPlays, stop };
}
