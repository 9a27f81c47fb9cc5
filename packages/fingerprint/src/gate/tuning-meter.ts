import type { TrackedPartial } from './partial-tracker.ts';
import { createSlidingMean } from './sliding-mean.ts';
import { convertMsToSteps, WINDOW_STEP_COUNT } from './steps.ts';

/** Each is from 0 to 1: how closely some partials lie on one semitone grid. */
export interface Tuning {
  /** All partials of the last 5 s. */
  overall: number;
  /** The new and steady partials of the last 2.7 s. Those of a hum are never new. */
  recentNotes: number;
  /** The same over 8 s, which tells loosely tuned music from chance. */
  notes: number;
}

export interface TuningMeter {
  push(partials: TrackedPartial[]): Tuning;
}

interface VectorSum {
  cosine: number;
  sine: number;
  weight: number;
}

/** Added to the mean weight, so that a few stray partials read as 0. */
const WEIGHT_FLOOR = 0.2;

/** Returns a function that gives the length of the weighted mean vector of the last `stepCount` steps. */
function createResultantMeter(stepCount: number): (sum: VectorSum) => number {
  const cosineMean = createSlidingMean(stepCount);
  const sineMean = createSlidingMean(stepCount);
  const weightMean = createSlidingMean(stepCount);
  return ({ cosine, sine, weight }) =>
    Math.hypot(cosineMean.push(cosine), sineMean.push(sine)) /
    (weightMean.push(weight) + WEIGHT_FLOOR);
}

/**
 * Each partial is a vector whose angle is its position within the semitone. The vectors of tuned
 * instruments add up at any turntable speed, while those of voices and noise cancel.
 */
export function createTuningMeter(): TuningMeter {
  const measureOverall = createResultantMeter(convertMsToSteps(5000));
  const measureRecentNotes = createResultantMeter(WINDOW_STEP_COUNT);
  const measureNotes = createResultantMeter(convertMsToSteps(8000));

  return {
    push(partials: TrackedPartial[]): Tuning {
      const all: VectorSum = { cosine: 0, sine: 0, weight: 0 };
      const notes: VectorSum = { cosine: 0, sine: 0, weight: 0 };
      for (const { semitones, strength, novelty, steadiness } of partials) {
        const cosine = Math.cos(2 * Math.PI * semitones);
        const sine = Math.sin(2 * Math.PI * semitones);
        all.cosine += strength * cosine;
        all.sine += strength * sine;
        all.weight += strength;
        notes.cosine += novelty * steadiness * cosine;
        notes.sine += novelty * steadiness * sine;
        notes.weight += novelty;
      }
      return {
        overall: measureOverall(all),
        recentNotes: measureRecentNotes(notes),
        notes: measureNotes(notes),
      };
    },
  };
}
