import type { Album } from '@/lib/api/api-types';

import type { Listening } from './listening';
import type { ListeningDependencies } from './listening-dependencies';
import type { PlayRecorder } from './play-recorder';
import type { SessionStore } from './session-store';
import { findSongOnAlbum } from './session/layout';
import { selectNowPlaying } from './session/select-now-playing';
import type { AlbumChoice } from './session/session-event';

type SessionActions = Pick<
  Listening,
  | 'flipSide'
  | 'retryRecognition'
  | 'beginCorrection'
  | 'changeAlbum'
  | 'startTrack'
  | 'startSide'
  | 'stopEnrolling'
  | 'endSession'
>;

/** The match that the user has called wrong, until they choose the right album or cancel. */
interface Correction {
  wrongAlbumId: string;
  wrongPlayId: number;
}

/** The user's commands. Each one that names an album goes through the quota. */
export function createSessionActions(
  { getState, dispatch }: SessionStore,
  quota: ListeningDependencies['quota'],
  playRecorder: PlayRecorder,
): SessionActions {
  let correction: Correction | null = null;

  /** Claims `album` in place of the current one, which returns the record that it just took. */
  function claimInstead(album: Album): AlbumChoice {
    const currentAlbumId = getState().record?.albumId ?? album.id;
    return { album, isOverLimit: !quota.moveRecordUse(currentAlbumId, album.id) };
  }

  /** Claims an album that is started by hand. A correction also takes the wrong one out of history. */
  function acceptChoice(album: Album): AlbumChoice {
    if (correction === null || correction.wrongAlbumId !== getState().record?.albumId) {
      return { album, isOverLimit: !quota.claimRecord(album.id) };
    }
    playRecorder.reassignPlays(album, correction.wrongPlayId);
    return { ...claimInstead(album), rejectedAlbumId: correction.wrongAlbumId };
  }

  return {
    flipSide: () => dispatch({ type: 'flipRequested' }),
    retryRecognition: () => dispatch({ type: 'retryRequested' }),
    stopEnrolling: () => dispatch({ type: 'enrollmentStopped' }),
    endSession: () => dispatch({ type: 'sessionEnded' }),
    beginCorrection() {
      const { song, status } = selectNowPlaying(getState());
      const { record, lastPlayId } = getState();
      // After Not found, the song on screen is an earlier one that nobody has called wrong.
      if (record !== null && song !== null && status !== 'notFound') {
        correction = { wrongAlbumId: record.albumId, wrongPlayId: lastPlayId };
      }
      return () => {
        correction = null;
      };
    },
    changeAlbum(album) {
      const { playback } = getState();
      if (playback === null || findSongOnAlbum(album, playback) === null) return false;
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
