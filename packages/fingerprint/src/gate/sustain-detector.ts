import { FRAME_DURATION_MS } from '../analysis/frame-analyzer.ts';
import type { Classification } from './classifier.ts';
import { convertDbToPower } from './level-meter.ts';
import { FEATURE_DELAY_MS } from './music-features.ts';

interface SustainInput {
  classification: Classification;
  levelDb: number;
  isAudible: boolean;
  isOpen: boolean;
}

export interface SustainDetector {
  /** Takes every frame's measurements, and returns whether music is still playing. */
  push(input: SustainInput): boolean;
}

interface Thresholds {
  minMusicScore: number;
  minBeat: number;
  /** From this music score on, sound that is not speech continues recent music. */
  minContinuationScore: number;
  maxSpeechScore: number;
  /** By how much the speech score must also exceed the music score. Guests talk over the music. */
  maxSpeechLead: number;
}

/** Music is harder to resume than to continue, so that a chance value in speech resumes nothing. */
const THRESHOLDS_TO_RESUME: Thresholds = {
  minMusicScore: 2,
  minBeat: 0.42,
  minContinuationScore: -0.5,
  maxSpeechScore: -1,
  maxSpeechLead: -Infinity,
};
const THRESHOLDS_TO_CONTINUE: Thresholds = {
  minMusicScore: 1,
  minBeat: 0.3,
  minContinuationScore: -Infinity,
  maxSpeechScore: 1,
  maxSpeechLead: 6,
};
/** Between this level and the gate's, only the music score sustains music. */
const QUIET_MUSIC_LEVEL_DB = -60;
/** A drone or a free drum solo sounds like household noise, so it continues music only this long. */
const MAX_CONTINUATION_MS = 45_000;
/** 12 dB. Sound that is further below the music is the room, and cannot continue it. */
const MIN_CONTINUATION_POWER_RATIO = 1 / 16;
const MUSIC_POWER_FRAME_COUNT = 15_000 / FRAME_DURATION_MS;
/** Sound that returns within this time of a rest counts as music while the features recover. */
const REST_GRACE_MS = 4000;

export function createSustainDetector(): SustainDetector {
  let isSustained = false;
  let hadSound = false;
  let elapsedMs = 0;
  let lastMusicMs = -Infinity;
  let graceEndMs = 0;
  let musicPower = 0;
  let musicFrameCount = 0;

  return {
    push({ classification, levelDb, isAudible, isOpen }: SustainInput): boolean {
      elapsedMs += FRAME_DURATION_MS;
      const power = convertDbToPower(levelDb);
      const { musicScore, speechScore, beat } = classification;
      const thresholds = isSustained ? THRESHOLDS_TO_CONTINUE : THRESHOLDS_TO_RESUME;

      const isSpeech =
        speechScore > thresholds.maxSpeechScore &&
        speechScore - musicScore > thresholds.maxSpeechLead;
      const hasScore = levelDb > QUIET_MUSIC_LEVEL_DB && musicScore >= thresholds.minMusicScore;
      const hasBeat = isAudible && beat >= thresholds.minBeat;
      const hasEvidence = elapsedMs >= FEATURE_DELAY_MS && !isSpeech && (hasScore || hasBeat);
      const isMusic = isOpen || hasEvidence;
      if (isMusic) {
        lastMusicMs = elapsedMs;
        musicPower += (power - musicPower) / Math.min(++musicFrameCount, MUSIC_POWER_FRAME_COUNT);
      }

      const hasSound = isAudible && power >= MIN_CONTINUATION_POWER_RATIO * musicPower;
      const hasRestStarted = isSustained && hadSound && !hasSound;
      if (hasRestStarted && elapsedMs >= graceEndMs) graceEndMs = elapsedMs + REST_GRACE_MS;
      hadSound = hasSound;

      const isContinuation =
        elapsedMs - lastMusicMs < MAX_CONTINUATION_MS &&
        !isSpeech &&
        musicScore >= thresholds.minContinuationScore;
      isSustained = isMusic || (hasSound && (isContinuation || elapsedMs < graceEndMs));
      return isSustained;
    },
  };
}
