import { FRAME_DURATION_MS } from '@gatefold/fingerprint';

const MIN_PERIOD = 60_000 / 180 / FRAME_DURATION_MS;
const MAX_PERIOD = 60_000 / 64 / FRAME_DURATION_MS;
const PERIOD_STEP = 0.05;
const PHASE_STEP = 0.25;
/** Rhythm repeats after a beat, half a bar and a bar; a period of 1.5 beats misses the first of these. */
const PERIOD_MULTIPLES = [0.5, 1, 2, 4];
const MAX_LAG = Math.ceil(4 * MAX_PERIOD) + 1;
/** The mean autocorrelation below which the flux counts as aperiodic. */
const MIN_PERIODICITY = 0.2;
/** Favours the previous tempo, so that syncopation does not flip the grid to a related one. */
const CONTINUITY_GAIN = 1.25;
const MAX_TEMPO_DRIFT = 0.04;
/** Each earlier beat counts this much less towards the phase, so that the grid follows tempo drift. */
const BEAT_WEIGHT_DECAY = 0.88;
/** When every second pulse is weaker than this ratio, the weak pulses are off-beats. */
const MAX_OFF_BEAT_RATIO = 0.7;

/** The fewest flux values from which `estimateBeat` can measure every period. */
export const MIN_FLUX_COUNT = MAX_LAG + 8;

/** In frames. */
export interface BeatEstimate {
  period: number;
  /** The distance from the newest flux value back to the last beat. */
  age: number;
}

function interpolateValue(values: number[], position: number): number {
  const index = Math.floor(position);
  const next = values[Math.min(index + 1, values.length - 1)];
  return values[index] + (next - values[index]) * (position - index);
}

function computeAutocorrelation(values: number[]): number[] {
  const covariances = Array.from({ length: MAX_LAG + 1 }, (_, lag) => {
    let sum = 0;
    for (let index = lag; index < values.length; index++)
      sum += values[index] * values[index - lag];
    // The divisor lies between the biased and unbiased forms: long lags have few, noisy terms.
    return sum / (values.length - lag / 2);
  });
  return covariances.map((covariance) => covariance / (covariances[0] || 1));
}

function measurePeriodicity(autocorrelation: number[], period: number): number {
  const sum = PERIOD_MULTIPLES.reduce(
    (total, multiple) => total + Math.max(0, interpolateValue(autocorrelation, multiple * period)),
    0,
  );
  return sum / PERIOD_MULTIPLES.length;
}

function findMaximum(
  range: { start: number; end: number; step: number },
  getScore: (position: number) => number,
): { position: number; score: number } {
  let best = { position: range.start, score: -Infinity };
  for (let position = range.start; position < range.end; position += range.step) {
    const score = getScore(position);
    if (score > best.score) best = { position, score };
  }
  return best;
}

/** The recency-weighted mean of `flux` at every beat of the given grid. */
function measurePulseStrength(flux: number[], period: number, age: number): number {
  let sum = 0;
  let weightSum = 0;
  let weight = 1;
  for (let position = flux.length - 1 - age; position >= 0; position -= period) {
    sum += weight * interpolateValue(flux, position);
    weightSum += weight;
    weight *= BEAT_WEIGHT_DECAY;
  }
  return sum / weightSum;
}

function findPhase(flux: number[], period: number): BeatEstimate {
  const { position } = findMaximum({ start: 0, end: period, step: PHASE_STEP }, (age) =>
    measurePulseStrength(flux, period, age),
  );
  return { period, age: position };
}

function hasWeakOffBeats(flux: number[], { period, age }: BeatEstimate): boolean {
  const even = measurePulseStrength(flux, 2 * period, age);
  const odd = measurePulseStrength(flux, 2 * period, age + period);
  return Math.min(even, odd) < MAX_OFF_BEAT_RATIO * Math.max(even, odd);
}

/**
 * Finds the beat period by autocorrelation and its phase with a comb filter. `fluxHistory` is
 * oldest first. Returns null when it is aperiodic.
 */
export function estimateBeat(
  fluxHistory: number[],
  previousPeriod: number | null,
): BeatEstimate | null {
  const mean = fluxHistory.reduce((sum, value) => sum + value, 0) / fluxHistory.length;
  const flux = fluxHistory.map((value) => value - mean);
  const autocorrelation = computeAutocorrelation(flux);

  const { position: period, score } = findMaximum(
    { start: MIN_PERIOD, end: MAX_PERIOD, step: PERIOD_STEP },
    (candidate) => {
      const isContinuation =
        previousPeriod !== null && Math.abs(candidate / previousPeriod - 1) < MAX_TEMPO_DRIFT;
      return (
        measurePeriodicity(autocorrelation, candidate) * (isContinuation ? CONTINUITY_GAIN : 1)
      );
    },
  );
  if (score < MIN_PERIODICITY) return null;

  const estimate = findPhase(flux, period);
  const isDoubleTempo = 2 * period <= MAX_PERIOD && hasWeakOffBeats(flux, estimate);
  return isDoubleTempo ? findPhase(flux, 2 * period) : estimate;
}
