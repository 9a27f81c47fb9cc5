import {
  changeAlbum,
  chooseSide,
  chooseTrack,
  endSession,
  expirePendingSide,
  flipSide,
  startPendingSide,
  stopEnrolling,
} from './manual-sessions';
import { applyAlbum, applyMatch, failAlbumLookup, retryAlbumLookup } from './matches';
import { applyGate, closeCapture, enterIdleAfterSilence, openCapture } from './music-activity';
import { advancePlayback } from './playback';
import {
  clearWait,
  completeSample,
  dropSilentSample,
  expireQuery,
  failAttempt,
  isAwaitingResponse,
  startDueQuery,
  waitAfterRateLimit,
} from './schedule';
import type { TimedEvent } from './session-event';
import { updateRecord, type Session } from './session';

/** The rules that the passing of time triggers, in the order in which they apply. */
const CLOCK_RULES: ((session: Session, nowMs: number) => Session)[] = [
  expirePendingSide,
  startPendingSide,
  advancePlayback,
  expireQuery,
  dropSilentSample,
  enterIdleAfterSilence,
  retryAlbumLookup,
  startDueQuery,
];

function applyClockRules(session: Session, nowMs: number): Session {
  return CLOCK_RULES.reduce((next, applyRule) => applyRule(next, nowMs), session);
}

function applyEvent(session: Session, event: TimedEvent): Session {
  const nowMs = event.atMs;
  switch (event.type) {
    case 'tick':
      return session;
    case 'gateRead':
      return applyGate(session, event.gate, nowMs);
    case 'settingsChanged': {
      const next = { ...session, mode: event.mode, isMicOn: event.isMicOn };
      return event.isMicOn ? next : closeCapture(next, nowMs);
    }
    case 'captureOpened':
      return session.isMicOn ? openCapture(session, nowMs) : session;
    case 'captureClosed':
      return closeCapture(session, nowMs);
    case 'sampleCompleted':
      return completeSample(session, event.sampleEndedAtMs, nowMs);
    case 'matched':
      return applyMatch(session, event, nowMs);
    case 'queryFailed':
      if (!isAwaitingResponse(session, event.queryId)) return session;
      return failAttempt(session, event.reason, nowMs);
    case 'queryRateLimited':
      if (!isAwaitingResponse(session, event.queryId)) return session;
      return waitAfterRateLimit(session, nowMs);
    case 'albumLoaded':
      return applyAlbum(session, event.albumId, event.album);
    case 'albumLookupFailed':
      return failAlbumLookup(session, event.albumId, nowMs);
    case 'limitLifted':
      return updateRecord(session, { isOverLimit: false });
    case 'retryRequested':
      return clearWait(session);
    case 'flipRequested':
      return flipSide(session, nowMs);
    case 'albumChanged':
      return changeAlbum(session, event);
    case 'trackChosen':
      return chooseTrack(session, event, event.trackPosition, nowMs);
    case 'sideChosen':
      return chooseSide(session, event, nowMs);
    case 'enrollmentStopped':
      return stopEnrolling(session);
    case 'sessionEnded':
      return endSession(session);
  }
}

/** Returns `session` itself when nothing changed, which is the case for most buffers. */
export function reduceSession(session: Session, event: TimedEvent): Session {
  // Time passes before the event, so that a response which comes after the timeout finds no query.
  const current = applyClockRules(session, event.atMs);
  return applyClockRules(applyEvent(current, event), event.atMs);
}
