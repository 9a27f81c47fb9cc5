import { FRAME_DURATION_MS } from '../../fingerprint.ts';
import { getFinePitch, getPosition, type Postings } from './postings.ts';
import { getAnchorPitch, type Probe } from './triplet-hash.ts';
import { addHit, createHits, type Hits } from './voting.ts';

/** Looped music and crafted queries repeat one key many times. */
const MAX_PROBES_PER_KEY = 4;
/** Otherwise a segment gives at most as many hits as postings were read; the speed limit rejects half of them. */
const MIN_HIT_CAPACITY = 50_000;
/** The rarity of a key is its number of postings in this many frames (12 hours). */
const RARITY_FRAME_COUNT = (12 * 3_600_000) / FRAME_DURATION_MS;
const RARITY_OFFSET = 2;
const RARITY_EXPONENT = -0.35;

export type ProbesByKey = Map<number, Probe[]>;

export function groupProbesByKey(probes: Probe[]): ProbesByKey {
  const probesByKey: ProbesByKey = new Map();
  for (const probe of probes) {
    const group = probesByKey.get(probe.key);
    if (!group) probesByKey.set(probe.key, [probe]);
    else if (group.length < MAX_PROBES_PER_KEY) group.push(probe);
  }
  return probesByKey;
}

/** Joins the probes with postings that are grouped by key and come from a timeline of `frameCount` frames. */
export function collectHits(
  probesByKey: ProbesByKey,
  { keys, values }: Postings,
  frameCount: number,
): Hits {
  const hits = createHits(Math.max(MIN_HIT_CAPACITY, keys.length));
  const rarityScale = Math.min(1, RARITY_FRAME_COUNT / frameCount);

  for (let startIndex = 0, endIndex = 0; startIndex < keys.length; startIndex = endIndex) {
    const key = keys[startIndex];
    while (endIndex < keys.length && keys[endIndex] === key) endIndex++;
    const probes = probesByKey.get(key);
    if (!probes) continue;

    const weight = (RARITY_OFFSET + rarityScale * (endIndex - startIndex)) ** RARITY_EXPONENT;
    for (const { triplet } of probes) {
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
