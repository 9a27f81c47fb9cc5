import { BIN_WIDTH_HZ } from '../analysis/frame-analyzer.ts';

const BAND_EDGE_BINS = [80, 125, 200, 330, 540, 880, 1420, 2300, 3750].map((frequencyHz) =>
  Math.round(frequencyHz / BIN_WIDTH_HZ),
);
const MIN_BAND_ENERGY = 1e-12;

export const BAND_COUNT = BAND_EDGE_BINS.length - 1;
/** The bands before this one are the bass, up to 330 Hz. */
export const FIRST_MIDDLE_BAND = 3;
/** The treble starts at 880 Hz. */
export const FIRST_TREBLE_BAND = 5;

/** Returns the natural logarithm of the energy in each band. */
export function computeLogEnergies(magnitudes: Float32Array): number[] {
  const logEnergies: number[] = [];
  for (let band = 0; band < BAND_COUNT; band++) {
    const endBin = BAND_EDGE_BINS[band + 1];
    let energy = MIN_BAND_ENERGY;
    for (let bin = BAND_EDGE_BINS[band]; bin < endBin; bin++) {
      const magnitude = magnitudes[bin];
      energy += magnitude * magnitude;
    }
    logEnergies.push(Math.log(energy));
  }
  return logEnergies;
}

export function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
