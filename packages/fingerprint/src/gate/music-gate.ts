import { type AnalysisFrame, FRAME_DURATION_MS } from '../analysis/frame-analyzer.ts';
import { createLevelMeter } from './level-meter.ts';
import { createFeatureExtractor } from './music-features.ts';
import { CLEAR_SCORE, computeMusicScore, SCORE_DELAY_MS } from './music-score.ts';
import { createSlidingMean } from './sliding-mean.ts';
import { createSustainDetector } from './sustain-detector.ts';

export const GATE_LEVEL_DB = -45;

export interface GateReading {
  /** The level of the last 400 ms in dBFS. */
  levelDb: number;
  /** The level rose above `GATE_LEVEL_DB` and has not fallen 6 dB below it since. */
  isAudible: boolean;
  /** Strict: the last 3 s were audible and sounded like music. Starts a recognition. */
  isOpen: boolean;
  /**
   * Lenient: also true in drum-only, droning and quiet passages, and false for silence and speech.
   * Keeps a session alive.
   */
  isMusicSustained: boolean;
}

export interface MusicGate {
  /** Takes every frame, in order. */
  push(frame: AnalysisFrame): GateReading;
}

const LEVEL_HYSTERESIS_DB = 6;

/** Opens the gate as a mean over 3 s more, for music that is noisy or out of tune. */
const MEAN_SCORE = 0.075;
/** Stands in for the score until the sound has lasted 3 s. */
const NO_SCORE = -1;

export function createMusicGate(): MusicGate {
  const levelMeter = createLevelMeter();
  const featureExtractor = createFeatureExtractor();
  const scoreMean = createSlidingMean(Math.round(SCORE_DELAY_MS / FRAME_DURATION_MS));
  const sustainDetector = createSustainDetector();
  let isAudible = false;
  let audibleMs = 0;

  return {
    push(frame: AnalysisFrame): GateReading {
      const levelDb = levelMeter.push(frame.levelDb);
      isAudible = levelDb > (isAudible ? GATE_LEVEL_DB - LEVEL_HYSTERESIS_DB : GATE_LEVEL_DB);
      audibleMs = isAudible ? audibleMs + FRAME_DURATION_MS : 0;

      const features = featureExtractor.push(frame);
      const score = computeMusicScore(features);
      const hasLasted = audibleMs >= SCORE_DELAY_MS;
      const meanScore = scoreMean.push(hasLasted ? score : NO_SCORE);
      const isOpen =
        hasLasted && (score >= CLEAR_SCORE || Math.min(score, meanScore) >= MEAN_SCORE);

      const isMusicSustained = sustainDetector.push({
        features,
        score,
        levelDb,
        isAudible,
        isOpen,
      });
      return { levelDb, isAudible, isOpen, isMusicSustained };
    },
  };
}
