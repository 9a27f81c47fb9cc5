import { type AnalysisFrame, FRAME_DURATION_MS } from '../analysis/frame-analyzer.ts';
import { createLevelMeter } from './level-meter.ts';
import { createFeatureExtractor, type MusicFeatures } from './music-features.ts';
import { createSlidingMean } from './sliding-mean.ts';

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

interface Thresholds {
  score: number;
  beat: number;
  continuity: number;
}

const LEVEL_HYSTERESIS_DB = 6;
/** Between this level and the gate, only sound that scores as music sustains a session. */
const QUIET_MUSIC_LEVEL_DB = -60;
const OPEN_DELAY_MS = 3000;

// docs/music-gate.md gives the margins of these weights and thresholds.
/** Opens the gate at once. Speech stays below it even in its most tuneful moment. */
const CLEAR_SCORE = 0.15;
/** Opens the gate as a mean over 3 s more, for music that is noisy or out of tune. */
const MEAN_SCORE = 0.075;
/** Stands in for the score until the sound has lasted 3 s. */
const NO_SCORE = -1;
const MAX_PENALIZED_SPARSITY = 1.1;
/** Music is harder to resume than to continue, so that a chance value in speech resumes nothing. */
const THRESHOLDS_TO_RESUME: Thresholds = { score: CLEAR_SCORE, beat: 0.42, continuity: 0.36 };
const THRESHOLDS_TO_CONTINUE: Thresholds = { score: 0.06, beat: 0.3, continuity: 0.17 };
/** A fan is as continuous as a drone, so continuity alone sustains a session only for this long. */
const MAX_CONTINUATION_MS = 45_000;
/** Sound that returns within this time of a rest counts as music while the features recover. */
const REST_GRACE_MS = 4000;

/** Sparsity is subtracted because a few strong partials fall on a semitone grid by chance. */
function computeMusicScore(features: MusicFeatures): number {
  return (
    features.tuning +
    0.3 * features.beat +
    0.2 * features.persistence -
    0.6 * features.pauseShare -
    0.45 * Math.min(features.sparsity, MAX_PENALIZED_SPARSITY)
  );
}

/** Low for speech and for separate knocks. It does not tell music from a steady noise. */
function computeContinuity(features: MusicFeatures): number {
  return features.persistence + 0.5 * features.beat - 0.2 * features.pauseShare;
}

interface SustainInput {
  features: MusicFeatures;
  score: number;
  levelDb: number;
  isAudible: boolean;
  isOpen: boolean;
}

/** Returns a function that takes every frame's measurements and tells whether music is sustained. */
function createSustainDetector(): (input: SustainInput) => boolean {
  let isSustained = false;
  let wasAudible = false;
  let elapsedMs = 0;
  let lastMusicMs = -Infinity;
  let graceEndMs = 0;

  return ({ features, score, levelDb, isAudible, isOpen }) => {
    elapsedMs += FRAME_DURATION_MS;
    const hasRestStarted = isSustained && wasAudible && !isAudible;
    if (hasRestStarted && elapsedMs >= graceEndMs) graceEndMs = elapsedMs + REST_GRACE_MS;
    wasAudible = isAudible;

    const thresholds = isSustained ? THRESHOLDS_TO_CONTINUE : THRESHOLDS_TO_RESUME;
    const hasScore = levelDb > QUIET_MUSIC_LEVEL_DB && score >= thresholds.score;
    const hasBeat = isAudible && features.beat >= thresholds.beat;
    const isMusic = elapsedMs >= OPEN_DELAY_MS && (isOpen || hasScore || hasBeat);
    if (isMusic) lastMusicMs = elapsedMs;

    const isContinuation =
      elapsedMs - lastMusicMs < MAX_CONTINUATION_MS &&
      computeContinuity(features) >= thresholds.continuity;
    isSustained = isMusic || (isAudible && (isContinuation || elapsedMs < graceEndMs));
    return isSustained;
  };
}

export function createMusicGate(): MusicGate {
  const levelMeter = createLevelMeter();
  const featureExtractor = createFeatureExtractor();
  const scoreMean = createSlidingMean(Math.round(OPEN_DELAY_MS / FRAME_DURATION_MS));
  const detectSustain = createSustainDetector();
  let isAudible = false;
  let audibleMs = 0;

  return {
    push(frame: AnalysisFrame): GateReading {
      const levelDb = levelMeter.push(frame.levelDb);
      isAudible = levelDb > (isAudible ? GATE_LEVEL_DB - LEVEL_HYSTERESIS_DB : GATE_LEVEL_DB);
      audibleMs = isAudible ? audibleMs + FRAME_DURATION_MS : 0;

      const features = featureExtractor.push(frame);
      const score = computeMusicScore(features);
      const hasLasted = audibleMs >= OPEN_DELAY_MS;
      const meanScore = scoreMean.push(hasLasted ? score : NO_SCORE);
      const isOpen =
        hasLasted && (score >= CLEAR_SCORE || Math.min(score, meanScore) >= MEAN_SCORE);

      const isMusicSustained = detectSustain({ features, score, levelDb, isAudible, isOpen });
      return { levelDb, isAudible, isOpen, isMusicSustained };
    },
  };
}
