import type { Register } from './contrast.ts';
import type { TrackedPartial } from './partial-tracker.ts';
import { createSlidingMean } from './sliding-mean.ts';
import { WINDOW_STEP_COUNT } from './steps.ts';

/** Each is a share from 0 to 1. */
export interface Stability {
  /** Of the partials, those that hold their frequency. Voices glide. */
  steadyShare: number;
  /** Of the partials, those that are new. */
  newShare: number;
  /** Of the new partials, those that last into a second step. Those of noise do not. */
  lastingShare: number;
}

export interface StabilityMeter {
  push(partials: TrackedPartial[]): Stability;
}

/** Added to each denominator, so that a few stray partials read as 0. */
const STRENGTH_FLOOR = 0.15;

export function createStabilityMeter({ startBin, endBin }: Register): StabilityMeter {
  const strengthMean = createSlidingMean(WINDOW_STEP_COUNT);
  const steadyMean = createSlidingMean(WINDOW_STEP_COUNT);
  const noveltyMean = createSlidingMean(WINDOW_STEP_COUNT);
  const lastingMean = createSlidingMean(WINDOW_STEP_COUNT);

  return {
    push(partials: TrackedPartial[]): Stability {
      let strengthSum = 0;
      let steadySum = 0;
      let noveltySum = 0;
      let lastingSum = 0;
      for (const { bin, strength, novelty, driftBins, steadiness } of partials) {
        if (bin < startBin || bin >= endBin) continue;
        strengthSum += strength;
        steadySum += strength * steadiness;
        noveltySum += novelty;
        if (driftBins < 1) lastingSum += novelty;
      }
      const meanStrength = strengthMean.push(strengthSum) + STRENGTH_FLOOR;
      const meanNovelty = noveltyMean.push(noveltySum);
      return {
        steadyShare: steadyMean.push(steadySum) / meanStrength,
        newShare: meanNovelty / meanStrength,
        lastingShare: lastingMean.push(lastingSum) / (meanNovelty + STRENGTH_FLOOR),
      };
    },
  };
}
