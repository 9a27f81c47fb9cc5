import { LOOKBEHIND_FRAME_COUNT, type OnsetSpectrogram } from './onset-spectrogram.ts';
import { PITCH_LIMIT } from './peak.ts';

const ADJACENT_BINS = [1];
const SKIRT_BINS = [2];
const NEAR_BINS = [3, 4, 5, 6];
const FAR_BINS = [7, 9, 11, 13, 16];
const SIDE_BINS = [2, 3];
/** Frames, relative to the peak, at which its own bin and the bins beside it are read. */
const ENVELOPE_FRAMES = [-4, -2, 0, 2, 4, 6, 9];
const SIDE_FRAMES = [-4, 0, 4, 9];
/** Limits keep synthetic sound, with its empty spectrum, inside the range that the models were fitted on. */
const MIN_RATIO = 0.01;
const MAX_RATIO = 20;

/** Returns the mean of `spectrum` at `distances` below and above `bin`. */
function getMeanAround(spectrum: Float32Array, bin: number, distances: number[]): number {
  let sum = 0;
  for (let index = 0; index < distances.length; index++) {
    sum += spectrum[bin - distances[index]] + spectrum[bin + distances[index]];
  }
  return sum / (2 * distances.length);
}

/**
 * Describes the peak at `bin` of the current frame by its pitch and by log ratios to its own
 * magnitude, so that the playback volume does not matter.
 */
export function computePeakFeatures(
  spectrogram: OnsetSpectrogram,
  bin: number,
  pitch: number,
): number[] {
  const { columns, background, meanBackground } = spectrogram;
  const { smoothed, onsets, meanMagnitude } = columns[LOOKBEHIND_FRAME_COUNT];
  const features = [
    meanBackground,
    meanMagnitude,
    onsets[bin],
    background[bin],
    getMeanAround(background, bin, FAR_BINS),
    getMeanAround(smoothed, bin, ADJACENT_BINS),
    getMeanAround(smoothed, bin, SKIRT_BINS),
    getMeanAround(smoothed, bin, NEAR_BINS),
    getMeanAround(smoothed, bin, FAR_BINS),
  ];
  for (let index = 0; index < ENVELOPE_FRAMES.length; index++) {
    features.push(columns[LOOKBEHIND_FRAME_COUNT + ENVELOPE_FRAMES[index]].magnitudes[bin]);
  }
  for (let index = 0; index < SIDE_FRAMES.length; index++) {
    const { magnitudes } = columns[LOOKBEHIND_FRAME_COUNT + SIDE_FRAMES[index]];
    features.push(getMeanAround(magnitudes, bin, SIDE_BINS));
  }

  const magnitude = smoothed[bin];
  for (let index = 0; index < features.length; index++) {
    const ratio = features[index] / magnitude;
    features[index] = Math.log(
      ratio < MIN_RATIO ? MIN_RATIO : ratio > MAX_RATIO ? MAX_RATIO : ratio,
    );
  }
  features.push(pitch / PITCH_LIMIT);
  return features;
}
