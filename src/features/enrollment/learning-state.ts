import type { Album, Side } from '@/lib/api/api-types';

export interface SideChoice {
  album: Album;
  side: Side;
}

export interface LengthQuestion {
  heardMs: number;
  finishedTrackCount: number;
  /** Another side of the album whose printed length fits the recording. */
  matchingSide: Side | null;
}

export type Learning =
  | { phase: 'inactive' }
  | ({ phase: 'waiting' | 'recording' } & SideChoice)
  | ({ phase: 'asking' } & SideChoice & LengthQuestion)
  | ({ phase: 'finished'; learnedTrackCount: number; uploadId: string | null } & SideChoice);

export type LengthAnswer = 'wholeSide' | 'matchingSide' | 'finishedTracks' | 'discard';

export type EnrollmentSheet = 'lengthQuestion' | 'stopConfirmation' | 'recoveryCode';

export interface LearningState {
  learning: Learning;
  openSheet: EnrollmentSheet | null;
}

export function getNextSide({ album, side }: SideChoice): Side | null {
  return album.sides[album.sides.findIndex(({ label }) => label === side.label) + 1] ?? null;
}
