import type { AnalysisFrame } from '../analysis/frame-analyzer.ts';
import { createBeatMeter } from './beat-meter.ts';
import { computeContrasts } from './contrast.ts';
import { convertDbToPower } from './level-meter.ts';
import { createPauseMeter } from './pause-meter.ts';
import { createSlidingMean } from './sliding-mean.ts';
import { FRAMES_PER_STEP } from './steps.ts';
import { createTonalityMeter, type Tonality } from './tonality-meter.ts';
import { createTuningMeter } from './tuning-meter.ts';

/** Level-independent properties of the last few seconds. Each meter documents its value. */
export interface MusicFeatures extends Tonality {
  tuning: number;
  beat: number;
  pauseShare: number;
}

export interface FeatureExtractor {
  push(frame: AnalysisFrame): MusicFeatures;
}

export function createFeatureExtractor(): FeatureExtractor {
  const beatMeter = createBeatMeter();
  const pauseMeter = createPauseMeter();
  const tonalityMeter = createTonalityMeter();
  const tuningMeter = createTuningMeter();
  const stepPowerMean = createSlidingMean(FRAMES_PER_STEP);
  let features: MusicFeatures = { tuning: 0, beat: 0, pauseShare: 0, persistence: 0, sparsity: 0 };
  let frameCount = 0;

  return {
    push({ levelDb, magnitudes }: AnalysisFrame): MusicFeatures {
      const beat = beatMeter.push(magnitudes);
      const stepPower = stepPowerMean.push(convertDbToPower(levelDb));
      if (++frameCount % FRAMES_PER_STEP !== 0) return features;

      const contrasts = computeContrasts(magnitudes);
      const { persistence, sparsity } = tonalityMeter.push(contrasts);
      const tuning = tuningMeter.push(magnitudes, contrasts);
      features = { tuning, beat, pauseShare: pauseMeter.push(stepPower), persistence, sparsity };
      return features;
    },
  };
}
