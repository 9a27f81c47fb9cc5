import { FRAME_DURATION_MS } from '../../fingerprint.ts';
import { getFinePitch, getPosition, type Postings } from './postings.ts';
import type { Probe } from './probes.ts';
import { sortIndexesByKey } from './radix-sort.ts';
import { getAnchorPitch } from './triplet-hash.ts';
import { addHit, createHits, type Hits } from './voting.ts';

/** Looped music and crafted queries repeat one key many times. */
const MAX_PROBES_PER_KEY = 4;
/** Otherwise a segment gives at most as many hits as postings were read; the speed limit rejects half of them. */
const MIN_HIT_CAPACITY = 50_000;
/** The rarity of a key is its number of postings in this many frames (12 hours). */
const RARITY_FRAME_COUNT = (12 * 3_600_000) / FRAME_DURATION_MS;
const RARITY_OFFSET = 2;
const RARITY_EXPONENT = -0.35;

/** Parallel arrays in ascending order of key. */
export interface SortedProbes {
  keys: Uint32Array;
  triplets: Probe['triplet'][];
}

export function sortProbes(probes: Probe[]): SortedProbes {
  const order = sortIndexesByKey(new Uint32Array(probes.map(({ key }) => key)));
  const triplets: SortedProbes['triplets'] = [];
  order.forEach((index) => triplets.push(probes[index].triplet));
  return { keys: order.map((index) => probes[index].key), triplets };
}

/** Returns the index of the first of the ascending `keys` that is not below `key`. */
function findLowerBound(keys: Uint32Array, key: number): number {
  let low = 0;
  let high = keys.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (keys[middle] < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Joins the probes with postings that are grouped by key and come from a timeline of `frameCount` frames. */
export function collectHits(
  probes: SortedProbes,
  { keys, values }: Postings,
  frameCount: number,
): Hits {
  const hits = createHits(Math.max(MIN_HIT_CAPACITY, keys.length));
  const rarityScale = Math.min(1, RARITY_FRAME_COUNT / frameCount);
  let probeIndex = 0;

  for (let startIndex = 0, endIndex = 0; startIndex < keys.length; startIndex = endIndex) {
    const key = keys[startIndex];
    while (endIndex < keys.length && keys[endIndex] === key) endIndex++;
    // A bucket also holds keys that were not probed. Most lie before the next probe, and need no search.
    const isInOrder = startIndex > 0 && key > keys[startIndex - 1];
    if (!isInOrder || key > probes.keys[probeIndex]) probeIndex = findLowerBound(probes.keys, key);
    if (probes.keys[probeIndex] !== key) continue;

    const weight = (RARITY_OFFSET + rarityScale * (endIndex - startIndex)) ** RARITY_EXPONENT;
    for (
      let rank = 0;
      rank < MAX_PROBES_PER_KEY && probes.keys[probeIndex + rank] === key;
      rank++
    ) {
      const triplet = probes.triplets[probeIndex + rank];
      const voteIndex =
        hits.votes.push({ peaks: [triplet.anchor, triplet.middle, triplet.upper], weight }) - 1;
      for (let index = startIndex; index < endIndex; index++) {
        const pitchShift = triplet.anchor.pitch - getAnchorPitch(key, getFinePitch(values[index]));
        addHit(hits, voteIndex, getPosition(values[index]), pitchShift);
      }
    }
  }
  return hits;
}
