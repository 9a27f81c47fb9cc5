import { MAX_PITCH_BIN, MIN_PITCH_BIN } from './contrast.ts';
import { createSlidingMean } from './sliding-mean.ts';
import { convertMsToSteps } from './steps.ts';

export interface TuningMeter {
  /** Returns 0 to 1: how closely the partials that started in the last 5 s lie on one semitone grid. */
  push(magnitudes: Float32Array, contrasts: Float32Array): number;
}

const WINDOW_STEP_COUNT = convertMsToSteps(5000);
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
/** Added to the mean novelty, so that a few stray partials read as 0. */
const NOVELTY_FLOOR = 0.2;

/** Returns the semitones from `MIN_PITCH_BIN` to the vertex of the parabola through the peak at `bin`. */
function interpolateSemitones(magnitudes: Float32Array, bin: number): number {
  const fallBelow = Math.log(magnitudes[bin] / (magnitudes[bin - 1] + Number.EPSILON));
  const fallAbove = Math.log(magnitudes[bin] / (magnitudes[bin + 1] + Number.EPSILON));
  const offset = (0.5 * (fallBelow - fallAbove)) / (fallBelow + fallAbove);
  return 12 * Math.log2((bin + offset) / MIN_PITCH_BIN);
}

/**
 * Each new partial is a vector whose angle is its position within the semitone. The vectors of
 * tuned instruments add up at any turntable speed, while those of voices and noise cancel.
 * The partials of a hum are never new, so they do not count.
 */
export function createTuningMeter(): TuningMeter {
  const cosineMean = createSlidingMean(WINDOW_STEP_COUNT);
  const sineMean = createSlidingMean(WINDOW_STEP_COUNT);
  const noveltyMean = createSlidingMean(WINDOW_STEP_COUNT);
  const strengths = new Array<number>(SLOT_COUNT).fill(0);
  const meanStrengths = new Array<number>(SLOT_COUNT).fill(0);
  let stepCount = 0;

  function updateMemory(): void {
    const rate = 1 / Math.min(++stepCount, MEMORY_STEP_COUNT);
    for (let slot = 0; slot < SLOT_COUNT; slot++) {
      meanStrengths[slot] += rate * (strengths[slot] - meanStrengths[slot]);
      strengths[slot] = 0;
    }
  }

  return {
    push(magnitudes: Float32Array, contrasts: Float32Array): number {
      let cosineSum = 0;
      let sineSum = 0;
      let noveltySum = 0;
      for (let bin = MIN_PITCH_BIN; bin < MAX_PITCH_BIN; bin++) {
        const strength = contrasts[bin] - MIN_PARTIAL_CONTRAST;
        if (strength <= 0) continue;
        const magnitude = magnitudes[bin];
        if (magnitude <= magnitudes[bin - 1] || magnitude <= magnitudes[bin + 1]) continue;

        const semitones = interpolateSemitones(magnitudes, bin);
        const slot = Math.round(semitones * SLOTS_PER_SEMITONE) + SLOT_MARGIN;
        for (let neighbour = slot - 1; neighbour <= slot + 1; neighbour++) {
          if (strength > strengths[neighbour]) strengths[neighbour] = strength;
        }
        const novelty = strength - NOVELTY_RATIO * meanStrengths[slot];
        if (novelty <= 0 || stepCount < WARM_UP_STEP_COUNT) continue;
        cosineSum += novelty * Math.cos(2 * Math.PI * semitones);
        sineSum += novelty * Math.sin(2 * Math.PI * semitones);
        noveltySum += novelty;
      }
      updateMemory();
      const resultant = Math.hypot(cosineMean.push(cosineSum), sineMean.push(sineSum));
      return resultant / (noveltyMean.push(noveltySum) + NOVELTY_FLOOR);
    },
  };
}
