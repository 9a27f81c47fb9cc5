import { findGaps, CLEAR_GAP_STRENGTH, type Gap } from './gaps.ts';
import { LEVEL_DURATION_MS } from './levels.ts';
import {
  createSpans,
  getToleranceMs,
  hasEstimate,
  MIN_TRACK_MS,
  sumDurationsMs,
  type ExpectedTrack,
  type TrackEnd,
  type TrackSpan,
} from './track-span.ts';

/** A printed length is typically off by this share of its tolerance. */
const TYPICAL_ERROR_RATIO = 0.25;
const PRINTED_COST_WEIGHT = 2;
const ESTIMATE_COST_WEIGHT = 0.8;
/** Only the strongest gaps are candidates, which bounds the search. */
const CANDIDATES_PER_TRACK = 3;

/** The best way found to end the first `trackCount` tracks at `gap`. */
interface Anchor {
  trackCount: number;
  gap: Gap;
  score: number;
  previous: Anchor | null;
}

function getLengthCost(lengthMs: number, tracks: ExpectedTrack[]): number {
  if (lengthMs < MIN_TRACK_MS * tracks.length) return Infinity;
  const expectedMs = sumDurationsMs(tracks);
  if (hasEstimate(tracks)) return ESTIMATE_COST_WEIGHT * Math.log(lengthMs / expectedMs) ** 2;
  // The cost grows slowly, so that one misprint does not outweigh the gaps around its track.
  const error = (lengthMs - expectedMs) / (TYPICAL_ERROR_RATIO * getToleranceMs(tracks));
  return PRINTED_COST_WEIGHT * Math.log(1 + error ** 2);
}

function extendAnchors(
  anchors: Anchor[],
  trackCount: number,
  gap: Gap,
  tracks: ExpectedTrack[],
): Anchor {
  let best: Anchor = { trackCount, gap, score: -Infinity, previous: anchors[0] };
  for (const previous of anchors) {
    const lengthMs = gap.endMs - previous.gap.endMs;
    const cost = getLengthCost(lengthMs, tracks.slice(previous.trackCount, trackCount));
    const score = previous.score + gap.strength - cost;
    if (score > best.score) best = { trackCount, gap, score, previous };
  }
  return best;
}

/** Lists the track ends up to `anchor`. Tracks between two anchors share the time in proportion. */
function listEnds({ trackCount, gap, previous }: Anchor, tracks: ExpectedTrack[]): TrackEnd[] {
  if (previous === null) return [];
  const run = tracks.slice(previous.trackCount, trackCount);
  const scale = (gap.endMs - previous.gap.endMs) / sumDurationsMs(run);
  const ends = run.map((_, index) => ({
    timeMs: previous.gap.endMs + scale * sumDurationsMs(run.slice(0, index + 1)),
    isInGap: index === run.length - 1 && gap.strength >= CLEAR_GAP_STRENGTH,
  }));
  return [...listEnds(previous, tracks), ...ends];
}

/** Scales the estimates so that `tracks` add up to `sideMs`, as far as the printed durations allow. */
function fitEstimates(tracks: ExpectedTrack[], sideMs: number): ExpectedTrack[] {
  const estimatedMs = sumDurationsMs(tracks.filter((track) => track.isDurationEstimated));
  const scale = (sideMs - (sumDurationsMs(tracks) - estimatedMs)) / estimatedMs;
  return tracks.map((track) =>
    track.isDurationEstimated
      ? { ...track, durationMs: Math.max(MIN_TRACK_MS, scale * track.durationMs) }
      : track,
  );
}

/**
 * Splits a whole side into one span for each of `expectedTracks`. Dynamic programming assigns gaps
 * to track ends so that their strength, less the cost of unexpected lengths, is highest.
 */
export function splitSide(levelsDb: number[], expectedTracks: ExpectedTrack[]): TrackSpan[] {
  const sideMs = levelsDb.length * LEVEL_DURATION_MS;
  const tracks = fitEstimates(expectedTracks, sideMs);
  const candidates = findGaps(levelsDb)
    .sort((first, second) => second.strength - first.strength)
    .slice(0, CANDIDATES_PER_TRACK * tracks.length);

  const anchors: Anchor[] = [
    { trackCount: 0, gap: { endMs: 0, strength: 0 }, score: 0, previous: null },
  ];
  for (let trackCount = 1; trackCount < tracks.length; trackCount++) {
    anchors.push(...candidates.map((gap) => extendAnchors(anchors, trackCount, gap, tracks)));
  }
  const runOut = { endMs: sideMs, strength: CLEAR_GAP_STRENGTH };
  return createSpans(listEnds(extendAnchors(anchors, tracks.length, runOut, tracks), tracks));
}

/** True when the recording has the printed length or, without one, a gap after each expected track. */
export function isWholeSide(levelsDb: number[], expectedTracks: ExpectedTrack[]): boolean {
  const sideMs = levelsDb.length * LEVEL_DURATION_MS;
  const printedTracks = expectedTracks.filter((track) => !track.isDurationEstimated);
  const excessMs = sideMs - sumDurationsMs(printedTracks);
  const toleranceMs = getToleranceMs(printedTracks);
  if (!hasEstimate(expectedTracks)) return Math.abs(excessMs) <= toleranceMs;
  return (
    excessMs > -toleranceMs && splitSide(levelsDb, expectedTracks).every((span) => span.isEndInGap)
  );
}
