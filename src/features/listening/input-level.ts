import { MIN_LEVEL_DB } from '@gatefold/fingerprint';

import type { AnalyzedAudio, InputLevel } from './listening';

/** Longer than a fade-out, and than the gate's memory of the music before a gap. */
const TOO_QUIET_DELAY_MS = 5000;

export const NO_INPUT_LEVEL: InputLevel = { levelDb: MIN_LEVEL_DB, isTooQuiet: false };

/** Returns a function that reports music which stays below the gate level as too quiet. */
export function createInputLevelReader(): (audio: AnalyzedAudio) => InputLevel {
  let faintSinceMs: number | null = null;
  return ({ gateReading: { levelDb, isAudible, isMusicSustained }, endedAtMs }) => {
    faintSinceMs = isMusicSustained && !isAudible ? (faintSinceMs ?? endedAtMs) : null;
    const isTooQuiet = faintSinceMs !== null && endedAtMs - faintSinceMs >= TOO_QUIET_DELAY_MS;
    return { levelDb, isTooQuiet };
  };
}
