import { BIN_WIDTH_HZ, FRAME_DURATION_MS } from '../analysis/frame-analyzer.ts';

export interface BeatMeter {
  /** Takes every frame. Returns 0 to 1: how exactly the onsets of the last few seconds repeat. */
  push(magnitudes: Float32Array): number;
}

const BAND_EDGE_BINS = [80, 125, 200, 330, 540, 880, 1420, 2300, 3750].map((frequencyHz) =>
  Math.round(frequencyHz / BIN_WIDTH_HZ),
);
const BAND_COUNT = BAND_EDGE_BINS.length - 1;
const MIN_LAG = Math.round(220 / FRAME_DURATION_MS);
const MAX_LAG = Math.round(1500 / FRAME_DURATION_MS);
/** In natural logarithms of energy (6.5 dB), so that one loud event cannot outweigh a pattern. */
const MAX_ONSET = 1.5;
const MEAN_ONSET_RATE = FRAME_DURATION_MS / 400;
const CORRELATION_RATE = FRAME_DURATION_MS / 4000;
/** Added to the onset energy, so that a nearly constant sound reads as 0. */
const ENERGY_FLOOR = 0.03;
const MIN_BAND_ENERGY = 1e-12;

function computeLogEnergies(magnitudes: Float32Array): number[] {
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

function computeDotProduct(first: number[], second: number[]): number {
  let sum = 0;
  for (let band = 0; band < BAND_COUNT; band++) sum += first[band] * second[band];
  return sum;
}

/** Finds the highest autocorrelation of per-band onsets at lags of 220 to 1,500 ms. */
export function createBeatMeter(): BeatMeter {
  const meanOnsets = new Array<number>(BAND_COUNT).fill(0);
  const correlations = new Array<number>(MAX_LAG + 1).fill(0);
  // Both histories hold the newest frame first.
  const logEnergyHistory: number[][] = [];
  const onsetHistory: number[][] = [];
  let onsetEnergy = 0;

  function computeOnsets(logEnergies: number[], earlierLogEnergies: number[]): number[] {
    const rate = Math.max(MEAN_ONSET_RATE, 1 / (onsetHistory.length + 1));
    return logEnergies.map((logEnergy, band) => {
      const onset = Math.min(MAX_ONSET, Math.max(0, logEnergy - earlierLogEnergies[band]));
      meanOnsets[band] += rate * (onset - meanOnsets[band]);
      return onset - meanOnsets[band];
    });
  }

  return {
    push(magnitudes: Float32Array): number {
      logEnergyHistory.unshift(computeLogEnergies(magnitudes));
      if (logEnergyHistory.length < 3) return 0;
      const onsets = computeOnsets(logEnergyHistory[0], logEnergyHistory[2]);
      logEnergyHistory.pop();
      if (onsetHistory.unshift(onsets) > MAX_LAG + 1) onsetHistory.pop();

      onsetEnergy += CORRELATION_RATE * (computeDotProduct(onsets, onsets) - onsetEnergy);
      let maxCorrelation = 0;
      for (let lag = MIN_LAG; lag < onsetHistory.length; lag++) {
        const product = computeDotProduct(onsets, onsetHistory[lag]);
        correlations[lag] += CORRELATION_RATE * (product - correlations[lag]);
        if (correlations[lag] > maxCorrelation) maxCorrelation = correlations[lag];
      }
      return Math.min(1, maxCorrelation / (onsetEnergy + ENERGY_FLOOR));
    },
  };
}
