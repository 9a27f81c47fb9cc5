import FFT from 'fft.js';

import { createResampler } from './resampler.ts';

export const ANALYSIS_SAMPLE_RATE = 8000;
export const FRAME_SIZE = 1024;
export const HOP_SIZE = 256;
/** The time between two frames. */
export const FRAME_DURATION_MS = (1000 * HOP_SIZE) / ANALYSIS_SAMPLE_RATE;
export const BIN_COUNT = FRAME_SIZE / 2;
export const BIN_WIDTH_HZ = ANALYSIS_SAMPLE_RATE / FRAME_SIZE;
/** The `levelDb` of digital silence. */
export const MIN_LEVEL_DB = -120;

const MIN_INPUT_SAMPLE_RATE = 4000;
const MAX_INPUT_SAMPLE_RATE = 768_000;

export interface AnalysisFrame {
  /** Frame `index` ends `(index + 1) * FRAME_DURATION_MS` after the first input sample. */
  index: number;
  /** RMS level of `samples` in dBFS. */
  levelDb: number;
  /** `BIN_COUNT` linear magnitudes of the last `FRAME_SIZE` samples. A full-scale sine reads 1. */
  magnitudes: Float32Array;
  /** The `HOP_SIZE` samples that are new in this frame, at `ANALYSIS_SAMPLE_RATE`. */
  samples: Float32Array;
}

export interface FrameAnalyzer {
  /** Takes mono samples in [-1, 1] and returns the frames that they complete. The caller may keep the frames. */
  push(samples: Float32Array): AnalysisFrame[];
}

function computeLevelDb(samples: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < HOP_SIZE; index++) {
    const sample = samples[index];
    energy += sample * sample;
  }
  return Math.max(MIN_LEVEL_DB, 10 * Math.log10(energy / HOP_SIZE));
}

function createSpectrumTransform(): (samples: Float32Array) => Float32Array {
  const fft = new FFT(FRAME_SIZE);
  const spectrum: number[] = fft.createComplexArray();
  const windowedSamples = new Array<number>(FRAME_SIZE).fill(0);
  // A Hann window, scaled so that the magnitude of a sine is its amplitude.
  const weights = Array.from(
    { length: FRAME_SIZE },
    (_, index) => (2 - 2 * Math.cos((2 * Math.PI * index) / FRAME_SIZE)) / FRAME_SIZE,
  );
  const { sqrt } = Math;

  return (samples) => {
    for (let index = 0; index < FRAME_SIZE; index++) {
      windowedSamples[index] = samples[index] * weights[index];
    }
    fft.realTransform(spectrum, windowedSamples);
    const magnitudes = new Float32Array(BIN_COUNT);
    for (let bin = 0; bin < BIN_COUNT; bin++) {
      const real = spectrum[2 * bin];
      const imaginary = spectrum[2 * bin + 1];
      magnitudes[bin] = sqrt(real * real + imaginary * imaginary);
    }
    return magnitudes;
  };
}

/** Creates the streaming resampler and STFT whose frames feed the gate, the fingerprint and the visualizer. */
export function createFrameAnalyzer(inputSampleRate: number): FrameAnalyzer {
  if (!(inputSampleRate >= MIN_INPUT_SAMPLE_RATE && inputSampleRate <= MAX_INPUT_SAMPLE_RATE)) {
    throw new RangeError(
      `inputSampleRate must be between ${MIN_INPUT_SAMPLE_RATE} and ${MAX_INPUT_SAMPLE_RATE} Hz, got ${inputSampleRate}`,
    );
  }
  const resampler = createResampler(Math.round(inputSampleRate), ANALYSIS_SAMPLE_RATE);
  const computeMagnitudes = createSpectrumTransform();
  const frameSamples = new Float32Array(FRAME_SIZE);
  let filledCount = FRAME_SIZE - HOP_SIZE;
  let frameCount = 0;

  function completeFrame(): AnalysisFrame {
    const samples = frameSamples.slice(FRAME_SIZE - HOP_SIZE);
    const magnitudes = computeMagnitudes(frameSamples);
    frameSamples.copyWithin(0, HOP_SIZE);
    filledCount -= HOP_SIZE;
    return { index: frameCount++, levelDb: computeLevelDb(samples), magnitudes, samples };
  }

  return {
    push(samples: Float32Array): AnalysisFrame[] {
      const resampled = resampler.push(samples);
      const frames: AnalysisFrame[] = [];
      for (let readIndex = 0; readIndex < resampled.length;) {
        const part = resampled.subarray(readIndex, readIndex + FRAME_SIZE - filledCount);
        frameSamples.set(part, filledCount);
        filledCount += part.length;
        readIndex += part.length;
        if (filledCount === FRAME_SIZE) frames.push(completeFrame());
      }
      return frames;
    },
  };
}
