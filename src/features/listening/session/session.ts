import type { ListeningMode } from '@/features/settings/settings-schema';
import type { Album, RecognitionMatch } from '@/lib/api/api-types';

import { GATE_WINDOW_MS, MAX_LEAD_IN_MS, SAMPLE_DURATION_MS } from './timing';

export type AlbumCandidate = RecognitionMatch['otherAlbums'][number];

/** What the music gate has reported. It changes on transitions only, not with every buffer. */
export interface MusicActivity {
  isGateOpen: boolean;
  /** Start of the current run of audible sound, music or not. */
  audibleSinceMs: number | null;
  /** Start of the latest music that followed a gap. */
  startedAtMs: number | null;
  /** Null while music plays. */
  stoppedAtMs: number | null;
}

export interface SamplingQuery {
  id: number;
  phase: 'sampling';
  /** The audio from before the query's start with which its sample begins. */
  leadInMs: number;
}

export type Query =
  | SamplingQuery
  | { id: number; phase: 'awaitingResponse'; sentAtMs: number; sampleEndedAtMs: number };

export type FailureReason = 'noMatch' | 'serverUnreachable';

export interface Schedule {
  query: Query | null;
  lastQueryId: number;
  /** No sample starts before this time. */
  dueAtMs: number;
  failedAttemptCount: number;
  lastFailureReason: FailureReason | null;
  /** When a gap in the music last brought a query forward. */
  lastGapQueryAtMs: number | null;
}

export type AlbumLookup =
  | { phase: 'loading'; hasFailedBefore: boolean }
  | { phase: 'failed'; retryAtMs: number }
  | { phase: 'loaded' };

/** The record on the turntable. It outlives playback, so that the next match can prefer it. */
export interface CurrentRecord {
  albumId: string;
  sourceId: number | null;
  title: string;
  album: Album | null;
  lookup: AlbumLookup;
  /** 'corrected' follows "Wrong album?"; 'manual' and 'enrolling' sessions are started by hand. */
  origin: 'matched' | 'corrected' | 'manual' | 'enrolling';
  /** The quota refused this album: it drives the query schedule but is not shown. */
  isOverLimit: boolean;
  /** The album that the user replaced with this one by "Wrong album?". */
  rejectedAlbumId: string | null;
  /** Every album that holds the last matched recording. */
  candidates: AlbumCandidate[];
  /** The last speed that the server measured against a reference from audio files. */
  measuredSpeedRatio: number | null;
}

/** The track that is playing, anchored to the clock. */
export interface Playback {
  title: string;
  artist: string;
  /** Position on `record.album`. Null before the album has loaded, or when it lacks the song. */
  trackPosition: number | null;
  /** Position on the edition that was indexed. It breaks ties between equal titles. */
  matchedPosition: number | null;
  startedAtMs: number;
  durationMs: number;
  speedRatio: number;
  /** An estimated duration lies between the last match and the end of this track. */
  isEndEstimated: boolean;
  sideEndedAtMs: number | null;
}

/** A side that a manual session starts with the next music. */
export interface PendingSide {
  label: string;
  /** Music that started before this time belongs to the previous side. */
  earliestStartMs: number;
  expiresAtMs: number;
}

/** The latest history entry. A new `id` means a new entry. */
export interface SessionPlay {
  id: number;
  title: string;
  artist: string;
  startedAtMs: number;
  durationMs: number;
  /** The furthest position at which the track was identified. */
  offsetMs: number;
}

export interface Session {
  mode: ListeningMode;
  isMicOn: boolean;
  /** Null while the capture stream is open. */
  captureClosedAtMs: number | null;
  isIdle: boolean;
  music: MusicActivity;
  schedule: Schedule;
  record: CurrentRecord | null;
  playback: Playback | null;
  pendingSide: PendingSide | null;
  /** The side to offer while nothing plays. */
  offeredSideLabel: string | null;
  isAwaitingFlip: boolean;
  play: SessionPlay | null;
  lastPlayId: number;
}

export function createSession(mode: ListeningMode, isMicOn: boolean): Session {
  return {
    mode,
    isMicOn,
    captureClosedAtMs: 0,
    isIdle: true,
    music: { isGateOpen: false, audibleSinceMs: null, startedAtMs: null, stoppedAtMs: 0 },
    schedule: {
      query: null,
      lastQueryId: 0,
      dueAtMs: 0,
      failedAttemptCount: 0,
      lastFailureReason: null,
      lastGapQueryAtMs: null,
    },
    record: null,
    playback: null,
    pendingSide: null,
    offeredSideLabel: null,
    isAwaitingFlip: false,
    play: null,
    lastPlayId: 0,
  };
}

export function isCapturing(session: Session): boolean {
  return session.captureClosedAtMs === null;
}

export function isMusicPlaying(session: Session): boolean {
  return session.music.stoppedAtMs === null;
}

/** How long the music that the gate has just noticed has been playing. */
export function estimateLeadInMs({ audibleSinceMs }: MusicActivity, nowMs: number): number {
  const audibleMs = nowMs - (audibleSinceMs ?? nowMs);
  // Sound that began longer ago was something else, such as talk.
  return audibleMs > SAMPLE_DURATION_MS ? GATE_WINDOW_MS : Math.min(audibleMs, MAX_LEAD_IN_MS);
}

export function isManualRecord(record: CurrentRecord | null): record is CurrentRecord {
  return record?.origin === 'manual' || record?.origin === 'enrolling';
}

/** True while tracks follow the clock on a side that the user started by hand. */
export function isManualSidePlaying({ record, playback }: Session): boolean {
  return isManualRecord(record) && playback?.sideEndedAtMs === null;
}

export function isEnrolling({ record, playback, pendingSide }: Session): boolean {
  return record?.origin === 'enrolling' && (playback !== null || pendingSide !== null);
}

/** An enrollment follows one side, also when a linked device changes the mode meanwhile. */
export function getEffectiveMode(session: Session): ListeningMode {
  return isEnrolling(session) ? 'vinyl' : session.mode;
}

export function updateRecord(session: Session, changes: Partial<CurrentRecord>): Session {
  return { ...session, record: session.record && { ...session.record, ...changes } };
}

export function updateSchedule(session: Session, changes: Partial<Schedule>): Session {
  return { ...session, schedule: { ...session.schedule, ...changes } };
}
