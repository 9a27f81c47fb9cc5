import type { Album } from '@/lib/api/api-types';

import type { Listening } from './listening';
import type { ListeningDependencies } from './listening-dependencies';
import type { PlayRecorder } from './play-recorder';
import type { SessionStore } from './session-store';
import { findSongOnAlbum } from './session/layout';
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

/** "Wrong album?" was answered with an album that lacks the song, so the track is still to be chosen. */
interface PendingCorrection {
  wrongAlbumId: string;
  wrongPlayId: number;
  chosenAlbumId: string;
}

/** The user's commands. Each one that names an album goes through the quota. */
export function createSessionActions(
  { getState, dispatch }: SessionStore,
  quota: ListeningDependencies['quota'],
  playRecorder: PlayRecorder,
): SessionActions {
  let pendingCorrection: PendingCorrection | null = null;

  /** Claims `album` in place of the current one, which returns the record that it just took. */
  function claimInstead(album: Album): AlbumChoice {
    const currentAlbumId = getState().record?.albumId ?? album.id;
    return { album, isOverLimit: !quota.moveRecordUse(currentAlbumId, album.id) };
  }

  /** Claims an album that is started by hand. A correction also takes the wrong one out of history. */
  function acceptChoice(album: Album): AlbumChoice {
    const correction = pendingCorrection;
    pendingCorrection = null;
    const isCorrection =
      correction?.chosenAlbumId === album.id &&
      correction.wrongAlbumId === getState().record?.albumId;
    if (!isCorrection) return { album, isOverLimit: !quota.claimRecord(album.id) };
    playRecorder.reassignPlays(album, correction.wrongPlayId);
    return claimInstead(album);
  }

  return {
    flipSide: () => dispatch({ type: 'flipRequested' }),
    retryRecognition: () => dispatch({ type: 'retryRequested' }),
    stopEnrolling: () => dispatch({ type: 'enrollmentStopped' }),
    endSession: () => dispatch({ type: 'sessionEnded' }),
    changeAlbum(album) {
      const { record, playback, lastPlayId } = getState();
      pendingCorrection = null;
      if (record === null || playback === null) return false;
      if (findSongOnAlbum(album, playback) === null) {
        pendingCorrection = {
          wrongAlbumId: record.albumId,
          wrongPlayId: lastPlayId,
          chosenAlbumId: album.id,
        };
        return false;
      }
      dispatch({ type: 'albumChanged', ...claimInstead(album) });
      return true;
    },
    startTrack(album, trackPosition) {
      const choice = acceptChoice(album);
      dispatch({ type: 'trackChosen', trackPosition, ...choice });
      return !choice.isOverLimit;
    },
    startSide(album, sideLabel, { isEnrolling }) {
      const choice = acceptChoice(album);
      dispatch({ type: 'sideChosen', sideLabel, isEnrolling, ...choice });
      return !choice.isOverLimit;
    },
  };
}
