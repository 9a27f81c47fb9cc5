import type { Album } from '@/lib/api/api-types';

import type { Listening } from './listening';
import type { ListeningDependencies } from './listening-dependencies';
import type { SessionStore } from './session-store';
import { findSongOnAlbum } from './session/layout';
import { selectStatus } from './session/select-now-playing';
import type { AlbumChoice } from './session/session-event';

type SessionActions = Pick<
  Listening,
  | 'flipSide'
  | 'retryRecognition'
  | 'changeAlbum'
  | 'startTrack'
  | 'startSide'
  | 'stopEnrolling'
  | 'endSession'
>;

/** The user's commands. Each one that names an album goes through the quota. */
export function createSessionActions(
  { getState, dispatch }: SessionStore,
  quota: ListeningDependencies['quota'],
): SessionActions {
  /** Claims `album` in place of the current one, which returns the record that it just took. */
  function claimInstead(album: Album): AlbumChoice {
    const currentAlbumId = getState().record?.albumId ?? album.id;
    return { album, isOverLimit: !quota.moveRecordUse(currentAlbumId, album.id) };
  }

  /** A choice made while a matched album is on screen says that the match was wrong. */
  function claimChoice(album: Album): AlbumChoice {
    const session = getState();
    const isCorrection =
      session.record?.origin === 'matched' && selectStatus(session) === 'playing';
    return isCorrection
      ? claimInstead(album)
      : { album, isOverLimit: !quota.claimRecord(album.id) };
  }

  return {
    flipSide: () => dispatch({ type: 'flipRequested' }),
    retryRecognition: () => dispatch({ type: 'retryRequested' }),
    stopEnrolling: () => dispatch({ type: 'enrollmentStopped' }),
    endSession: () => dispatch({ type: 'sessionEnded' }),
    changeAlbum(album) {
      const { playback } = getState();
      if (playback === null || findSongOnAlbum(album, playback) === null) return false;
      dispatch({ type: 'albumChanged', ...claimInstead(album) });
      return true;
    },
    startTrack(album, trackPosition) {
      const choice = claimChoice(album);
      dispatch({ type: 'trackChosen', trackPosition, ...choice });
      return !choice.isOverLimit;
    },
    startSide(album, sideLabel, { isEnrolling }) {
      const choice = claimChoice(album);
      dispatch({ type: 'sideChosen', sideLabel, isEnrolling, ...choice });
      return !choice.isOverLimit;
    },
  };
}
