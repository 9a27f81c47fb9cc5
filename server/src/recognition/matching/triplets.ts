import { convertStrengthToProbability, MAX_STRENGTH, type Peak } from '../../fingerprint.ts';

/** About 1 s. Not less than `MAX_DELAY_FRAMES`, so that an anchor's targets lie in adjacent blocks. */
const BLOCK_FRAME_COUNT = 32;
export const MAX_DELAY_FRAMES = 16;
export const MAX_INTERVAL_CENTS = 1800;
/** Peaks closer than this could change order between reference and query. */
const MIN_INTERVAL_CENTS = 30;
export const COST_PER_NAT = 16;

/** Three nearby peaks in ascending order of pitch. Unlike their order in time, reverb does not change it. */
export interface Triplet<Member extends Peak = Peak> {
  anchor: Member;
  middle: Member;
  upper: Member;
  /** See `convertProbabilityToCost`. */
  cost: number;
}

/** Ranks count from 0, the strongest: the anchor's in its block, and the targets' in its target zone. */
export type TripletCostFunction = (
  triplet: Triplet,
  anchorRank: number,
  middleRank: number,
  upperRank: number,
) => number;

/** A negative log-probability as an integer, so that costs add up and can be counted. */
export function convertProbabilityToCost(probability: number): number {
  return Math.round(-COST_PER_NAT * Math.log(probability));
}

const COST_BY_STRENGTH = Array.from({ length: MAX_STRENGTH + 1 }, (_, strength) =>
  convertProbabilityToCost(convertStrengthToProbability(strength)),
);

/** The cost that all three peaks survive a noisy room. */
export function computeStrengthCost({ anchor, middle, upper }: Triplet): number {
  return (
    COST_BY_STRENGTH[anchor.strength] +
    COST_BY_STRENGTH[middle.strength] +
    COST_BY_STRENGTH[upper.strength]
  );
}

/** Returns the `maxCount` items of lowest cost in their original order, in linear time. */
export function selectLowestCost<Item extends { cost: number }>(
  items: Item[],
  maxCount: number,
): Item[] {
  if (items.length <= maxCount) return items;
  const countsByCost: number[] = new Array(
    items.reduce((limit, { cost }) => Math.max(limit, cost + 1), 0),
  ).fill(0);
  for (const { cost } of items) countsByCost[cost]++;

  let maxCost = 0;
  let remainingCount = maxCount;
  while (countsByCost[maxCost] < remainingCount) remainingCount -= countsByCost[maxCost++];
  return items.filter(({ cost }) => cost < maxCost || (cost === maxCost && remainingCount-- > 0));
}

/** Groups `peaks` by block. Each block keeps its `maxCount` strongest, the strongest first. */
export function groupIntoBlocks<Member extends Peak>(
  peaks: Member[],
  maxCount: number,
): Member[][] {
  const blocks: Member[][] = [];
  for (const peak of peaks) {
    const blockIndex = Math.floor(peak.time / BLOCK_FRAME_COUNT);
    while (blocks.length <= blockIndex) blocks.push([]);
    const block = blocks[blockIndex];
    if (block.length === maxCount) {
      if (peak.strength <= block[maxCount - 1].strength) continue;
      block.pop();
    }
    let rank = block.length;
    for (; rank > 0 && block[rank - 1].strength < peak.strength; rank--)
      block[rank] = block[rank - 1];
    block[rank] = peak;
  }
  return blocks;
}

export function listNearbyPeaks<Member extends Peak>(
  blocks: Member[][],
  blockIndex: number,
): Member[] {
  return blocks[blockIndex].concat(blocks[blockIndex - 1] ?? [], blocks[blockIndex + 1] ?? []);
}

export function isInTargetZone(anchor: Peak, peak: Peak): boolean {
  const interval = peak.pitch - anchor.pitch;
  return (
    interval >= MIN_INTERVAL_CENTS &&
    interval < MAX_INTERVAL_CENTS &&
    Math.abs(peak.time - anchor.time) < MAX_DELAY_FRAMES
  );
}

/** Combines each peak of a block with every two of the `targetCount` strongest peaks in its target zone. */
export function listTriplets<Member extends Peak>(
  blocks: Member[][],
  blockIndex: number,
  targetCount: number,
  computeCost: TripletCostFunction,
): Triplet<Member>[] {
  const nearbyPeaks = listNearbyPeaks(blocks, blockIndex).sort((a, b) => b.strength - a.strength);
  const triplets: Triplet<Member>[] = [];
  blocks[blockIndex].forEach((anchor, anchorRank) => {
    const targets: Member[] = [];
    for (const peak of nearbyPeaks) {
      if (isInTargetZone(anchor, peak) && targets.push(peak) === targetCount) break;
    }
    for (let middleRank = 0; middleRank < targets.length; middleRank++) {
      for (let upperRank = 0; upperRank < targets.length; upperRank++) {
        const middle = targets[middleRank];
        const upper = targets[upperRank];
        if (upper.pitch - middle.pitch < MIN_INTERVAL_CENTS) continue;
        const triplet = { anchor, middle, upper, cost: 0 };
        triplet.cost = computeCost(triplet, anchorRank, middleRank, upperRank);
        triplets.push(triplet);
      }
    }
  });
  return triplets;
}
