import { getTrackEndMs, hasPlaybackRunOut, stopPlayback } from './playback';
import { skipPause } from './plays';
import { clearWait, rescheduleAfterGap } from './schedule';
import type { GateState } from './session-event';
import {
  estimateLeadInMs,
  isCapturing,
  isMusicPlaying,
  updateSchedule,
  type MusicActivity,
  type Session,
} from './session';
import { GATE_RELEASE_MS, IDLE_TIMEOUT_MS, NEEDLE_MOVE_SILENCE_MS, TRACK_GAP_MS } from './timing';

function updateMusic(session: Session, changes: Partial<MusicActivity>): Session {
  return { ...session, music: { ...session.music, ...changes } };
}

function resumeMusic(session: Session, stoppedAtMs: number, nowMs: number): Session {
  const resumedAtMs = Math.max(nowMs - estimateLeadInMs(session.music, nowMs), stoppedAtMs);
  if (session.music.startedAtMs !== null && resumedAtMs - stoppedAtMs < TRACK_GAP_MS) {
    return updateMusic(session, { stoppedAtMs: null });
  }
  const resumed = updateMusic(session, { stoppedAtMs: null, startedAtMs: resumedAtMs });
  return rescheduleAfterGap(
    skipPause(resumed, resumedAtMs - stoppedAtMs),
    stoppedAtMs,
    resumedAtMs,
  );
}

export function applyGate(session: Session, gate: GateState, nowMs: number): Session {
  if (!isCapturing(session)) return session;
  const { music } = session;
  let next = session;

  const audibleSinceMs = gate.isAudible ? (music.audibleSinceMs ?? nowMs) : null;
  if (gate.isOpen !== music.isGateOpen || audibleSinceMs !== music.audibleSinceMs) {
    next = updateMusic(next, { isGateOpen: gate.isOpen, audibleSinceMs });
  }

  // Only the strict gate leaves Idle, so that speech never does.
  if (gate.isOpen && next.isIdle) next = { ...next, isIdle: false };
  const hasMusic = gate.isOpen || (gate.isMusicSustained && gate.isAudible && !next.isIdle);
  if (hasMusic && music.stoppedAtMs !== null) return resumeMusic(next, music.stoppedAtMs, nowMs);
  if (hasMusic || !isMusicPlaying(next)) return next;
  return updateMusic(next, { stoppedAtMs: nowMs - GATE_RELEASE_MS });
}

export function openCapture(session: Session, nowMs: number): Session {
  if (session.captureClosedAtMs === null) return session;
  const opened = updateMusic({ ...session, captureClosedAtMs: null }, { stoppedAtMs: nowMs });
  // The needle may have moved while nothing was heard.
  return nowMs - session.captureClosedAtMs >= NEEDLE_MOVE_SILENCE_MS ? clearWait(opened) : opened;
}

export function closeCapture(session: Session, nowMs: number): Session {
  if (!isCapturing(session)) return session;
  const closed = updateMusic(
    { ...session, captureClosedAtMs: nowMs },
    { isGateOpen: false, audibleSinceMs: null, stoppedAtMs: session.music.stoppedAtMs ?? nowMs },
  );
  return updateSchedule(closed, { query: null });
}

/** The time since which nothing is known to have played, or null while something plays. */
function getSilenceStartMs(session: Session, nowMs: number): number | null {
  const { playback, music } = session;
  if (isCapturing(session)) return music.stoppedAtMs;
  // Without the microphone, only the clock says that a record is playing.
  if (playback === null) return -Infinity;
  return hasPlaybackRunOut(session, nowMs) ? getTrackEndMs(playback) : null;
}

export function enterIdleAfterSilence(session: Session, nowMs: number): Session {
  if (session.isIdle) return session;
  const silenceStartMs = getSilenceStartMs(session, nowMs);
  if (silenceStartMs === null || nowMs - silenceStartMs < IDLE_TIMEOUT_MS) return session;
  const isAwaitingFlip = session.pendingSide !== null;
  return { ...clearWait(stopPlayback(session)), isIdle: true, isAwaitingFlip };
}

/** Leaves Idle on the user's word, and gives the music the full timeout to be heard. */
export function leaveIdle(session: Session, nowMs: number): Session {
  const active = { ...session, isIdle: false };
  return isMusicPlaying(session) ? active : updateMusic(active, { stoppedAtMs: nowMs });
}
