import { getTrackEndMs, hasPlaybackRunOut, stopPlayback } from './playback';
import {
  estimateLeadInMs,
  isEnrolling,
  isManualSidePlaying,
  updateSchedule,
  type FailureReason,
  type Session,
} from './session';
import {
  BOUNDARY_QUERY_DELAY_MS,
  BOUNDARY_TOLERANCE_MS,
  GAP_QUERY_INTERVAL_MS,
  GATE_WINDOW_MS,
  MAX_ATTEMPT_COUNT,
  NEEDLE_MOVE_SILENCE_MS,
  NOT_FOUND_RETRY_MS,
  QUERY_TIMEOUT_MS,
  TRACK_GAP_MS,
} from './timing';

export function isAwaitingResponse({ schedule }: Session, queryId: number): boolean {
  return schedule.query?.id === queryId && schedule.query.phase === 'awaitingResponse';
}

export function hasExhaustedAttempts({ schedule }: Session): boolean {
  return schedule.failedAttemptCount >= MAX_ATTEMPT_COUNT;
}

/** Drops the query in progress and the failures, so that the next open gate starts a query. */
export function clearWait(session: Session): Session {
  return updateSchedule(session, { query: null, dueAtMs: 0, failedAttemptCount: 0 });
}

/** The time of the query that samples the next track, or null when no boundary lies ahead. */
function getBoundaryQueryMs({ playback }: Session, nowMs: number): number | null {
  const dueAtMs = playback && getTrackEndMs(playback) + BOUNDARY_QUERY_DELAY_MS;
  return dueAtMs !== null && dueAtMs > nowMs ? dueAtMs : null;
}

export function waitOutTrack(session: Session, nowMs: number): Session {
  const dueAtMs = getBoundaryQueryMs(session, nowMs) ?? nowMs;
  return updateSchedule(session, { query: null, dueAtMs, failedAttemptCount: 0 });
}

export function waitAfterRateLimit(session: Session, nowMs: number): Session {
  const dueAtMs = getBoundaryQueryMs(session, nowMs) ?? nowMs + NOT_FOUND_RETRY_MS;
  return updateSchedule(session, { query: null, dueAtMs });
}

export function failAttempt(session: Session, reason: FailureReason, nowMs: number): Session {
  const failed = updateSchedule(session, {
    query: null,
    failedAttemptCount: Math.min(session.schedule.failedAttemptCount + 1, MAX_ATTEMPT_COUNT),
    lastFailureReason: reason,
  });
  const boundaryQueryMs = getBoundaryQueryMs(session, nowMs);
  // A side that was started by hand is probably not indexed, so one attempt a track is enough.
  if (isManualSidePlaying(session) && boundaryQueryMs !== null) {
    return updateSchedule(failed, { dueAtMs: boundaryQueryMs });
  }
  if (!hasExhaustedAttempts(failed)) return failed;

  const dueAtMs = Math.min(boundaryQueryMs ?? Infinity, nowMs + NOT_FOUND_RETRY_MS);
  const waiting = updateSchedule(failed, { dueAtMs });
  return hasPlaybackRunOut(waiting, nowMs) ? stopPlayback(waiting) : waiting;
}

export function expireQuery(session: Session, nowMs: number): Session {
  const { query } = session.schedule;
  const hasTimedOut =
    query?.phase === 'awaitingResponse' && nowMs - query.sentAtMs >= QUERY_TIMEOUT_MS;
  return hasTimedOut ? failAttempt(session, 'serverUnreachable', nowMs) : session;
}

/** A sample that is mostly silence would waste an attempt, so it starts again with the music. */
export function dropSilentSample(session: Session, nowMs: number): Session {
  const silenceMs = nowMs - (session.music.stoppedAtMs ?? nowMs);
  const isSilent =
    session.schedule.query?.phase === 'sampling' && silenceMs >= NEEDLE_MOVE_SILENCE_MS;
  return isSilent ? updateSchedule(session, { query: null }) : session;
}

export function startDueQuery(session: Session, nowMs: number): Session {
  const { schedule, music, pendingSide } = session;
  const isDue = schedule.query === null && nowMs >= schedule.dueAtMs && music.isGateOpen;
  if (!isDue || pendingSide !== null || isEnrolling(session)) return session;
  const id = schedule.lastQueryId + 1;
  // The lead-in stops short of the track that the schedule has just waited out.
  const extraMs = Math.min(
    estimateLeadInMs(music, nowMs) - GATE_WINDOW_MS,
    nowMs - schedule.dueAtMs,
  );
  const leadInMs = GATE_WINDOW_MS + Math.max(extraMs, 0);
  return updateSchedule(session, { query: { id, phase: 'sampling', leadInMs }, lastQueryId: id });
}

export function completeSample(session: Session, sampleEndedAtMs: number, nowMs: number): Session {
  const { query } = session.schedule;
  if (query?.phase !== 'sampling') return session;
  return updateSchedule(session, {
    query: { id: query.id, phase: 'awaitingResponse', sentAtMs: nowMs, sampleEndedAtMs },
  });
}

function isNewTrackAfterGap(session: Session, gapStartMs: number, gapMs: number): boolean {
  // In Not found the boundaries are unknown, so every gap may be one.
  if (hasExhaustedAttempts(session) && !isManualSidePlaying(session)) return gapMs >= TRACK_GAP_MS;
  const isWellBeforeEnd =
    gapStartMs < session.schedule.dueAtMs - BOUNDARY_QUERY_DELAY_MS - BOUNDARY_TOLERANCE_MS;
  return gapMs >= NEEDLE_MOVE_SILENCE_MS && isWellBeforeEnd;
}

/** Brings the next query forward when music resumes after a gap that may hide a new track. */
export function rescheduleAfterGap(
  session: Session,
  gapStartMs: number,
  gapEndMs: number,
): Session {
  const { query, dueAtMs, lastGapQueryAtMs } = session.schedule;
  const gapMs = gapEndMs - gapStartMs;
  // The answer would describe the music before the gap.
  if (query !== null && gapMs >= NEEDLE_MOVE_SILENCE_MS) {
    return updateSchedule(session, { query: null });
  }
  if (!isNewTrackAfterGap(session, gapStartMs, gapMs)) return session;

  const gateOpenMs = gapEndMs + GATE_WINDOW_MS;
  const allowedAtMs = Math.max(gateOpenMs, (lastGapQueryAtMs ?? -Infinity) + GAP_QUERY_INTERVAL_MS);
  if (allowedAtMs >= dueAtMs) return session;
  return updateSchedule(session, { dueAtMs: allowedAtMs, lastGapQueryAtMs: allowedAtMs });
}
