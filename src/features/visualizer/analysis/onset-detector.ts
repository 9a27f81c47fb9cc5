import { SPECTRUM_LENGTH } from './audio-snapshot';

/** Frames from an attack to the end of the frame whose flux peaks. The window is four frames long. */
export const FLUX_DELAY_FRAMES = 2;

const STATISTICS_RATE = 0.02;
const THRESHOLD_DEVIATIONS = 1.5;
/** Flux below this fraction of the frame's own level is the fluctuation of a steady sound. */
const MIN_RELATIVE_FLUX = 0.12;

export interface OnsetReading {
  flux: number;
  /** True when the previous frame's flux was a peak above the adaptive threshold. */
  wasOnset: boolean;
}

export interface OnsetDetector {
  pushSpectrum(spectrum: Float32Array): OnsetReading;
}

/** Detects onsets as peaks of the half-wave rectified spectral flux. */
export function createOnsetDetector(): OnsetDetector {
  const previousLevels = new Float32Array(SPECTRUM_LENGTH);
  let previousFlux = 0;
  let wasRising = false;
  let mean = 0;
  let variance = 0;

  return {
    pushSpectrum(spectrum) {
      let flux = 0;
      let levelSum = 0;
      for (let index = 0; index < SPECTRUM_LENGTH; index++) {
        // A square root keeps kick and snare ahead of the hi-hat; a logarithm would equalise them.
        const level = Math.sqrt(spectrum[index]);
        flux += Math.max(0, level - previousLevels[index]);
        levelSum += level;
        previousLevels[index] = level;
      }
      const threshold = Math.max(
        mean + THRESHOLD_DEVIATIONS * Math.sqrt(variance),
        MIN_RELATIVE_FLUX * levelSum,
      );
      const wasOnset = wasRising && flux <= previousFlux && previousFlux > threshold;

      wasRising = flux > previousFlux;
      previousFlux = flux;
      mean += STATISTICS_RATE * (flux - mean);
      variance += STATISTICS_RATE * ((flux - mean) ** 2 - variance);
      return { flux, wasOnset };
    },
  };
}
