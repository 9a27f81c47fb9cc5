import { PITCH_LIMIT, type Peak } from '../../fingerprint.ts';
import { createTimeMapping, TIME_TOLERANCE_FRAMES, type Alignment } from './alignment.ts';
import { getPeaksNear, getProbability, type PreparedQuery } from './prepared-query.ts';
import { measureTuning } from './tuning.ts';

const SPREAD_BLOCK_FRAME_COUNT = 32;
const REPEAT_BIN_CENTS = 10;
const MAX_CHANCE_PROBABILITY = 0.9;
const TIME_DEVIATION_FRAMES = 0.8;
const PITCH_DEVIATION_RATIO = 0.5;
/** About 0.4 s. Reverb moves the peak of a slowly starting note this far. */
const NEARBY_FRAME_COUNT = 12;
/** About 10 s, the length that acceptance is fitted on. The sums of a longer query grow by chance alone. */
const USUAL_FRAME_COUNT = 320;

/** What an alignment says about a match. Tracks that share a key, a tempo or a drum loop pair many peaks too. */
export interface Evidence {
  /** Grows with the pairs, and most when every second of the query has some. */
  spread: number;
  /** The weight of the reference peaks that would be paired by chance. */
  chanceWeight: number;
  /** Of the query's strong peaks whose pitch the reference has, the share that it has at about their time. */
  timingShare: number;
  /** How well the query's pitches that the reference lacks fit a semitone grid. Voices do not, and another piece's notes do. */
  unexplainedTuning: number;
}

/** Returns a function that counts the `peaks` at about the pitch of one of them. */
function createRepeatCounter(peaks: Peak[]): (peak: Peak) => number {
  const counts = new Uint16Array(PITCH_LIMIT / REPEAT_BIN_CENTS + 2);
  for (const { pitch } of peaks) counts[Math.floor(pitch / REPEAT_BIN_CENTS) + 1]++;
  return ({ pitch }) => {
    const bin = Math.floor(pitch / REPEAT_BIN_CENTS) + 1;
    return counts[bin - 1] + counts[bin] + counts[bin + 1];
  };
}

function measureSpread(query: PreparedQuery, { pairs }: Alignment): number {
  const weightByBlock = new Float64Array(Math.ceil(query.frameCount / SPREAD_BLOCK_FRAME_COUNT));
  for (const { query: peak } of pairs)
    weightByBlock[Math.floor(peak.time / SPREAD_BLOCK_FRAME_COUNT)] += peak.voteWeight;
  return weightByBlock.reduce((sum, weight) => sum + Math.sqrt(weight), 0);
}

function measureChanceWeight(query: PreparedQuery, alignment: Alignment): number {
  const countRepeats = createRepeatCounter(alignment.coveredPeaks);
  const probabilityPerPeak = (2 * TIME_TOLERANCE_FRAMES) / (query.endTime - query.startTime + 1);
  let chanceWeight = 0;
  for (const reference of alignment.coveredPeaks) {
    const pitch = Math.round(reference.pitch + alignment.pitchShift);
    if (pitch < 0 || pitch >= PITCH_LIMIT) continue;
    const probability = probabilityPerPeak * query.peakCountByPitch[pitch];
    chanceWeight +=
      Math.min(MAX_CHANCE_PROBABILITY, probability) *
      Math.sqrt(getProbability(reference) / countRepeats(reference));
  }
  return chanceWeight;
}

/** Returns, for each query peak, the frames to the nearest reference peak of its pitch, or Infinity. */
function measureTimeDistances(query: PreparedQuery, alignment: Alignment): Float32Array {
  const toQueryTime = createTimeMapping(query, alignment);
  const distances = new Float32Array(query.peaks.length).fill(Infinity);
  for (const reference of alignment.coveredPeaks) {
    const time = toQueryTime(reference.time);
    const pitch = reference.pitch + alignment.pitchShift;
    for (const peak of getPeaksNear(query, pitch)) {
      if (Math.abs(peak.pitch - pitch) < peak.pitchTolerance)
        distances[peak.index] = Math.min(distances[peak.index], Math.abs(peak.time - time));
    }
  }
  return distances;
}

function measureTimingShare({ peaks }: PreparedQuery, distances: Float32Array): number {
  let nearbyWeight = 0;
  let samePitchWeight = 0;
  for (const { index, musicWeight } of peaks) {
    if (distances[index] < Infinity) samePitchWeight += musicWeight;
    if (distances[index] < NEARBY_FRAME_COUNT) nearbyWeight += musicWeight;
  }
  return nearbyWeight / samePitchWeight;
}

/** `alignment` must have a pair. */
export function measureEvidence(query: PreparedQuery, alignment: Alignment): Evidence {
  const distances = measureTimeDistances(query, alignment);
  const lengthScale = Math.min(1, USUAL_FRAME_COUNT / query.frameCount);
  return {
    spread: lengthScale * measureSpread(query, alignment),
    chanceWeight: lengthScale * measureChanceWeight(query, alignment),
    timingShare: measureTimingShare(query, distances),
    unexplainedTuning: measureTuning(
      query.peaks.filter(({ index }) => distances[index] === Infinity),
    ),
  };
}

/** Sums the pairs by how strong, rare and exact they are. Another performance or repeat agrees only roughly. */
export function measurePairWeight(query: PreparedQuery, alignment: Alignment): number {
  const countRepeats = createRepeatCounter(alignment.coveredPeaks);
  const toQueryTime = createTimeMapping(query, alignment);
  let pairWeight = 0;
  for (const { reference, query: peak } of alignment.pairs) {
    const weight =
      (getProbability(reference) * getProbability(peak)) ** 0.25 /
      (countRepeats(reference) * peak.repeatCount) ** 0.4;
    const timeError = (toQueryTime(reference.time) - peak.time) / TIME_DEVIATION_FRAMES;
    const pitchError =
      (reference.pitch + alignment.pitchShift - peak.pitch) /
      (PITCH_DEVIATION_RATIO * peak.pitchTolerance);
    pairWeight += weight * Math.exp(-(timeError ** 2 + pitchError ** 2) / 2);
  }
  return pairWeight;
}
