import { computeMeanProduct } from './contrast.ts';
import { createSlidingMean } from './sliding-mean.ts';
import { convertMsToSteps } from './steps.ts';

export interface Tonality {
  /** -1 to 1: the correlation of spectra 320 ms apart. Notes and hums hold their pitch; speech does not. */
  persistence: number;
  /** The mean squared contrast: about 0.3 for noise, and up to 1.5 for a few pure tones. */
  sparsity: number;
}

export interface TonalityMeter {
  /** Returns the means over the last 2.7 s. */
  push(contrasts: Float32Array): Tonality;
}

const LAG_STEP_COUNT = convertMsToSteps(320);
const WINDOW_STEP_COUNT = convertMsToSteps(2700);

export function createTonalityMeter(): TonalityMeter {
  const persistenceMean = createSlidingMean(WINDOW_STEP_COUNT);
  const sparsityMean = createSlidingMean(WINDOW_STEP_COUNT);
  const history: { contrasts: Float32Array; energy: number }[] = [];

  return {
    push(contrasts: Float32Array): Tonality {
      const energy = computeMeanProduct(contrasts, contrasts);
      history.push({ contrasts, energy });
      const earlier = history.length > LAG_STEP_COUNT ? history.shift() : undefined;
      const correlation = earlier
        ? computeMeanProduct(contrasts, earlier.contrasts) /
          (Math.sqrt(energy * earlier.energy) + Number.EPSILON)
        : 0;
      return {
        persistence: persistenceMean.push(correlation),
        sparsity: sparsityMean.push(energy),
      };
    },
  };
}
