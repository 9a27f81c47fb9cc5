import type { AnalysisFrame } from '../analysis/frame-analyzer.ts';
import { computeLogEnergies } from './bands.ts';
import { type Beat, createBeatMeter } from './beat-meter.ts';
import { computeContrasts, REGISTERS } from './contrast.ts';
import { createDynamicsMeter, type Dynamics } from './dynamics-meter.ts';
import { convertDbToPower } from './level-meter.ts';
import { createPartialTracker } from './partial-tracker.ts';
import { createPauseMeter } from './pause-meter.ts';
import { createSlidingMean } from './sliding-mean.ts';
import { createStabilityMeter, type Stability } from './stability-meter.ts';
import { FRAMES_PER_STEP } from './steps.ts';
import { createTonalityMeter, type Tonality } from './tonality-meter.ts';
import { createTuningMeter, type Tuning } from './tuning-meter.ts';

/** The features need this much sound before they mean anything. */
export const FEATURE_DELAY_MS = 3000;

/** Level-independent properties of the last few seconds. Each meter documents its values. */
export interface MusicFeatures {
  /** One for each of `REGISTERS`. */
  tonalities: Tonality[];
  /** One for each of `REGISTERS`. */
  stabilities: Stability[];
  tuning: Tuning;
  beat: Beat;
  dynamics: Dynamics;
  pauseShare: number;
}

export interface FeatureExtractor {
  /** Takes every frame. Returns null unless the frame completes a step. */
  push(frame: AnalysisFrame): MusicFeatures | null;
}

/** Keeps the logarithm of a value near 0 within the range that the models were fitted on. */
const LOG_FLOOR = 0.03;

const compressRange = (value: number): number => Math.log(value + LOG_FLOOR);

/** Returns the input of the gate's models. After a change, refit them with `npm run train:gate`. */
export function listModelInputs(features: MusicFeatures): number[] {
  const { tonalities, stabilities, tuning, beat, dynamics, pauseShare } = features;
  return [
    ...tonalities.flatMap(({ sparsity, persistence, change, changePersistence }) => [
      compressRange(sparsity),
      persistence,
      compressRange(change),
      changePersistence,
    ]),
    ...stabilities.flatMap(({ steadyShare, newShare, lastingShare }) => [
      steadyShare,
      newShare,
      lastingShare,
    ]),
    tuning.overall,
    tuning.recentNotes,
    tuning.notes,
    beat.overall,
    beat.bass,
    beat.treble,
    beat.pattern,
    ...dynamics.spreads.map(compressRange),
    ...dynamics.fluxes.map(compressRange),
    dynamics.synchrony,
    dynamics.attack,
    pauseShare,
  ];
}

export function createFeatureExtractor(): FeatureExtractor {
  const tonalityMeters = REGISTERS.map(createTonalityMeter);
  const stabilityMeters = REGISTERS.map(createStabilityMeter);
  const partialTracker = createPartialTracker();
  const tuningMeter = createTuningMeter();
  const beatMeter = createBeatMeter();
  const dynamicsMeter = createDynamicsMeter();
  const pauseMeter = createPauseMeter();
  const stepPowerMean = createSlidingMean(FRAMES_PER_STEP);
  let frameCount = 0;

  return {
    push({ levelDb, magnitudes }: AnalysisFrame): MusicFeatures | null {
      const logEnergies = computeLogEnergies(magnitudes);
      const beat = beatMeter.push(logEnergies);
      const stepPower = stepPowerMean.push(convertDbToPower(levelDb));
      if (++frameCount % FRAMES_PER_STEP !== 0) return null;

      const contrasts = computeContrasts(magnitudes);
      const partials = partialTracker.push(magnitudes, contrasts);
      return {
        tonalities: tonalityMeters.map((meter) => meter.push(contrasts)),
        stabilities: stabilityMeters.map((meter) => meter.push(partials)),
        tuning: tuningMeter.push(partials),
        beat,
        dynamics: dynamicsMeter.push(logEnergies),
        pauseShare: pauseMeter.push(stepPower),
      };
    },
  };
}
