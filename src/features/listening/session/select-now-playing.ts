import type { NowPlaying, Progress, SessionStatus } from '../now-playing';
import { findNextSide, locateCurrentTrack } from './layout';
import { hasExhaustedAttempts } from './schedule';
import {
  getEffectiveMode,
  isManualSidePlaying,
  type CurrentRecord,
  type Playback,
  type Session,
} from './session';

const NOTHING_PLAYING = {
  song: null,
  album: null,
  hasAlbumLookupFailed: false,
  side: null,
  track: null,
  progress: null,
  nextSide: null,
  measuredSpeedRatio: null,
  otherAlbums: [],
} satisfies Partial<NowPlaying>;

export function isLimitReached({ record, playback, pendingSide }: Session): boolean {
  return record?.isOverLimit === true && (playback !== null || pendingSide !== null);
}

function selectStatus(session: Session): SessionStatus {
  const { playback, schedule } = session;
  if (!session.isMicOn) return 'micOff';
  if (isLimitReached(session)) return 'limitReached';
  if (session.pendingSide !== null) return 'listening';
  if (session.isIdle) return 'idle';
  if (hasExhaustedAttempts(session) && !isManualSidePlaying(session)) return 'notFound';
  if (playback?.sideEndedAtMs === null) return 'playing';
  if (schedule.query === null) return playback === null ? 'listening' : 'sideEnded';
  const isFirstSample = schedule.query.phase === 'sampling' && schedule.failedAttemptCount === 0;
  return isFirstSample ? 'listening' : 'identifying';
}

function selectProgress(session: Session, playback: Playback): Progress {
  const { speedRatio, sideEndedAtMs } = playback;
  const location = locateCurrentTrack(session);
  const span =
    getEffectiveMode(session) === 'vinyl' && location !== null
      ? {
          startedAtMs: playback.startedAtMs - location.track.offsetInSideMs / speedRatio,
          durationMs: location.side.durationMs,
          isDurationEstimated: location.side.tracks.some((track) => track.isDurationEstimated),
        }
      : {
          startedAtMs: playback.startedAtMs,
          durationMs: playback.durationMs,
          isDurationEstimated: playback.isEndEstimated,
        };
  // The measured last track may be shorter than the printed one, and the bar still ends full.
  const stoppedAtMs =
    sideEndedAtMs === null ? null : Math.ceil(span.startedAtMs + span.durationMs / speedRatio);
  return { ...span, speedRatio, stoppedAtMs };
}

function selectPlayback(
  session: Session,
  record: CurrentRecord,
  playback: Playback,
): Partial<NowPlaying> {
  const { albumId, sourceId, album, lookup } = record;
  const location = getEffectiveMode(session) === 'radio' ? null : locateCurrentTrack(session);
  return {
    song: {
      title: playback.title,
      artist: playback.artist,
      albumId: album?.id ?? albumId,
      sourceId,
      albumTitle: record.title,
    },
    album,
    hasAlbumLookupFailed:
      lookup.phase === 'failed' || (lookup.phase === 'loading' && lookup.hasFailedBefore),
    side: location?.side ?? null,
    track: location?.track ?? null,
    progress: selectProgress(session, playback),
    nextSide: findNextSide(session),
    measuredSpeedRatio: record.measuredSpeedRatio,
    otherAlbums: record.candidates.filter((candidate) => candidate.albumId !== albumId),
  };
}

function selectRecord(session: Session): Partial<NowPlaying> {
  const { record, playback, pendingSide } = session;
  if (record === null || record.isOverLimit) return {};
  if (playback !== null) return selectPlayback(session, record, playback);
  const nextSide = findNextSide(session);
  return nextSide !== null || pendingSide !== null ? { album: record.album, nextSide } : {};
}

export function selectNowPlaying(session: Session): NowPlaying {
  const status = selectStatus(session);
  return {
    ...NOTHING_PLAYING,
    ...selectRecord(session),
    status,
    isAwaitingFlip: session.isAwaitingFlip,
    notFoundReason: status === 'notFound' ? session.schedule.lastFailureReason : null,
  };
}
