import { listTracks } from '@/features/albums/list-tracks';
import type { Track } from '@/lib/api/api-types';

import { findNextSide, locateCurrentTrack, type TrackLocation } from './layout';
import { startPlay } from './plays';
import {
  getEffectiveMode,
  isCapturing,
  isEnrolling,
  isManualRecord,
  isMusicPlaying,
  updateSchedule,
  type Playback,
  type Session,
} from './session';
import { RUN_OUT_SILENCE_MS } from './timing';

export function createPlayback(track: Track, startedAtMs: number, speedRatio: number): Playback {
  return {
    title: track.title,
    artist: track.artist,
    trackPosition: track.position,
    matchedPosition: track.position,
    startedAtMs,
    durationMs: track.durationMs,
    speedRatio,
    isEndEstimated: track.isDurationEstimated,
    sideEndedAtMs: null,
  };
}

export function getTrackEndMs({ startedAtMs, durationMs, speedRatio }: Playback): number {
  return startedAtMs + durationMs / speedRatio;
}

/** Null when the order of tracks is unknown: in Radio and Playlist modes, or without an album. */
function locateInSequence(session: Session): TrackLocation | null {
  const mode = getEffectiveMode(session);
  return mode === 'vinyl' || mode === 'cd' ? locateCurrentTrack(session) : null;
}

function findNextTrack(session: Session, { album, side, track }: TrackLocation): Track | null {
  const tracks = getEffectiveMode(session) === 'vinyl' ? side.tracks : listTracks(album);
  return tracks[tracks.indexOf(track) + 1] ?? null;
}

/** True when the clock no longer says what is playing: the side or a lone song is over. */
export function hasPlaybackRunOut(session: Session, nowMs: number): boolean {
  const { playback } = session;
  if (playback === null) return true;
  if (playback.sideEndedAtMs !== null) return true;
  return locateInSequence(session) === null && nowMs >= getTrackEndMs(playback);
}

/** Clears the current track, and offers the next side if this one was played to its end. */
export function stopPlayback(session: Session): Session {
  const { playback } = session;
  if (playback === null) return session;
  const location = locateCurrentTrack(session);
  const isSideFinished =
    playback.isEndEstimated || location?.track === location?.side.tracks.at(-1);
  const offeredSideLabel = isSideFinished ? (findNextSide(session)?.label ?? null) : null;
  return { ...session, playback: null, offeredSideLabel };
}

function endSide(session: Session, playback: Playback, nowMs: number): Session {
  // Enrollment measures the side, so it does not trust printed durations either.
  const isEndUncertain = playback.isEndEstimated || isEnrolling(session);
  const silenceMs = nowMs - (session.music.stoppedAtMs ?? nowMs);
  if (isEndUncertain && isCapturing(session) && silenceMs < RUN_OUT_SILENCE_MS) return session;
  const endedPlayback = { ...playback, sideEndedAtMs: getTrackEndMs(playback) };
  return updateSchedule({ ...session, playback: endedPlayback }, { failedAttemptCount: 0 });
}

function startNextTrack(session: Session, playback: Playback, track: Track): Session {
  // Durations rarely include the gap, so a track starts no earlier than the music after it.
  const startedAtMs = Math.max(getTrackEndMs(playback), session.music.startedAtMs ?? 0);
  const nextPlayback = createPlayback(track, startedAtMs, playback.speedRatio);
  const isEndEstimated = playback.isEndEstimated || nextPlayback.isEndEstimated;
  const next = { ...session, playback: { ...nextPlayback, isEndEstimated } };
  return isManualRecord(session.record) && isMusicPlaying(session) ? startPlay(next, 0) : next;
}

/** Moves the highlight past every track boundary that the clock has crossed. */
export function advancePlayback(session: Session, nowMs: number): Session {
  const { playback } = session;
  if (playback?.sideEndedAtMs !== null || nowMs < getTrackEndMs(playback)) return session;
  const location = locateInSequence(session);
  if (location === null) return session;

  const nextTrack = findNextTrack(session, location);
  if (nextTrack === null) return endSide(session, playback, nowMs);
  // In silence the needle may have been lifted, so the next track waits for music.
  if (isCapturing(session) && !isMusicPlaying(session)) return session;
  return advancePlayback(startNextTrack(session, playback, nextTrack), nowMs);
}
