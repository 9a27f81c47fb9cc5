import { FRAME_DURATION_MS } from '../analysis/frame-analyzer.ts';
import { convertDbToPower } from './level-meter.ts';
import type { MusicFeatures } from './music-features.ts';
import { CLEAR_SCORE, SCORE_DELAY_MS } from './music-score.ts';

interface SustainInput {
  features: MusicFeatures;
  score: number;
  levelDb: number;
  isAudible: boolean;
  isOpen: boolean;
}

export interface SustainDetector {
  /** Takes every frame's measurements, and returns whether music is still playing. */
  push(input: SustainInput): boolean;
}

/** Music is harder to resume than to continue, so that a chance value in speech resumes nothing. */
const THRESHOLDS_TO_RESUME = { score: CLEAR_SCORE, beat: 0.42, continuity: 0.36 };
const THRESHOLDS_TO_CONTINUE = { score: 0.06, beat: 0.3, continuity: 0.17 };
/** Between this level and the gate's, only the score sustains music. */
const QUIET_MUSIC_LEVEL_DB = -60;
/** Drums have no partials and stay below this sparsity. Voiced speech does not. */
const MAX_UNPITCHED_SPARSITY = 0.34;
/** A fan is as continuous as a drone, so continuity alone sustains music only for this long. */
const MAX_CONTINUATION_MS = 45_000;
/** 12 dB. Sound that is further below the music is the room, and cannot continue it. */
const MIN_CONTINUATION_POWER_RATIO = 1 / 16;
const MUSIC_POWER_FRAME_COUNT = 15_000 / FRAME_DURATION_MS;
/** Sound that returns within this time of a rest counts as music while the features recover. */
const REST_GRACE_MS = 4000;

/** Low for speech and for separate knocks. It does not tell music from a steady noise. */
function computeContinuity(features: MusicFeatures): number {
  return features.persistence + 0.5 * features.beat - 0.2 * features.pauseShare;
}

export function createSustainDetector(): SustainDetector {
  let isSustained = false;
  let hadSound = false;
  let elapsedMs = 0;
  let lastMusicMs = -Infinity;
  let graceEndMs = 0;
  let musicPower = 0;
  let musicFrameCount = 0;

  return {
    push({ features, score, levelDb, isAudible, isOpen }: SustainInput): boolean {
      elapsedMs += FRAME_DURATION_MS;
      const power = convertDbToPower(levelDb);
      const thresholds = isSustained ? THRESHOLDS_TO_CONTINUE : THRESHOLDS_TO_RESUME;

      const hasScore = levelDb > QUIET_MUSIC_LEVEL_DB && score >= thresholds.score;
      const hasBeat = isAudible && features.beat >= thresholds.beat;
      const isMusic = elapsedMs >= SCORE_DELAY_MS && (isOpen || hasScore || hasBeat);
      if (isMusic) {
        lastMusicMs = elapsedMs;
        musicPower += (power - musicPower) / Math.min(++musicFrameCount, MUSIC_POWER_FRAME_COUNT);
      }

      const hasSound = isAudible && power >= MIN_CONTINUATION_POWER_RATIO * musicPower;
      const hasRestStarted = isSustained && hadSound && !hasSound;
      if (hasRestStarted && elapsedMs >= graceEndMs) graceEndMs = elapsedMs + REST_GRACE_MS;
      hadSound = hasSound;

      const isUnpitched = isSustained && features.sparsity <= MAX_UNPITCHED_SPARSITY;
      const isContinuation =
        elapsedMs - lastMusicMs < MAX_CONTINUATION_MS &&
        (isUnpitched || computeContinuity(features) >= thresholds.continuity);
      isSustained = isMusic || (hasSound && (isContinuation || elapsedMs < graceEndMs));
      return isSustained;
    },
  };
}
