import { type AnalysisFrame, FRAME_DURATION_MS } from '../analysis/frame-analyzer.ts';
import { createLevelMeter } from './level-meter.ts';
import { createFeatureExtractor, type MusicFeatures } from './music-features.ts';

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
const OPEN_SCORE = 0.1;
const MAX_PENALIZED_SPARSITY = 1.1;
/** Music is harder to resume than to continue, so that a chance value in speech resumes nothing. */
const THRESHOLDS_TO_RESUME: Thresholds = { score: OPEN_SCORE, beat: 0.42, continuity: 0.36 };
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

export function createMusicGate(): MusicGate {
  const levelMeter = createLevelMeter();
  const featureExtractor = createFeatureExtractor();
  let isAudible = false;
  let isMusicSustained = false;
  let elapsedMs = 0;
  let audibleMs = 0;
  let msSinceMusic = Infinity;
  let graceEndMs = 0;

  return {
    push(frame: AnalysisFrame): GateReading {
      const levelDb = levelMeter.push(frame.levelDb);
      const features = featureExtractor.push(frame);
      const score = computeMusicScore(features);

      const wasAudible = isAudible;
      isAudible = levelDb > (isAudible ? GATE_LEVEL_DB - LEVEL_HYSTERESIS_DB : GATE_LEVEL_DB);
      audibleMs = isAudible ? audibleMs + FRAME_DURATION_MS : 0;
      elapsedMs += FRAME_DURATION_MS;
      const hasRestStarted = wasAudible && !isAudible && isMusicSustained;
      if (hasRestStarted && elapsedMs >= graceEndMs) graceEndMs = elapsedMs + REST_GRACE_MS;

      const thresholds = isMusicSustained ? THRESHOLDS_TO_CONTINUE : THRESHOLDS_TO_RESUME;
      const isMusic =
        elapsedMs >= OPEN_DELAY_MS &&
        (isAudible
          ? score >= thresholds.score || features.beat >= thresholds.beat
          : score >= OPEN_SCORE && levelDb > QUIET_MUSIC_LEVEL_DB);
      msSinceMusic = isMusic ? 0 : msSinceMusic + FRAME_DURATION_MS;
      const isContinuation =
        isAudible &&
        msSinceMusic < MAX_CONTINUATION_MS &&
        computeContinuity(features) >= thresholds.continuity;
      isMusicSustained = isMusic || isContinuation || (isAudible && elapsedMs < graceEndMs);

      const isOpen = audibleMs >= OPEN_DELAY_MS && score >= OPEN_SCORE;
      return { levelDb, isAudible, isOpen, isMusicSustained };
    },
  };
}
