import { CLEAR_GAP_STRENGTH, findGaps, type Gap } from './gaps.ts';
import { LEVEL_DURATION_MS } from './levels.ts';
import {
  createSpans,
  getToleranceMs,
  MIN_TRACK_MS,
  type ExpectedTrack,
  type TrackEnd,
  type TrackSpan,
} from './track-span.ts';

/** Without a printed duration, an earlier gap is taken for a rest within the track. */
const MIN_UNTIMED_TRACK_MS = 30_000;

function findTrackEnd(
  track: ExpectedTrack,
  startMs: number,
  gaps: Gap[],
  recordedMs: number,
): TrackEnd | null {
  if (track.isDurationEstimated) {
    const gap = gaps.find(({ endMs }) => endMs >= startMs + MIN_UNTIMED_TRACK_MS);
    return gap ? { timeMs: gap.endMs, isInGap: true } : null;
  }
  const expectedEndMs = startMs + track.durationMs;
  const toleranceMs = getToleranceMs([track]);
  const getErrorMs = (gap: Gap): number => Math.abs(gap.endMs - expectedEndMs);
  const [gap] = gaps
    .filter(
      (candidate) =>
        candidate.endMs >= startMs + MIN_TRACK_MS && getErrorMs(candidate) <= toleranceMs,
    )
    .sort((first, second) => getErrorMs(first) - getErrorMs(second));
  if (gap) return { timeMs: gap.endMs, isInGap: true };
  return recordedMs > expectedEndMs + toleranceMs
    ? { timeMs: expectedEndMs, isInGap: false }
    : null;
}

/**
 * Returns the leading tracks of an interrupted side that were heard to their end. A track whose
 * gap the recording ends in counts too, when its printed duration confirms it.
 */
export function findFinishedTracks(
  levelsDb: number[],
  expectedTracks: ExpectedTrack[],
  { hasMusicStopped }: { hasMusicStopped: boolean },
): TrackSpan[] {
  const recordedMs = levelsDb.length * LEVEL_DURATION_MS;
  const gaps = findGaps(levelsDb).filter(({ strength }) => strength >= CLEAR_GAP_STRENGTH);
  const finalGaps = hasMusicStopped ? [{ endMs: recordedMs, strength: CLEAR_GAP_STRENGTH }] : [];
  const ends: TrackEnd[] = [];
  for (const track of expectedTracks) {
    const startMs = ends[ends.length - 1]?.timeMs ?? 0;
    const trackGaps = track.isDurationEstimated ? gaps : [...gaps, ...finalGaps];
    const end = findTrackEnd(track, startMs, trackGaps, recordedMs);
    if (end === null) break;
    ends.push(end);
  }
  return createSpans(ends);
}
