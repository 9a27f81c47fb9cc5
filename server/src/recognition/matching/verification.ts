import type { Peak } from '../../fingerprint.ts';
import { alignQuery } from './alignment.ts';
import { measureEvidence, type Evidence } from './evidence.ts';
import type { PreparedQuery } from './prepared-query.ts';
import { convertPitchShiftToSpeedRatio } from './speed.ts';
import type { Placement } from './voting.ts';

const MIN_PAIR_COUNT = 16;
const MIN_LOG_ODDS = 1.5;
const CERTAIN_LOG_ODDS = 8;
/** An enrolled reference passed through a room too, so a true match pairs fewer of its peaks. */
const ENROLLED_LOG_ODDS_BONUS = 4.5;
/** The strongest peaks survive a room. Without them, weak evidence comes from a similar piece. */
const MIN_STRONGEST_SHARE_FOR_BONUS = 0.2;
/** A recording that pairs this share of the best one's weight holds the same audio. */
const DUPLICATE_WEIGHT_RATIO = 0.85;

/** A logistic regression on the logarithms of the evidence. `floor` keeps a value near 0 from dominating. */
const TERMS: { name: keyof Evidence; coefficient: number; floor: number }[] = [
  { name: 'spread', coefficient: 20.37, floor: 0.3 },
  { name: 'chanceWeight', coefficient: -10.7, floor: 0.3 },
  { name: 'strongestShare', coefficient: 3.56, floor: 0.01 },
  { name: 'referenceWeight', coefficient: 6.94, floor: 0.3 },
  { name: 'pitchVariety', coefficient: -2.22, floor: 0.075 },
  { name: 'pairWeight', coefficient: -16.33, floor: 0.3 },
  { name: 'exactPairWeight', coefficient: 8.03, floor: 0.3 },
];
const INTERCEPT = -22.41;

export interface VerifiedMatch {
  recordingId: number;
  /** The position in the recording, in frames, at the end of the query. */
  endFrame: number;
  speedRatio: number;
  /** That the query was taken from this recording. */
  logOdds: number;
  /** See `Evidence.exactPairWeight`. It ranks the placements that are accepted. */
  weight: number;
}

function computeMatchLogOdds(evidence: Evidence): number {
  return TERMS.reduce(
    (sum, { name, coefficient, floor }) => sum + coefficient * Math.log(evidence[name] + floor),
    INTERCEPT,
  );
}

/** Compares all peaks of the query with those of a recording around `placement`. Returns null for no match. */
export function verifyPlacement(
  query: PreparedQuery,
  recordingId: number,
  referencePeaks: Peak[],
  placement: Placement,
  isEnrolled = false,
): VerifiedMatch | null {
  const alignment = alignQuery(query, referencePeaks, placement);
  if (alignment.pairs.length < MIN_PAIR_COUNT) return null;
  const evidence = measureEvidence(query, alignment);
  const hasBonus = isEnrolled && evidence.strongestShare >= MIN_STRONGEST_SHARE_FOR_BONUS;
  const logOdds = computeMatchLogOdds(evidence) + (hasBonus ? ENROLLED_LOG_ODDS_BONUS : 0);
  if (logOdds < MIN_LOG_ODDS) return null;

  const speedRatio = convertPitchShiftToSpeedRatio(alignment.pitchShift);
  const endFrame = alignment.centerPosition + (speedRatio * query.frameCount) / 2;
  return { recordingId, endFrame, speedRatio, logOdds, weight: evidence.exactPairWeight };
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
