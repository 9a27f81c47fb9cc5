import type { PlayableLoop } from './loop';

export interface Clip {
  key: string;
  loop: PlayableLoop;
  startSeconds: number;
}

/** Multiples of it, modulo 1, spread evenly and never repeat. */
const GOLDEN_RATIO_FRACTION = 0.618034;
/** A clip that started near the video's end would jump back to its start between two beats. */
const END_MARGIN_MS = 5000;

/** Loops take turns, and each turn starts elsewhere, so that cuts show even with a single loop. */
export function getClip(loops: PlayableLoop[], clipIndex: number): Clip {
  const loop = loops[clipIndex % loops.length];
  const latestStartMs = Math.max(loop.durationMs - END_MARGIN_MS, loop.durationMs / 2);
  const startSeconds = (((clipIndex * GOLDEN_RATIO_FRACTION) % 1) * latestStartMs) / 1000;
  return { key: `${clipIndex}-${loop.id}`, loop, startSeconds };
}
