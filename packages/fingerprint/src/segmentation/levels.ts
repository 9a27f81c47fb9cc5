import { type AnalysisFrame, BIN_COUNT, FRAME_DURATION_MS } from '../analysis/frame-analyzer.ts';
import { computeContrasts, computeMeanProduct, MAX_PITCH_BIN } from '../gate/contrast.ts';
import { FRAMES_PER_STEP } from '../gate/steps.ts';

export const FRAMES_PER_LEVEL = 8;
export const LEVEL_DURATION_MS = FRAMES_PER_LEVEL * FRAME_DURATION_MS;

/** Covers the neighbours that `computeContrasts` reads above the last pitch bin. */
const SUMMED_BIN_COUNT = Math.min(BIN_COUNT, MAX_PITCH_BIN + 16);
/** Added to the tonality, which is about 0 for noise. */
const TONALITY_FLOOR = 0.05;
/** A low rank among a level's frames, so that crackle in a gap does not count. */
const FRAME_RANK = 2;

export interface LevelRecorder {
  push(frame: AnalysisFrame): void;
  /** Returns one level in dB for each `LEVEL_DURATION_MS` of the first `frameCount` frames. */
  getLevels(frameCount: number): number[];
}

/**
 * Records all that the splitter needs to know about a side: about four levels a second. Each is
 * weighted by how much its spectrum resembles the one before, so that notes at the noise floor do not read as a gap.
 */
export function createLevelRecorder(): LevelRecorder {
  const levelsDb: number[] = [];
  const magnitudeSums = new Float32Array(BIN_COUNT);
  const frameLevelsDb: number[] = [];
  let previousContrasts: Float32Array = new Float32Array(MAX_PITCH_BIN);

  function completeLevel(): void {
    const contrasts = computeContrasts(magnitudeSums);
    const tonality = Math.max(0, computeMeanProduct(contrasts, previousContrasts));
    const frameLevelDb = frameLevelsDb.sort((first, second) => first - second)[FRAME_RANK];
    const levelDb = frameLevelDb + 10 * Math.log10(tonality + TONALITY_FLOOR);
    levelsDb.push(Math.round(10 * levelDb) / 10);
    previousContrasts = contrasts;
    frameLevelsDb.length = 0;
    magnitudeSums.fill(0);
  }

  return {
    push({ levelDb, magnitudes }: AnalysisFrame): void {
      const frameCount = frameLevelsDb.push(levelDb);
      if (frameCount % FRAMES_PER_STEP === 0) {
        for (let bin = 0; bin < SUMMED_BIN_COUNT; bin++) magnitudeSums[bin] += magnitudes[bin];
      }
      if (frameCount === FRAMES_PER_LEVEL) completeLevel();
    },
    getLevels: (count) => levelsDb.slice(0, Math.floor(count / FRAMES_PER_LEVEL)),
  };
}
