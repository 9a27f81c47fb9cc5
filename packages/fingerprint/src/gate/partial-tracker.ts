import { MAX_PITCH_BIN, MIN_PITCH_BIN } from './contrast.ts';
import { convertMsToSteps } from './steps.ts';

export interface TrackedPartial {
  bin: number;
  /** Above `MIN_PITCH_BIN`, interpolated between bins. */
  semitones: number;
  /** By how much the contrast exceeds that of noise. */
  strength: number;
  /** The part of `strength` that the last second lacked at this pitch. A hum has none. */
  novelty: number;
  /** The distance to the nearest partial of the step before. Above 1 if this one continues none. */
  driftBins: number;
  /** From 1 for an unchanged frequency down to 0 for a drift of 3 Hz or more. */
  steadiness: number;
}

export interface PartialTracker {
  /** Takes a frame's magnitudes and their contrasts at every step. */
  push(magnitudes: Float32Array, contrasts: Float32Array): TrackedPartial[];
}

const MIN_PARTIAL_CONTRAST = 0.5;
const SLOTS_PER_SEMITONE = 4;
/** Slots below `MIN_PITCH_BIN` and above `MAX_PITCH_BIN`, for interpolated peaks and their neighbours. */
const SLOT_MARGIN = 4;
const SLOT_COUNT =
  Math.ceil(12 * SLOTS_PER_SEMITONE * Math.log2(MAX_PITCH_BIN / MIN_PITCH_BIN)) + 2 * SLOT_MARGIN;
const MEMORY_STEP_COUNT = convertMsToSteps(1000);
/** Until the memory has this many steps, every partial would count as new. */
const WARM_UP_STEP_COUNT = convertMsToSteps(500);
/** A partial is new by as much as it exceeds this multiple of its recent mean strength. */
const NOVELTY_RATIO = 1.3;
const MAX_STEADY_DRIFT_BINS = 0.4;

/** Returns the fractional bin of the vertex of the parabola through the peak at `bin`. */
function interpolateBin(magnitudes: Float32Array, bin: number): number {
  const fallBelow = Math.log(magnitudes[bin] / (magnitudes[bin - 1] + Number.EPSILON));
  const fallAbove = Math.log(magnitudes[bin] / (magnitudes[bin + 1] + Number.EPSILON));
  return bin + (0.5 * (fallBelow - fallAbove)) / (fallBelow + fallAbove);
}

/** Finds the spectral peaks of each step, and compares them with those of the steps before. */
export function createPartialTracker(): PartialTracker {
  const strengths = new Array<number>(SLOT_COUNT).fill(0);
  const meanStrengths = new Array<number>(SLOT_COUNT).fill(0);
  // Indexed by bin, and 0 where there was no partial.
  let previousExactBins = new Float32Array(MAX_PITCH_BIN + 1);
  let stepCount = 0;

  function measureNovelty(semitones: number, strength: number): number {
    const slot = Math.round(semitones * SLOTS_PER_SEMITONE) + SLOT_MARGIN;
    for (let neighbour = slot - 1; neighbour <= slot + 1; neighbour++) {
      if (strength > strengths[neighbour]) strengths[neighbour] = strength;
    }
    if (stepCount < WARM_UP_STEP_COUNT) return 0;
    return Math.max(0, strength - NOVELTY_RATIO * meanStrengths[slot]);
  }

  function updateMemory(): void {
    const rate = 1 / Math.min(++stepCount, MEMORY_STEP_COUNT);
    for (let slot = 0; slot < SLOT_COUNT; slot++) {
      meanStrengths[slot] += rate * (strengths[slot] - meanStrengths[slot]);
      strengths[slot] = 0;
    }
  }

  return {
    push(magnitudes: Float32Array, contrasts: Float32Array): TrackedPartial[] {
      const partials: TrackedPartial[] = [];
      const exactBins = new Float32Array(MAX_PITCH_BIN + 1);
      for (let bin = MIN_PITCH_BIN; bin < MAX_PITCH_BIN; bin++) {
        const strength = contrasts[bin] - MIN_PARTIAL_CONTRAST;
        if (strength <= 0) continue;
        const magnitude = magnitudes[bin];
        if (magnitude <= magnitudes[bin - 1] || magnitude <= magnitudes[bin + 1]) continue;

        const exactBin = interpolateBin(magnitudes, bin);
        exactBins[bin] = exactBin;
        const semitones = 12 * Math.log2(exactBin / MIN_PITCH_BIN);
        const novelty = measureNovelty(semitones, strength);
        const driftBins = Math.min(
          Math.abs(exactBin - previousExactBins[bin - 1]),
          Math.abs(exactBin - previousExactBins[bin]),
          Math.abs(exactBin - previousExactBins[bin + 1]),
        );
        const steadiness = Math.max(0, 1 - driftBins / MAX_STEADY_DRIFT_BINS);
        partials.push({ bin, semitones, strength, novelty, driftBins, steadiness });
      }
      previousExactBins = exactBins;
      updateMemory();
      return partials;
    },
  };
}
