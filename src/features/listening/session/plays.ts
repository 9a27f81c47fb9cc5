import type { Playback, Session, SessionPlay } from './session';
import { BOUNDARY_TOLERANCE_MS, SAMPLE_DURATION_MS } from './timing';
import { isSameSongTitle } from './track-titles';

/** True when `playback`, heard at `offsetMs`, is the play that history already holds. */
function isSamePlay(play: SessionPlay, playback: Playback, offsetMs: number): boolean {
  if (!isSameSongTitle(play.title, playback.title)) return false;
  const startShiftMs = playback.startedAtMs - play.startedAtMs;
  if (Math.abs(startShiftMs) < SAMPLE_DURATION_MS) return true;
  // After a pause or a skip the track is further on. A restart is heard within its first sample.
  const isFurtherOn = offsetMs > Math.max(play.offsetMs, SAMPLE_DURATION_MS) + SAMPLE_DURATION_MS;
  return isFurtherOn && startShiftMs < play.durationMs - BOUNDARY_TOLERANCE_MS;
}

/** Takes a pause out of the latest play, so that the rest of its track is not a second play. */
export function skipPause(session: Session, pauseMs: number): Session {
  const { play } = session;
  return { ...session, play: play && { ...play, startedAtMs: play.startedAtMs + pauseMs } };
}

/** Adds the current track to history. */
export function startPlay(session: Session, offsetMs: number): Session {
  if (session.playback === null) return session;
  const { title, artist, startedAtMs, durationMs } = session.playback;
  const id = session.lastPlayId + 1;
  return {
    ...session,
    lastPlayId: id,
    play: { id, title, artist, startedAtMs, durationMs, offsetMs },
  };
}

/** Adds the current track to history, unless the latest entry is this play of it. */
export function countPlay(session: Session, offsetMs: number): Session {
  const { play, playback } = session;
  if (play === null || playback === null || !isSamePlay(play, playback, offsetMs)) {
    return startPlay(session, offsetMs);
  }
  const { title, startedAtMs } = playback;
  return { ...session, play: { ...play, title, startedAtMs, offsetMs } };
}
