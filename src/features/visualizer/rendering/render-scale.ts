import type { Size } from './graphics';

export const MAX_PIXEL_COUNT = 4_160_000;

/** Pixel budgets, each half of the next: about 480x270 up to 2720x1530. */
const PIXEL_BUDGETS = [130_000, 260_000, 520_000, 1_040_000, 2_080_000, MAX_PIXEL_COUNT];
const INITIAL_LEVEL = 2;
const WINDOW_MS = 600;
/** Mean frame intervals that count as too slow on a 60 Hz and on a 30 Hz screen. */
const SLOW_INTERVAL_60_HZ_MS = 21;
const SLOW_INTERVAL_30_HZ_MS = 37;
const INITIAL_RAISE_DELAY_MS = 1200;
const MAX_RAISE_DELAY_MS = 120_000;
const RAISE_DELAY_GROWTH = 4;

export interface RenderScale {
  recordFrame(intervalMs: number): void;
  /** Returns `outputSize`, reduced to the current pixel budget. */
  getRenderSize(outputSize: Size): Size;
}

export function fitToPixelCount({ width, height }: Size, maxPixelCount: number): Size {
  'worklet';
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Lowers the resolution when frames are late, and tries a higher one at growing intervals. */
export function createRenderScale(): RenderScale {
  'worklet';
  let level = INITIAL_LEVEL;
  let slowIntervalMs = SLOW_INTERVAL_60_HZ_MS;
  let raiseDelayMs = INITIAL_RAISE_DELAY_MS;
  let steadyMs = 0;
  let intervalsMs: number[] = [];
  let windowMs = 0;

  function handleSlowWindow(intervalMs: number): void {
    steadyMs = 0;
    if (level > 0) {
      level--;
      raiseDelayMs = Math.min(raiseDelayMs * RAISE_DELAY_GROWTH, MAX_RAISE_DELAY_MS);
    } else if (intervalMs < SLOW_INTERVAL_30_HZ_MS) {
      // The smallest frame is no faster, so the screen sets the rate: a 4K TV or low power mode.
      slowIntervalMs = SLOW_INTERVAL_30_HZ_MS;
      raiseDelayMs = INITIAL_RAISE_DELAY_MS;
    }
  }

  function handleSteadyWindow(): void {
    steadyMs += windowMs;
    if (steadyMs < raiseDelayMs) return;
    steadyMs = 0;
    level = Math.min(level + 1, PIXEL_BUDGETS.length - 1);
  }

  return {
    recordFrame(intervalMs) {
      intervalsMs.push(intervalMs);
      windowMs += intervalMs;
      if (windowMs < WINDOW_MS || intervalsMs.length < 2) return;
      // The longest interval is left out: one stall, such as a shader compilation, is not GPU load.
      const meanIntervalMs = (windowMs - Math.max(...intervalsMs)) / (intervalsMs.length - 1);
      if (meanIntervalMs > slowIntervalMs) handleSlowWindow(meanIntervalMs);
      else handleSteadyWindow();
      intervalsMs = [];
      windowMs = 0;
    },
    getRenderSize: (outputSize) => fitToPixelCount(outputSize, PIXEL_BUDGETS[level]),
  };
}
