import { PITCH_LIMIT, type Peak } from '../../fingerprint.ts';
import { createPostingValue, FINE_PITCH_STEP_COUNT, type Postings } from './postings.ts';
import { MAX_PITCH_SHIFT } from './speed.ts';
import {
  computeStrengthCost,
  groupIntoBlocks,
  listTriplets,
  MAX_DELAY_FRAMES,
  MAX_INTERVAL_CENTS,
  selectLowestCost,
  type Triplet,
} from './triplets.ts';

/** Raise it with any change that alters the postings of a reference. Compaction then rehashes the index. */
export const HASH_VERSION = 3;
export const KEY_BITS = 26;

const REFERENCE_PEAKS_PER_BLOCK = 32;
const REFERENCE_TARGET_COUNT = 5;
const POSTINGS_PER_BLOCK = 96;

const PITCH_BIN_CENTS = 200;
const INTERVAL_BIN_CENTS = 100 / 6;
const INTERVAL_ERROR_CENTS = 5;
const DELAY_BIN_FRAMES = 3;
const DELAY_ERROR_FRAMES = 1.1;

/** One digit of a key. Bin `zeroBin` is centred on 0, because semitone intervals and simultaneous notes are common. */
interface Dimension {
  binSize: number;
  binCount: number;
  zeroBin: number;
  /** The measurement error that a query allows for. */
  error: number;
}

function createDimension(
  minimum: number,
  maximum: number,
  binSize: number,
  error: number,
): Dimension {
  const zeroBin = Math.ceil((error - minimum) / binSize);
  return {
    binSize,
    binCount: zeroBin + Math.ceil((maximum + error) / binSize) + 1,
    zeroBin,
    error,
  };
}

const INTERVAL = createDimension(0, MAX_INTERVAL_CENTS, INTERVAL_BIN_CENTS, INTERVAL_ERROR_CENTS);
const DELAY = createDimension(
  -MAX_DELAY_FRAMES,
  MAX_DELAY_FRAMES,
  DELAY_BIN_FRAMES,
  DELAY_ERROR_FRAMES,
);
const PITCH: Dimension = {
  binSize: PITCH_BIN_CENTS,
  binCount: PITCH_LIMIT / PITCH_BIN_CENTS + 2,
  zeroBin: 1,
  error: MAX_PITCH_SHIFT,
};
/** Keys that one triplet probes differ in the last digits, so their rows lie close together. */
export const DIMENSIONS = [INTERVAL, INTERVAL, DELAY, DELAY, PITCH];

/** Returns a value for each of `DIMENSIONS`. */
export function measureTriplet({ anchor, middle, upper }: Triplet): number[] {
  return [
    middle.pitch - anchor.pitch,
    upper.pitch - anchor.pitch,
    middle.time - anchor.time,
    upper.time - anchor.time,
    anchor.pitch,
  ];
}

/** The integer part of the result is the bin of `value`. */
export function getBinPosition({ binSize, zeroBin }: Dimension, value: number): number {
  return value / binSize + zeroBin + 0.5;
}

function computeKey(triplet: Triplet): number {
  const values = measureTriplet(triplet);
  return DIMENSIONS.reduce(
    (key, dimension, index) =>
      key * dimension.binCount + Math.floor(getBinPosition(dimension, values[index])),
    0,
  );
}

export function hashReference(peaks: Peak[]): Postings {
  const blocks = groupIntoBlocks(peaks, REFERENCE_PEAKS_PER_BLOCK);
  const keys = new Uint32Array(blocks.length * POSTINGS_PER_BLOCK);
  const values = new Uint32Array(keys.length);
  let postingCount = 0;
  for (const blockIndex of blocks.keys()) {
    for (const triplet of selectLowestCost(
      listTriplets(blocks, blockIndex, REFERENCE_TARGET_COUNT, computeStrengthCost),
      POSTINGS_PER_BLOCK,
    )) {
      const { time, pitch } = triplet.anchor;
      const finePitch = Math.floor((getBinPosition(PITCH, pitch) % 1) * FINE_PITCH_STEP_COUNT);
      keys[postingCount] = computeKey(triplet);
      values[postingCount++] = createPostingValue(Math.floor(time), finePitch);
    }
  }
  return { keys: keys.subarray(0, postingCount), values: values.subarray(0, postingCount) };
}

/** Returns the pitch of a posting's anchor, to within 3 cents. */
export function getAnchorPitch(key: number, finePitch: number): number {
  const binPosition = (key % PITCH.binCount) + (finePitch + 0.5) / FINE_PITCH_STEP_COUNT;
  return (binPosition - PITCH.zeroBin - 0.5) * PITCH.binSize;
}
