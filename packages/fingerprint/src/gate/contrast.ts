import { BIN_WIDTH_HZ } from '../analysis/frame-analyzer.ts';

export const MIN_PITCH_BIN = Math.round(125 / BIN_WIDTH_HZ);
/** Exclusive. */
export const MAX_PITCH_BIN = Math.round(3000 / BIN_WIDTH_HZ);

const REGISTER_SPLIT_BIN = Math.round(750 / BIN_WIDTH_HZ);

export interface Register {
  startBin: number;
  /** Exclusive. */
  endBin: number;
}

/** Mostly fundamentals below 750 Hz, and mostly overtones above. */
export const REGISTERS: Register[] = [
  { startBin: MIN_PITCH_BIN, endBin: REGISTER_SPLIT_BIN },
  { startBin: REGISTER_SPLIT_BIN, endBin: MAX_PITCH_BIN },
];
const FULL_RANGE: Register = { startBin: MIN_PITCH_BIN, endBin: MAX_PITCH_BIN };

const BACKGROUND_RADIUS = 8;
/** Keeps digital silence from dividing by zero. */
const MIN_BACKGROUND_SUM = 1e-9;

/**
 * Returns each pitch bin's magnitude relative to the mean of its neighbours, minus 1. This removes
 * the level and the frequency response of speakers and microphone, and leaves the partials.
 */
export function computeContrasts(magnitudes: Float32Array): Float32Array {
  const contrasts = new Float32Array(MAX_PITCH_BIN);
  const radius = BACKGROUND_RADIUS;
  const width = 2 * radius + 1;
  const endBin = MAX_PITCH_BIN;

  let backgroundSum = MIN_BACKGROUND_SUM;
  for (let bin = MIN_PITCH_BIN - radius; bin < MIN_PITCH_BIN + radius; bin++) {
    backgroundSum += magnitudes[bin];
  }
  for (let bin = MIN_PITCH_BIN; bin < endBin; bin++) {
    backgroundSum += magnitudes[bin + radius];
    contrasts[bin] = (width * magnitudes[bin]) / backgroundSum - 1;
    backgroundSum -= magnitudes[bin - radius];
  }
  return contrasts;
}

/** Returns the mean product of two results of `computeContrasts` within a register. */
export function computeMeanProduct(
  first: Float32Array,
  second: Float32Array,
  { startBin, endBin }: Register = FULL_RANGE,
): number {
  let sum = 0;
  for (let bin = startBin; bin < endBin; bin++) sum += first[bin] * second[bin];
  return sum / (endBin - startBin);
}
