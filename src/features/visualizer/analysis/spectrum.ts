import { BIN_WIDTH_HZ } from '@gatefold/fingerprint';

import { SPECTRUM_LENGTH, type Band } from './audio-snapshot';

const MIN_FREQUENCY_HZ = 40;
const MAX_FREQUENCY_HZ = 3800;

/** Each band's range of spectrum indexes, end excluded: 40-165 Hz, 165-1,400 Hz and 1,400-3,800 Hz. */
export const BAND_RANGES: Record<Band, { start: number; end: number }> = {
  bass: { start: 0, end: 10 },
  mid: { start: 10, end: 25 },
  treble: { start: 25, end: SPECTRUM_LENGTH },
};

const FIRST_BINS = Array.from({ length: SPECTRUM_LENGTH + 1 }, (_, index) => {
  const frequencyHz =
    MIN_FREQUENCY_HZ * (MAX_FREQUENCY_HZ / MIN_FREQUENCY_HZ) ** (index / SPECTRUM_LENGTH);
  return Math.round(frequencyHz / BIN_WIDTH_HZ);
});

/** Reduces FFT `magnitudes` to `SPECTRUM_LENGTH` amplitudes on a logarithmic frequency axis. */
export function computeSpectrum(magnitudes: Float32Array): Float32Array {
  const spectrum = new Float32Array(SPECTRUM_LENGTH);
  for (let index = 0; index < SPECTRUM_LENGTH; index++) {
    const endBin = Math.max(FIRST_BINS[index + 1], FIRST_BINS[index] + 1);
    let energy = 0;
    for (let bin = FIRST_BINS[index]; bin < endBin; bin++) {
      energy += magnitudes[bin] * magnitudes[bin];
    }
    spectrum[index] = Math.sqrt(energy);
  }
  return spectrum;
}
