import { PITCH_LIMIT } from '../../fingerprint.ts';
import type { QueryPeak } from './prepared-query.ts';
import { DIMENSIONS, getBinPosition, measureTriplet } from './triplet-hash.ts';
import {
  computeStrengthCost,
  convertProbabilityToCost,
  COST_PER_NAT,
  groupIntoBlocks,
  listTriplets,
  MAX_INTERVAL_CENTS,
  selectLowestCost,
  type Triplet,
} from './triplets.ts';
import { getSemitoneAngle } from './tuning.ts';

/** A triplet has several keys, and the cheapest probes come from about this share of as many triplets. */
const TRIPLETS_PER_PROBE = 0.4;
/** The largest `peaksPerBlock`. */
const MAX_RANK_COUNT = 128;

/* Rounded from a logistic regression on whether a noisy query's triplet is among its reference's postings. */
const STRENGTH_WEIGHT = 0.4;
/** A reference pairs an anchor with its strongest targets only, so rank says more than strength. */
const TARGET_RANK_WEIGHT = 0.75;
const ANCHOR_RANK_WEIGHT = 0.5;
/** Notes lie whole semitones apart at any turntable speed, and the partials of voices do not. */
const DETUNING_WEIGHT = 0.45;
/** Drums and noise have no semitones. */
const MAX_DETUNING = 1.6;
const PITCH_WEIGHT = 0.4;

const LOG_BY_RANK = Array.from({ length: MAX_RANK_COUNT }, (_, rank) => Math.log(rank + 1));
/** From 0 for a whole number of semitones to 2 for a quarter tone beside one. */
const DETUNING_BY_INTERVAL = Array.from(
  { length: MAX_INTERVAL_CENTS },
  (_, interval) => 1 - Math.cos(getSemitoneAngle(interval)),
);

export interface ProbeLimits {
  peaksPerBlock: number;
  targetCount: number;
  probeCount: number;
}

/** A key to look up, for a triplet of the query. */
export interface Probe {
  key: number;
  triplet: Triplet<QueryPeak>;
  cost: number;
}

/** The cost that the reference holds a posting for `triplet`. */
function computeQueryCost(
  triplet: Triplet,
  anchorRank: number,
  middleRank: number,
  upperRank: number,
): number {
  const { anchor, middle, upper } = triplet;
  const detuning =
    DETUNING_BY_INTERVAL[middle.pitch - anchor.pitch] +
    DETUNING_BY_INTERVAL[upper.pitch - anchor.pitch] +
    DETUNING_BY_INTERVAL[upper.pitch - middle.pitch];
  const nats =
    TARGET_RANK_WEIGHT * (LOG_BY_RANK[middleRank] + LOG_BY_RANK[upperRank]) +
    ANCHOR_RANK_WEIGHT * LOG_BY_RANK[anchorRank] +
    DETUNING_WEIGHT * Math.min(MAX_DETUNING, detuning) +
    (PITCH_WEIGHT * (anchor.pitch + upper.pitch)) / PITCH_LIMIT;
  return Math.round(STRENGTH_WEIGHT * computeStrengthCost(triplet) + COST_PER_NAT * nats);
}

/** Adds a probe for every key that `triplet` may have in the reference. A value near a bin's edge doubles them. */
function appendProbes(probes: Probe[], triplet: Triplet<QueryPeak>): void {
  const startIndex = probes.length;
  probes.push({ key: 0, triplet, cost: triplet.cost });
  measureTriplet(triplet).forEach((value, dimensionIndex) => {
    const dimension = DIMENSIONS[dimensionIndex];
    const low = getBinPosition(dimension, value - dimension.error);
    const high = getBinPosition(dimension, value + dimension.error);
    const bin = Math.floor(low);
    const nextBinShare = (high - bin - 1) / (high - low);
    const nextBinCost = nextBinShare > 0 ? convertProbabilityToCost(nextBinShare) : 0;
    const binCost = nextBinShare > 0 ? convertProbabilityToCost(1 - nextBinShare) : 0;
    for (let index = startIndex, endIndex = probes.length; index < endIndex; index++) {
      const probe = probes[index];
      probe.key = probe.key * dimension.binCount + bin;
      if (nextBinShare > 0)
        probes.push({ key: probe.key + 1, triplet, cost: probe.cost + nextBinCost });
      probe.cost += binCost;
    }
  });
}

/** Returns the `probeCount` keys that are most likely to occur in the reference of the query. */
export function createProbes(
  peaks: QueryPeak[],
  { peaksPerBlock, targetCount, probeCount }: ProbeLimits,
): Probe[] {
  const blocks = groupIntoBlocks(peaks, peaksPerBlock);
  const triplets = ([] as Triplet<QueryPeak>[]).concat(
    ...blocks.map((_, blockIndex) =>
      listTriplets(blocks, blockIndex, targetCount, computeQueryCost),
    ),
  );
  const probes: Probe[] = [];
  for (const triplet of selectLowestCost(triplets, Math.ceil(TRIPLETS_PER_PROBE * probeCount)))
    appendProbes(probes, triplet);
  return selectLowestCost(probes, probeCount);
}
