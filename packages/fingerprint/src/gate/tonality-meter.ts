import { computeMeanProduct, type Register } from './contrast.ts';
import { createSlidingMean } from './sliding-mean.ts';
import { convertMsToSteps, WINDOW_STEP_COUNT } from './steps.ts';

export interface Tonality {
  /** The mean squared contrast: about 0.3 for noise, and up to 1.5 for a few pure tones. */
  sparsity: number;
  /** -1 to 1: the correlation of spectra 500 ms apart. Notes and hums hold their pitch; speech does not. */
  persistence: number;
  /** `sparsity` without the mean spectrum of the last second. A hum has little. */
  change: number;
  /** `persistence` of that change over 200 ms. Only notes both change and hold. */
  changePersistence: number;
}

export interface TonalityMeter {
  /** Takes a result of `computeContrasts` at every step. */
  push(contrasts: Float32Array): Tonality;
}

const MEMORY_STEP_COUNT = convertMsToSteps(1000);

/** Returns a function that averages the energy of spectra, and their correlation `lagMs` apart. */
function createCorrelator(
  register: Register,
  lagMs: number,
): (spectrum: Float32Array) => { energy: number; correlation: number } {
  const lagStepCount = convertMsToSteps(lagMs);
  const energyMean = createSlidingMean(WINDOW_STEP_COUNT);
  const correlationMean = createSlidingMean(WINDOW_STEP_COUNT);
  const history: { spectrum: Float32Array; energy: number }[] = [];

  return (spectrum) => {
    const energy = computeMeanProduct(spectrum, spectrum, register);
    const earlier = history.push({ spectrum, energy }) > lagStepCount ? history.shift() : undefined;
    const correlation = earlier
      ? computeMeanProduct(spectrum, earlier.spectrum, register) /
        (Math.sqrt(energy * earlier.energy) + Number.EPSILON)
      : 0;
    return { energy: energyMean.push(energy), correlation: correlationMean.push(correlation) };
  };
}

export function createTonalityMeter(register: Register): TonalityMeter {
  const { startBin, endBin } = register;
  const correlateSpectrum = createCorrelator(register, 500);
  const correlateChange = createCorrelator(register, 200);
  const meanSpectrum = new Float32Array(endBin);
  let stepCount = 0;

  function subtractMeanSpectrum(spectrum: Float32Array): Float32Array {
    const rate = 1 / Math.min(++stepCount, MEMORY_STEP_COUNT);
    const differences = new Float32Array(endBin);
    for (let bin = startBin; bin < endBin; bin++) {
      const difference = spectrum[bin] - meanSpectrum[bin];
      differences[bin] = difference;
      meanSpectrum[bin] += rate * difference;
    }
    return differences;
  }

  return {
    push(contrasts: Float32Array): Tonality {
      const whole = correlateSpectrum(contrasts);
      const change = correlateChange(subtractMeanSpectrum(contrasts));
      return {
        sparsity: whole.energy,
        persistence: whole.correlation,
        change: change.energy,
        changePersistence: change.correlation,
      };
    },
  };
}
