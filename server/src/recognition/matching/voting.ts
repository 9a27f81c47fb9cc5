import type { PreparedQuery, QueryPeak } from './prepared-query.ts';
import { sortIndexesByKey } from './radix-sort.ts';
import { convertPitchShiftToSpeedRatio, MAX_PITCH_SHIFT } from './speed.ts';

const CLUSTER_FRAME_COUNT = 3;
const CLUSTER_PITCH_CENTS = 14;
/** More hits than this add nothing to a cluster's rank, and would make voting quadratic. */
const MAX_CLUSTER_SIZE = 48;

const SPEED_RATIOS = Array.from({ length: 2 * MAX_PITCH_SHIFT + 1 }, (_, index) =>
  convertPitchShiftToSpeedRatio(index - MAX_PITCH_SHIFT),
);

/** Places a query on a timeline. */
export interface Placement {
  /** The position, in frames, of the middle of the query. There an error in speed matters least. */
  centerPosition: number;
  /** The query's pitch above the reference's, in cents. */
  pitchShift: number;
}

export interface Candidate extends Placement {
  /** The position of one matched peak. The middle of the query can lie outside the matched recording. */
  hitPosition: number;
  score: number;
}

/** Query peaks that were found together in a reference. The first is the anchor. */
export interface Vote {
  peaks: QueryPeak[];
  weight: number;
}

/** Parallel arrays with one entry for each occurrence of a vote on the timeline. */
export interface Hits {
  count: number;
  votes: Vote[];
  voteIndexes: Uint32Array;
  positions: Uint32Array;
  pitchShifts: Int8Array;
}

export function createHits(capacity: number): Hits {
  return {
    count: 0,
    votes: [],
    voteIndexes: new Uint32Array(capacity),
    positions: new Uint32Array(capacity),
    pitchShifts: new Int8Array(capacity),
  };
}

/** Records that a vote's anchor lies at `position`. Ignores a hit at an impossible speed or beyond the capacity. */
export function addHit(hits: Hits, voteIndex: number, position: number, pitchShift: number): void {
  if (Math.abs(pitchShift) > MAX_PITCH_SHIFT || hits.count === hits.positions.length) return;
  hits.voteIndexes[hits.count] = voteIndex;
  hits.positions[hits.count] = position;
  hits.pitchShifts[hits.count++] = Math.round(pitchShift);
}

/** Returns the `centerPosition` that each hit implies, plus the query's length so that none is negative. */
function computeSortKeys(query: PreparedQuery, hits: Hits): Uint32Array {
  const sortKeys = new Uint32Array(hits.count);
  for (let index = 0; index < hits.count; index++) {
    const speedRatio = SPEED_RATIOS[hits.pitchShifts[index] + MAX_PITCH_SHIFT];
    const framesToCenter = query.frameCount / 2 - hits.votes[hits.voteIndexes[index]].peaks[0].time;
    sortKeys[index] = hits.positions[index] + 1 + speedRatio * framesToCenter + query.frameCount;
  }
  return sortKeys;
}

/** Returns a function that scores a cluster. A query peak counts once, however many of the hits share it. */
function createClusterScorer(query: PreparedQuery, hits: Hits): (cluster: number[]) => number {
  const weightByPeak = new Float64Array(query.peaks.length);
  return (cluster) => {
    let score = 0;
    for (const hitIndex of cluster) {
      const { peaks, weight } = hits.votes[hits.voteIndexes[hitIndex]];
      for (const { index, voteWeight } of peaks) {
        if (weight <= weightByPeak[index]) continue;
        score += voteWeight * (weight - weightByPeak[index]);
        weightByPeak[index] = weight;
      }
    }
    for (const hitIndex of cluster) {
      for (const { index } of hits.votes[hits.voteIndexes[hitIndex]].peaks) weightByPeak[index] = 0;
    }
    return score;
  };
}

export function selectBestCandidates<Scored extends Candidate>(
  candidates: Scored[],
  maxCount: number,
): Scored[] {
  return candidates.sort((a, b) => b.score - a.score).slice(0, maxCount);
}

/** Finds clusters of two or more hits that agree on position and speed, and returns the best first. */
export function findCandidates(query: PreparedQuery, hits: Hits, maxCount: number): Candidate[] {
  const sortKeys = computeSortKeys(query, hits);
  const order = sortIndexesByKey(sortKeys);
  const sortedKeys = new Uint32Array(hits.count);
  for (let rank = 0; rank < hits.count; rank++) sortedKeys[rank] = sortKeys[order[rank]];
  const scoreCluster = createClusterScorer(query, hits);
  const cluster: number[] = [];
  let candidates: Candidate[] = [];
  let latest: Candidate | undefined;
  let minScore = 0;

  for (let rank = 0; rank < hits.count - 1; rank++) {
    const lastKey = sortedKeys[rank] + CLUSTER_FRAME_COUNT;
    if (sortedKeys[rank + 1] > lastKey) continue;
    const firstShift = hits.pitchShifts[order[rank]];
    const endRank = Math.min(hits.count, rank + MAX_CLUSTER_SIZE);
    cluster.length = 0;
    for (let other = rank; other < endRank && sortedKeys[other] <= lastKey; other++) {
      if (Math.abs(hits.pitchShifts[order[other]] - firstShift) < CLUSTER_PITCH_CENTS)
        cluster.push(order[other]);
    }
    const score = cluster.length > 1 ? scoreCluster(cluster) : 0;
    if (score <= minScore) continue;

    const candidate = {
      centerPosition:
        cluster.reduce((sum, index) => sum + sortKeys[index], 0) / cluster.length -
        query.frameCount,
      pitchShift: cluster.reduce((sum, index) => sum + hits.pitchShifts[index], 0) / cluster.length,
      hitPosition: hits.positions[order[rank]],
      score,
    };
    // Overlapping clusters are one candidate.
    if (latest && candidate.centerPosition - latest.centerPosition <= CLUSTER_FRAME_COUNT) {
      if (score > latest.score) Object.assign(latest, candidate);
      continue;
    }
    latest = candidate;
    if (candidates.push(candidate) === 2 * maxCount) {
      candidates = selectBestCandidates(candidates, maxCount);
      minScore = candidates[maxCount - 1].score;
      latest = candidates.includes(candidate) ? candidate : undefined;
    }
  }
  return selectBestCandidates(candidates, maxCount);
}
