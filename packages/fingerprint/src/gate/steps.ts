import { FRAME_DURATION_MS } from '../analysis/frame-analyzer.ts';

/** Frames overlap by 75%, so measuring every second one loses little and halves the cost. */
export const FRAMES_PER_STEP = 2;

export function convertMsToSteps(durationMs: number): number {
  return Math.round(durationMs / (FRAMES_PER_STEP * FRAME_DURATION_MS));
}

/** The window of most features. With their lags, it fits the 3 s after which the gate may open. */
export const WINDOW_STEP_COUNT = convertMsToSteps(2700);
