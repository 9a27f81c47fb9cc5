import {
  convertStrengthToProbability,
  MAX_STRENGTH,
  PITCH_LIMIT,
  type Peak,
} from '../../fingerprint.ts';
import { createTimeMapping, TIME_TOLERANCE_FRAMES, type Alignment } from './alignment.ts';
import type { PreparedQuery } from './prepared-query.ts';

const SPREAD_BLOCK_FRAME_COUNT = 32;
const REPEAT_BIN_CENTS = 10;
const MAX_CHANCE_PROBABILITY = 0.9;
const TIME_DEVIATION_FRAMES = 0.8;
const PITCH_DEVIATION_RATIO = 0.5;

const PROBABILITY_BY_STRENGTH = Array.from({ length: MAX_STRENGTH + 1 }, (_, strength) =>
  convertStrengthToProbability(strength),
);

/** What an alignment says about a match. Tracks that share a key, a tempo or a drum loop pair many peaks too. */
export interface Evidence {
  /** Grows with the pairs, and most when every second of the query has some. */
  spread: number;
  /** The weight of the reference peaks that would be paired by chance. */
  chanceWeight: number;
  /** The share of the query's strongest peaks that are paired. They are music, not noise, so a true match explains them. */
  strongestShare: number;
  /** The weight of the paired reference peaks. */
  referenceWeight: number;
  /** About the number of pitches that occur once in the covered reference. More of them must then be paired. */
  pitchVariety: number;
  /** The weight of the pairs, from both of their peaks. */
  pairWeight: number;
  /** `pairWeight` with each pair scaled by how exactly it agrees. Another performance agrees only roughly. */
  exactPairWeight: number;
}

/** Returns a function that counts the `peaks` at about the pitch of one of them. */
function createRepeatCounter(peaks: Peak[]): (peak: Peak) => number {
  const counts = new Array<number>(PITCH_LIMIT / REPEAT_BIN_CENTS + 2).fill(0);
  for (const { pitch } of peaks) counts[Math.floor(pitch / REPEAT_BIN_CENTS) + 1]++;
  return ({ pitch }) => {
    const bin = Math.floor(pitch / REPEAT_BIN_CENTS) + 1;
    return counts[bin - 1] + counts[bin] + counts[bin + 1];
  };
}

function measureSpread({ pairs }: Alignment): number {
  const weightByBlock: number[] = [];
  for (const { query } of pairs) {
    const block = Math.floor(query.time / SPREAD_BLOCK_FRAME_COUNT);
    weightByBlock[block] = (weightByBlock[block] ?? 0) + query.voteWeight;
  }
  return weightByBlock.reduce((sum, weight) => sum + Math.sqrt(weight), 0);
}

function measureChanceWeight(
  query: PreparedQuery,
  alignment: Alignment,
  countRepeats: (peak: Peak) => number,
): number {
  const probabilityPerPeak = (2 * TIME_TOLERANCE_FRAMES) / (query.endTime - query.startTime + 1);
  let chanceWeight = 0;
  for (const reference of alignment.coveredPeaks) {
    const pitch = Math.round(reference.pitch + alignment.pitchShift);
    if (pitch < 0 || pitch >= PITCH_LIMIT) continue;
    const probability = probabilityPerPeak * query.peakCountByPitch[pitch];
    chanceWeight +=
      Math.min(MAX_CHANCE_PROBABILITY, probability) *
      Math.sqrt(PROBABILITY_BY_STRENGTH[reference.strength] / countRepeats(reference));
  }
  return chanceWeight;
}

function measureStrongestShare({ strongestPeaks }: PreparedQuery, { pairs }: Alignment): number {
  const pairedPeaks = new Set(pairs.map((pair) => pair.query));
  let pairedWeight = 0;
  let totalWeight = 0;
  for (const peak of strongestPeaks) {
    const weight = 1 / Math.sqrt(peak.repeatCount);
    totalWeight += weight;
    if (pairedPeaks.has(peak)) pairedWeight += weight;
  }
  return pairedWeight / totalWeight;
}

/** A peak weighs more when it is strong and its pitch is rare. `alignment` must have a pair. */
export function measureEvidence(query: PreparedQuery, alignment: Alignment): Evidence {
  const countRepeats = createRepeatCounter(alignment.coveredPeaks);
  const toQueryTime = createTimeMapping(query, alignment);
  let referenceWeight = 0;
  let pairWeight = 0;
  let exactPairWeight = 0;

  for (const { reference, query: peak } of alignment.pairs) {
    const probability = PROBABILITY_BY_STRENGTH[reference.strength];
    const repeatCount = countRepeats(reference);
    const weight =
      (probability * PROBABILITY_BY_STRENGTH[peak.strength]) ** 0.25 /
      (repeatCount * peak.repeatCount) ** 0.4;
    const timeError = (toQueryTime(reference.time) - peak.time) / TIME_DEVIATION_FRAMES;
    const pitchError =
      (reference.pitch + alignment.pitchShift - peak.pitch) /
      (PITCH_DEVIATION_RATIO * peak.pitchTolerance);
    referenceWeight += Math.sqrt(probability) / repeatCount;
    pairWeight += weight;
    exactPairWeight += weight * Math.exp(-(timeError ** 2 + pitchError ** 2) / 2);
  }

  return {
    spread: measureSpread(alignment),
    chanceWeight: measureChanceWeight(query, alignment, countRepeats),
    strongestShare: measureStrongestShare(query, alignment),
    referenceWeight,
    pitchVariety: alignment.coveredPeaks.reduce(
      (sum, peak) => sum + 1 / countRepeats(peak) ** 2,
      0,
    ),
    pairWeight,
    exactPairWeight,
  };
}
