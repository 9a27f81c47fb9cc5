import { FRAME_DURATION_MS } from '../analysis/frame-analyzer.ts';
import { BAND_COUNT, computeMean, FIRST_MIDDLE_BAND, FIRST_TREBLE_BAND } from './bands.ts';

/** Each is from 0 to 1: how exactly the onsets of the last few seconds repeat. */
export interface Beat {
  overall: number;
  bass: number;
  treble: number;
  /** Of the differences between bands. Instruments take turns, while a clock ticks in all bands at once. */
  pattern: number;
}

export interface BeatMeter {
  /** Takes a result of `computeLogEnergies` at every frame. */
  push(logEnergies: number[]): Beat;
}

const MIN_LAG = Math.round(220 / FRAME_DURATION_MS);
const MAX_LAG = Math.round(1500 / FRAME_DURATION_MS);
/** In natural logarithms of energy (6.5 dB), so that one loud event cannot outweigh a pattern. */
const MAX_ONSET = 1.5;
const MEAN_ONSET_RATE = FRAME_DURATION_MS / 400;
const CORRELATION_RATE = FRAME_DURATION_MS / 4000;
/** Added to the onset energy, so that a nearly constant sound reads as 0. */
const ENERGY_FLOOR = 0.03;

function computeDotProduct(first: number[], second: number[]): number {
  const { length } = first;
  let sum = 0;
  for (let index = 0; index < length; index++) sum += first[index] * second[index];
  return sum;
}

/** Returns a function that gives the highest autocorrelation of onsets at lags of 220 to 1,500 ms. */
function createAutocorrelator(): (onsets: number[]) => number {
  const correlations = new Array<number>(MAX_LAG + 1).fill(0);
  // The newest frame comes first.
  const history: number[][] = [];
  let energy = 0;

  return (onsets) => {
    if (history.unshift(onsets) > MAX_LAG + 1) history.pop();
    energy += CORRELATION_RATE * (computeDotProduct(onsets, onsets) - energy);
    let maxCorrelation = 0;
    for (let lag = MIN_LAG; lag < history.length; lag++) {
      const product = computeDotProduct(onsets, history[lag]);
      correlations[lag] += CORRELATION_RATE * (product - correlations[lag]);
      if (correlations[lag] > maxCorrelation) maxCorrelation = correlations[lag];
    }
    return Math.min(1, maxCorrelation / (energy + ENERGY_FLOOR));
  };
}

export function createBeatMeter(): BeatMeter {
  const measureOverall = createAutocorrelator();
  const measureBass = createAutocorrelator();
  const measureTreble = createAutocorrelator();
  const measurePattern = createAutocorrelator();
  const meanOnsets = new Array<number>(BAND_COUNT).fill(0);
  const history: number[][] = [];
  let onsetCount = 0;

  function computeOnsets(logEnergies: number[], earlierLogEnergies: number[]): number[] {
    const rate = Math.max(MEAN_ONSET_RATE, 1 / ++onsetCount);
    return logEnergies.map((logEnergy, band) => {
      const onset = Math.min(MAX_ONSET, Math.max(0, logEnergy - earlierLogEnergies[band]));
      meanOnsets[band] += rate * (onset - meanOnsets[band]);
      return onset - meanOnsets[band];
    });
  }

  return {
    push(logEnergies: number[]): Beat {
      const earlierLogEnergies = history.push(logEnergies) > 2 ? history.shift() : undefined;
      if (!earlierLogEnergies) return { overall: 0, bass: 0, treble: 0, pattern: 0 };

      const onsets = computeOnsets(logEnergies, earlierLogEnergies);
      const commonOnset = computeMean(onsets);
      return {
        overall: measureOverall(onsets),
        bass: measureBass(onsets.slice(0, FIRST_MIDDLE_BAND)),
        treble: measureTreble(onsets.slice(FIRST_TREBLE_BAND)),
        pattern: measurePattern(onsets.map((onset) => onset - commonOnset)),
      };
    },
  };
}
