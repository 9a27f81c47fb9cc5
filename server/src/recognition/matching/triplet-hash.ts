import { selectStrongestPeaks, type Peak } from '../../fingerprint.ts';
import { createPostingValue, FINE_PITCH_STEP_COUNT, type Postings } from './postings.ts';
import { MAX_PITCH_SHIFT } from './speed.ts';

/** Raise it with any change that alters the postings of a reference. Compaction then rehashes the index. */
export const HASH_VERSION = 2;
export const KEY_BITS = 26;

const PITCH_BIN_CENTS = 200;
const PITCH_BIN_COUNT = 30;
const INTERVAL_BIN_CENTS = 25;
const INTERVAL_BIN_COUNT = 96;
const DELAY_BIN_FRAMES = 3;
const DELAY_BIN_COUNT = 15;
const MAX_DELAY_FRAMES = (DELAY_BIN_FRAMES * DELAY_BIN_COUNT) / 2;
const BLOCK_FRAME_COUNT = 32;

type Triplet = [Peak, Peak, Peak];

export interface Probe {
  key: number;
  triplet: Triplet;
  /** The lowest pitch of the key's pitch bin. */
  binPitch: number;
  priority: number;
}

function findTriplets(peaks: Peak[], anchorsPerBlock: number, targetCount: number): Triplet[] {
  const blocks: Peak[][] = [];
  for (const peak of peaks) (blocks[Math.floor(peak.time / BLOCK_FRAME_COUNT)] ??= []).push(peak);
  const triplets: Triplet[] = [];
  blocks.forEach((block, blockIndex) => {
    const nearby = [blocks[blockIndex - 1] ?? [], block, blocks[blockIndex + 1] ?? []]
      .flat()
      .sort((a, b) => b.strength - a.strength);
    for (const anchor of selectStrongestPeaks(block, anchorsPerBlock)) {
      const targets = nearby
        .filter(
          (peak) =>
            Math.abs(peak.time - anchor.time) < MAX_DELAY_FRAMES &&
            peak.pitch > anchor.pitch + 30 &&
            peak.pitch < anchor.pitch + INTERVAL_BIN_CENTS * INTERVAL_BIN_COUNT - 20,
        )
        .slice(0, targetCount)
        .sort((a, b) => a.pitch - b.pitch);
      targets.forEach((first, index) =>
        targets.slice(index + 1).forEach((second) => triplets.push([anchor, first, second])),
      );
    }
  });
  return triplets;
}

function listBins(value: number, margin: number, binSize: number, binCount: number): number[] {
  const low = Math.max(0, Math.floor((value - margin) / binSize));
  const high = Math.min(binCount - 1, Math.floor((value + margin) / binSize));
  return low < high ? [low, high] : [Math.min(low, high)];
}

function listKeys([anchor, first, second]: Triplet, margin: number): number[] {
  const dimensions = [
    [first.pitch - anchor.pitch, 4, INTERVAL_BIN_CENTS, INTERVAL_BIN_COUNT],
    [second.pitch - anchor.pitch, 4, INTERVAL_BIN_CENTS, INTERVAL_BIN_COUNT],
    [first.time - anchor.time + MAX_DELAY_FRAMES, 0.7, DELAY_BIN_FRAMES, DELAY_BIN_COUNT],
    [second.time - anchor.time + MAX_DELAY_FRAMES, 0.7, DELAY_BIN_FRAMES, DELAY_BIN_COUNT],
    [anchor.pitch, MAX_PITCH_SHIFT, PITCH_BIN_CENTS, PITCH_BIN_COUNT],
  ];
  return dimensions.reduce(
    (keys, [value, tolerance, size, count]) =>
      keys.flatMap((key) =>
        listBins(value, tolerance * margin, size, count).map((bin) => key * count + bin),
      ),
    [0],
  );
}

export function hashReference(peaks: Peak[]): Postings {
  const triplets = findTriplets(peaks, 12, 4);
  return {
    keys: Uint32Array.from(triplets, (triplet) => listKeys(triplet, 0)[0]),
    values: Uint32Array.from(triplets, ([{ time, pitch }]) =>
      createPostingValue(
        Math.floor(time),
        Math.floor(((pitch % PITCH_BIN_CENTS) * FINE_PITCH_STEP_COUNT) / PITCH_BIN_CENTS),
      ),
    ),
  };
}

export function createProbes(peaks: Peak[]): Probe[] {
  return findTriplets(peaks, 24, 6).flatMap((triplet) =>
    listKeys(triplet, 1).map((key) => ({
      key,
      triplet,
      binPitch: (key % PITCH_BIN_COUNT) * PITCH_BIN_CENTS,
      priority: 0,
    })),
  );
}

export function getPostingPitch(probe: Probe, finePitch: number): number {
  return probe.binPitch + ((finePitch + 0.5) * PITCH_BIN_CENTS) / FINE_PITCH_STEP_COUNT;
}
