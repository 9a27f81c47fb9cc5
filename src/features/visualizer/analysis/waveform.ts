import { WAVEFORM_LENGTH } from './audio-snapshot';

const SAMPLES_PER_POINT = 3;
const MIN_PEAK = 0.005;

/** Returns a normalised excerpt that starts at a rising zero crossing, so that a steady tone stands still. */
export function extractWaveform(samples: Float32Array): number[] {
  const lastStartIndex = samples.length - WAVEFORM_LENGTH * SAMPLES_PER_POINT;
  let startIndex = 0;
  while (
    startIndex < lastStartIndex &&
    !(samples[startIndex] <= 0 && samples[startIndex + 1] > 0)
  ) {
    startIndex++;
  }
  const points = Array.from({ length: WAVEFORM_LENGTH }, (_, pointIndex) => {
    let sum = 0;
    for (let offset = 0; offset < SAMPLES_PER_POINT; offset++) {
      sum += samples[startIndex + pointIndex * SAMPLES_PER_POINT + offset];
    }
    return sum / SAMPLES_PER_POINT;
  });
  const peak = Math.max(MIN_PEAK, ...points.map(Math.abs));
  return points.map((point) => point / peak);
}
