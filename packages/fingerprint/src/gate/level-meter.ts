import { FRAME_DURATION_MS, MIN_LEVEL_DB } from '../analysis/frame-analyzer.ts';
import { createSlidingMean } from './sliding-mean.ts';

export interface LevelMeter {
  /** Takes a frame's level and returns the level of the last 400 ms, both in dBFS. */
  push(frameLevelDb: number): number;
}

const WINDOW_FRAME_COUNT = Math.round(400 / FRAME_DURATION_MS);

export function convertDbToPower(levelDb: number): number {
  return 10 ** (levelDb / 10);
}

function convertPowerToDb(power: number): number {
  return power > 0 ? Math.max(MIN_LEVEL_DB, 10 * Math.log10(power)) : MIN_LEVEL_DB;
}

export function createLevelMeter(): LevelMeter {
  const powerMean = createSlidingMean(WINDOW_FRAME_COUNT);
  return {
    push: (frameLevelDb) => convertPowerToDb(powerMean.push(convertDbToPower(frameLevelDb))),
  };
}
