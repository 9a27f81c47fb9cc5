import { BAND_COUNT, computeMean, FIRST_MIDDLE_BAND, FIRST_TREBLE_BAND } from './bands.ts';
import { createSlidingMean } from './sliding-mean.ts';
import { convertMsToSteps, WINDOW_STEP_COUNT } from './steps.ts';

/** How the log energies of the bands move. The lists hold the bass, the middle and the treble. */
export interface Dynamics {
  /** The standard deviation. */
  spreads: number[];
  /** The mean squared change from step to step. */
  fluxes: number[];
  /** 0 to 1: the share of the change over 200 ms that all bands have in common. One source has much. */
  synchrony: number;
  /** The skewness of that change. Struck sounds rise fast and fall slowly. */
  attack: number;
}

export interface DynamicsMeter {
  /** Takes a result of `computeLogEnergies` at every step. */
  push(logEnergies: number[]): Dynamics;
}

const LAG_STEP_COUNT = convertMsToSteps(200);
/** In natural logarithms of energy (13 dB), so that one start out of silence cannot dominate. */
const MAX_CHANGE = 3;
/** Added to the mean squared change, so that a constant sound does not divide by zero. */
const CHANGE_FLOOR = 0.01;

function computeChanges(logEnergies: number[], earlierLogEnergies: number[]): number[] {
  return logEnergies.map((logEnergy, band) =>
    Math.max(-MAX_CHANGE, Math.min(MAX_CHANGE, logEnergy - earlierLogEnergies[band])),
  );
}

function groupBands(values: number[]): number[] {
  return [
    values.slice(0, FIRST_MIDDLE_BAND),
    values.slice(FIRST_MIDDLE_BAND, FIRST_TREBLE_BAND),
    values.slice(FIRST_TREBLE_BAND),
  ].map(computeMean);
}

export function createDynamicsMeter(): DynamicsMeter {
  const bandMeans = Array.from({ length: BAND_COUNT }, () => ({
    level: createSlidingMean(WINDOW_STEP_COUNT),
    squaredLevel: createSlidingMean(WINDOW_STEP_COUNT),
    flux: createSlidingMean(WINDOW_STEP_COUNT),
  }));
  const squareMean = createSlidingMean(WINDOW_STEP_COUNT);
  const cubeMean = createSlidingMean(WINDOW_STEP_COUNT);
  const commonSquareMean = createSlidingMean(WINDOW_STEP_COUNT);
  // The newest step comes first.
  const history: number[][] = [];

  function measureSpread(logEnergy: number, band: number): number {
    const { level, squaredLevel } = bandMeans[band];
    return Math.sqrt(Math.max(0, squaredLevel.push(logEnergy ** 2) - level.push(logEnergy) ** 2));
  }

  return {
    push(logEnergies: number[]): Dynamics {
      const stepChanges = computeChanges(logEnergies, history[0] ?? logEnergies);
      const changes = computeChanges(logEnergies, history[LAG_STEP_COUNT - 1] ?? logEnergies);
      if (history.unshift(logEnergies) > LAG_STEP_COUNT) history.pop();

      const meanSquare =
        squareMean.push(computeMean(changes.map((change) => change ** 2))) + CHANGE_FLOOR;
      const meanCube = cubeMean.push(computeMean(changes.map((change) => change ** 3)));
      return {
        spreads: groupBands(logEnergies.map(measureSpread)),
        fluxes: groupBands(
          stepChanges.map((change, band) => bandMeans[band].flux.push(change ** 2)),
        ),
        synchrony: commonSquareMean.push(computeMean(changes) ** 2) / meanSquare,
        attack: meanCube / meanSquare ** 1.5,
      };
    },
  };
}
