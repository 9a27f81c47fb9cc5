import { GATE_LEVEL_DB } from '@gatefold/fingerprint';

import type { AnalyzedAudio, InputLevel } from './listening';

/** Below this level a microphone delivers only its own noise and that of a quiet room. */
const FAINT_LEVEL_DB = GATE_LEVEL_DB - 12;
const TOO_QUIET_DELAY_MS = 4000;

export const NO_INPUT_LEVEL: InputLevel = { levelDb: -120, isTooQuiet: false };

/** Returns a function that reports sound which stays just below the gate as too quiet. */
export function createLevelMeter(): (audio: AnalyzedAudio) => InputLevel {
  let faintSinceMs: number | null = null;
  return ({ gateReading: { levelDb, isAudible }, endedAtMs }) => {
    faintSinceMs = !isAudible && levelDb > FAINT_LEVEL_DB ? (faintSinceMs ?? endedAtMs) : null;
    const isTooQuiet = faintSinceMs !== null && endedAtMs - faintSinceMs >= TOO_QUIET_DELAY_MS;
    return { levelDb, isTooQuiet };
  };
}
