import {
  findFinishedTracks,
  isWholeSide,
  LEVEL_DURATION_MS,
  splitSide,
  type TrackSpan,
} from '@gatefold/fingerprint';

import type { Side } from '@/lib/api/api-types';

import type { LengthQuestion, SideChoice } from './learning-state';
import type { CapturedSide } from './side-capture';

/** Shorter than one sample, so it could never be recognised. */
const MIN_RECORDING_MS = 10_000;

export type Assessment =
  { action: 'save'; spans: TrackSpan[] } | { action: 'ask'; question: LengthQuestion };

export function hasPrintedDurations(side: Side): boolean {
  return side.tracks.every((track) => !track.isDurationEstimated);
}

/** Decides which tracks to save, or that the recording disagrees with the side and needs a question. */
export function assessSide({ album, side }: SideChoice, captured: CapturedSide): Assessment {
  const { levelsDb, hasMusicStopped } = captured;
  const heardMs = levelsDb.length * LEVEL_DURATION_MS;
  if (heardMs < MIN_RECORDING_MS) return { action: 'save', spans: [] };
  if (hasMusicStopped && isWholeSide(levelsDb, side.tracks)) {
    return { action: 'save', spans: splitSide(levelsDb, side.tracks) };
  }

  const spans = findFinishedTracks(levelsDb, side.tracks, captured);
  const isTooLong = spans.length === side.tracks.length;
  // Gaps at the printed times show that this was the right side, and that the needle was lifted.
  const isConfirmed =
    spans.length > 0 && hasPrintedDurations(side) && spans.every((span) => span.isEndInGap);
  if (!isTooLong && (!hasMusicStopped || isConfirmed)) return { action: 'save', spans };

  const matchingSide = album.sides.find(
    (other) =>
      other.label !== side.label &&
      hasPrintedDurations(other) &&
      isWholeSide(levelsDb, other.tracks),
  );
  const finishedTrackCount = isTooLong ? 0 : spans.length;
  return {
    action: 'ask',
    question: { heardMs, finishedTrackCount, matchingSide: matchingSide ?? null },
  };
}
