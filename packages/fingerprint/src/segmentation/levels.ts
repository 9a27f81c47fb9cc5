import { type AnalysisFrame, BIN_COUNT, FRAME_DURATION_MS } from '../analysis/frame-analyzer.ts';
import { computeContrasts, computeMeanProduct, MAX_PITCH_BIN } from '../gate/contrast.ts';
import { FRAMES_PER_STEP } from '../gate/steps.ts';

export const FRAMES_PER_LEVEL = 8;
export const LEVEL_DURATION_MS = FRAMES_PER_LEVEL * FRAME_DURATION_MS;

/** Covers the neighbours that `computeContrasts` reads above the last pitch bin. */
const SUMMED_BIN_COUNT = Math.min(BIN_COUNT, MAX_PITCH_BIN + 16);
/** About that of noise. It keeps digital silence finite. */
const MIN_SPARSITY = 0.05;

export interface LevelRecorder {
  push(frame: AnalysisFrame): void;
  /** Returns one level in dB for each `LEVEL_DURATION_MS` of the first `frameCount` frames. */
  getLevels(frameCount: number): number[];
}

/**
 * Records all that the splitter needs to know about a side: about four levels a second. Each is
 * weighted by the sparsity of its spectrum, so that notes at the noise floor do not read as a gap.
 */
export function createLevelRecorder(): LevelRecorder {
  const levelsDb: number[] = [];
  const magnitudeSums = new Float32Array(BIN_COUNT);
  let levelSum = 0;
  let frameCount = 0;

  function completeLevel(): void {
    const contrasts = computeContrasts(magnitudeSums);
    const sparsity = Math.max(MIN_SPARSITY, computeMeanProduct(contrasts, contrasts));
    const levelDb = levelSum / FRAMES_PER_LEVEL + 10 * Math.log10(sparsity);
    levelsDb.push(Math.round(10 * levelDb) / 10);
    levelSum = 0;
    magnitudeSums.fill(0);
  }

  return {
    push({ levelDb, magnitudes }: AnalysisFrame): void {
      // The mean of decibels, not of power, so that a click in a gap hardly counts.
      levelSum += levelDb;
      if (++frameCount % FRAMES_PER_STEP === 0) {
        for (let bin = 0; bin < SUMMED_BIN_COUNT; bin++) magnitudeSums[bin] += magnitudes[bin];
      }
      if (frameCount % FRAMES_PER_LEVEL === 0) completeLevel();
    },
    getLevels: (count) => levelsDb.slice(0, Math.floor(count / FRAMES_PER_LEVEL)),
  };
}
