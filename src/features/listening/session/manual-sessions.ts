import { findNextSide, findSide, findSongOnAlbum, locateTrack, mapPlaybackToAlbum } from './layout';
import { leaveIdle } from './music-activity';
import { createPlayback } from './playback';
import { countPlay, startPlay } from './plays';
import { clearWait } from './schedule';
import type { AlbumChoice } from './session-event';
import {
  isCapturing,
  isManualRecord,
  updateRecord,
  type CurrentRecord,
  type Session,
} from './session';
import { GATE_WINDOW_MS, LATE_FLIP_MS, PENDING_SIDE_TIMEOUT_MS } from './timing';

function createChosenRecord(
  { album, isOverLimit, rejectedAlbumId }: AlbumChoice,
  origin: CurrentRecord['origin'],
): CurrentRecord {
  return {
    albumId: album.id,
    sourceId: album.sourceId,
    title: album.title,
    album,
    lookup: { phase: 'loaded' },
    origin,
    isOverLimit,
    rejectedAlbumId: rejectedAlbumId ?? null,
    candidates: [],
    measuredSpeedRatio: null,
  };
}

function replaceRecord(session: Session, record: CurrentRecord | null): Session {
  const isSamePressing =
    record?.albumId === session.record?.albumId && record?.sourceId === session.record?.sourceId;
  return {
    ...clearWait(session),
    record,
    playback: null,
    pendingSide: null,
    offeredSideLabel: null,
    isAwaitingFlip: false,
    play: isSamePressing ? session.play : null,
  };
}

export function endSession(session: Session): Session {
  return { ...replaceRecord(session, null), isIdle: true };
}

export function stopEnrolling(session: Session): Session {
  if (session.record?.origin !== 'enrolling') return session;
  return updateRecord(session, { origin: 'manual' });
}

/** "Wrong album?": lays out the current song on another album or pressing. */
export function changeAlbum(session: Session, choice: AlbumChoice): Session {
  const { record, playback } = session;
  if (!record || !playback || findSongOnAlbum(choice.album, playback) === null) return session;
  const origin = record.origin === 'matched' ? 'corrected' : record.origin;
  const { candidates, measuredSpeedRatio } = record;
  return {
    ...clearWait(session),
    record: { ...createChosenRecord(choice, origin), candidates, measuredSpeedRatio },
    playback: mapPlaybackToAlbum(playback, choice.album),
  };
}

export function chooseTrack(
  session: Session,
  choice: AlbumChoice,
  trackPosition: number,
  nowMs: number,
): Session {
  const location = locateTrack(choice.album, trackPosition);
  if (location === null) return session;
  const chosen = replaceRecord(session, createChosenRecord(choice, 'manual'));
  const playback = createPlayback(location.track, nowMs, 1);
  return countPlay(leaveIdle({ ...chosen, playback }, nowMs), 0);
}

function startSide(session: Session, label: string, startedAtMs: number): Session {
  const track = findSide(session.record?.album ?? null, label)?.tracks[0];
  if (track === undefined) return { ...session, pendingSide: null, isAwaitingFlip: false };
  const playback = createPlayback(track, startedAtMs, 1);
  const started = { ...session, playback, pendingSide: null, isAwaitingFlip: false };
  return startPlay({ ...started, offeredSideLabel: null, isIdle: false }, 0);
}

function awaitSide(
  session: Session,
  label: string,
  earliestStartMs: number,
  nowMs: number,
): Session {
  const pendingSide = { label, earliestStartMs, expiresAtMs: nowMs + PENDING_SIDE_TIMEOUT_MS };
  return { ...clearWait(session), playback: null, pendingSide, isAwaitingFlip: true };
}

export function chooseSide(
  session: Session,
  choice: AlbumChoice & { sideLabel: string; isEnrolling: boolean },
  nowMs: number,
): Session {
  if (findSide(choice.album, choice.sideLabel) === null) return session;
  const origin = choice.isEnrolling && !choice.isOverLimit ? 'enrolling' : 'manual';
  const chosen = replaceRecord(session, createChosenRecord(choice, origin));
  // Without the microphone no music will be heard, so the side starts at once.
  if (!isCapturing(session) && origin === 'manual') {
    return startSide(chosen, choice.sideLabel, nowMs);
  }
  return awaitSide(chosen, choice.sideLabel, nowMs - GATE_WINDOW_MS, nowMs);
}

/** Music that starts long after the choice is probably another record. The side stays on offer. */
export function expirePendingSide(session: Session, nowMs: number): Session {
  const { pendingSide } = session;
  if (pendingSide === null || nowMs < pendingSide.expiresAtMs) return session;
  return {
    ...session,
    pendingSide: null,
    offeredSideLabel: pendingSide.label,
    isAwaitingFlip: false,
  };
}

export function startPendingSide(session: Session): Session {
  const { pendingSide, music } = session;
  if (pendingSide === null || !music.isGateOpen || music.startedAtMs === null) return session;
  if (music.startedAtMs < pendingSide.earliestStartMs) return session;
  return startSide(session, pendingSide.label, music.startedAtMs);
}

export function flipSide(session: Session, nowMs: number): Session {
  if (session.pendingSide !== null) return session;
  const nextSideLabel = findNextSide(session)?.label ?? null;
  const canHearMusic = isCapturing(session);

  if (nextSideLabel !== null && (isManualRecord(session.record) || !canHearMusic)) {
    const manual = updateRecord(session, { origin: 'manual' });
    if (!canHearMusic) return startSide(clearWait(manual), nextSideLabel, nowMs);
    const previousSideEndMs = session.playback?.sideEndedAtMs ?? nowMs;
    // The music that began the current track is not the start of the next side.
    const currentMusicEndMs = (session.playback?.startedAtMs ?? -Infinity) + GATE_WINDOW_MS;
    const earliestStartMs = Math.min(previousSideEndMs, nowMs - LATE_FLIP_MS);
    return awaitSide(manual, nextSideLabel, Math.max(earliestStartMs, currentMusicEndMs), nowMs);
  }
  return {
    ...leaveIdle(clearWait(session), nowMs),
    playback: null,
    offeredSideLabel: nextSideLabel,
    isAwaitingFlip: true,
  };
}
