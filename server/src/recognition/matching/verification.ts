import { computeAcceptanceFeatures, computeMatchLogOdds } from './acceptance.ts';
import type { Alignment } from './alignment.ts';
import { measureEvidence, measurePairWeight } from './evidence.ts';
import type { PreparedQuery } from './prepared-query.ts';
import { convertPitchShiftToSpeedRatio } from './speed.ts';
import { ACCEPTANCE_MODEL } from './trained-acceptance.ts';

export const MIN_PAIR_COUNT = 16;
const MIN_LOG_ODDS = 0.5;
export const CERTAIN_LOG_ODDS = 5;
/** A recording that pairs this share of the best one's weight holds the same audio. */
const DUPLICATE_WEIGHT_RATIO = 0.85;

/** A query laid over one position of a recording. */
export interface RecordingAlignment extends Alignment {
  recordingId: number;
  isEnrolled: boolean;
}

export interface VerifiedMatch {
  recordingId: number;
  /** The position in the recording, in frames, at the end of the query. */
  endFrame: number;
  speedRatio: number;
  /** That the query was taken from this recording. */
  logOdds: number;
  /** See `measurePairWeight`. It ranks the alignments that are accepted. */
  weight: number;
}

/** Returns a match for each of `alignments` whose evidence is sufficient. */
export function verifyAlignments(
  query: PreparedQuery,
  alignments: RecordingAlignment[],
): VerifiedMatch[] {
  return alignments.flatMap((alignment) => {
    if (alignment.pairs.length < MIN_PAIR_COUNT) return [];
    const { recordingId, isEnrolled, pitchShift, centerPosition } = alignment;
    const features = computeAcceptanceFeatures(measureEvidence(query, alignment), isEnrolled);
    const logOdds = computeMatchLogOdds(ACCEPTANCE_MODEL, features);
    if (logOdds < MIN_LOG_ODDS) return [];

    const speedRatio = convertPitchShiftToSpeedRatio(pitchShift);
    const endFrame = centerPosition + (speedRatio * query.frameCount) / 2;
    const weight = measurePairWeight(query, alignment);
    return { recordingId, endFrame, speedRatio, logOdds, weight };
  });
}

/** True when a wider search would not find a better recording. */
export function isCertain({ logOdds }: VerifiedMatch): boolean {
  return logOdds >= CERTAIN_LOG_ODDS;
}

/** Returns the best match, followed by the best of each other recording that holds the same audio. */
export function selectBestMatches(matches: VerifiedMatch[]): VerifiedMatch[] {
  const ranked = matches.toSorted((a, b) => b.weight - a.weight);
  return ranked
    .filter(({ weight }) => weight >= DUPLICATE_WEIGHT_RATIO * ranked[0].weight)
    .filter(
      (match, index, all) =>
        all.findIndex(({ recordingId }) => recordingId === match.recordingId) === index,
    );
}
