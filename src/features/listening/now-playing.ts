import type { Album, RecognitionMatch, Side, Track } from '@/lib/api/api-types';

export type SessionStatus =
  | 'idle'
  | 'listening'
  | 'identifying'
  | 'playing'
  | 'sideEnded'
  | 'notFound'
  | 'micOff'
  | 'limitReached';

/** The current song. It is known from the match alone, before the album has loaded. */
export interface Song {
  title: string;
  artist: string;
  albumId: string;
  sourceId: number | null;
  albumTitle: string;
}

/** The span that the progress bar follows: the side in vinyl mode, otherwise the track. */
export interface Progress {
  startedAtMs: number;
  /** Clock time at which the music stopped; null while the bar runs. */
  stoppedAtMs: number | null;
  speedRatio: number;
  durationMs: number;
  isDurationEstimated: boolean;
}

/** What screens show. It changes on session events only, never with the passing of time. */
export interface NowPlaying {
  status: SessionStatus;
  song: Song | null;
  /** Null while the lookup is pending or has failed. Radio mode uses only its art and palette. */
  album: Album | null;
  hasAlbumLookupFailed: boolean;
  side: Side | null;
  track: Track | null;
  progress: Progress | null;
  /** The side to offer after the current one, also in Idle after Side ended. */
  nextSide: Side | null;
  /** True from "Flipped" until the next side starts. */
  isAwaitingFlip: boolean;
  /** Null in manual sessions and for learned records. */
  measuredSpeedRatio: number | null;
  notFoundReason: 'noMatch' | 'serverUnreachable' | null;
  otherAlbums: RecognitionMatch['otherAlbums'];
}

export function getElapsedMs(progress: Progress, nowMs: number): number {
  const elapsedMs = ((progress.stoppedAtMs ?? nowMs) - progress.startedAtMs) * progress.speedRatio;
  return Math.min(Math.max(elapsedMs, 0), progress.durationMs);
}
