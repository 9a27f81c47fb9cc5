import type { AudioSnapshot } from '../analysis/audio-snapshot';
import type { Graphics, Size } from './graphics';
import { PHASE_PERIOD } from './motion';
import { createRenderScale } from './render-scale';
import { createRenderer, type Scene } from './renderer';

/** Screens of 120 Hz and more get every second frame. */
const MIN_FRAME_INTERVAL_MS = 9.5;
const FIRST_FRAME_INTERVAL_MS = 16;

export interface FrameRequest {
  timestampMs: number;
  scene: Scene;
  audio: AudioSnapshot;
  /** The view's size in physical pixels. */
  outputSize: Size;
}

export interface Animator {
  /** Call once a screen refresh. Returns true when it drew a new frame. */
  drawNextFrame(request: FrameRequest): boolean;
}

/** Paces a renderer and chooses its resolution. It starts at a random point of the animation. */
export function createAnimator(graphics: Graphics, initialScene: Scene): Animator {
  'worklet';
  const renderer = createRenderer(graphics, initialScene, Math.random() * PHASE_PERIOD);
  const renderScale = createRenderScale();
  let previousTimestampMs: number | null = null;

  return {
    drawNextFrame({ timestampMs, scene, audio, outputSize }) {
      const intervalMs =
        previousTimestampMs === null ? FIRST_FRAME_INTERVAL_MS : timestampMs - previousTimestampMs;
      const hasArea = outputSize.width > 0 && outputSize.height > 0;
      if (!hasArea || intervalMs < MIN_FRAME_INTERVAL_MS) return false;
      previousTimestampMs = timestampMs;
      renderScale.recordFrame(intervalMs);
      renderer.advance(scene, audio, intervalMs);
      renderer.drawFrame(renderScale.getRenderSize(outputSize));
      return true;
    },
  };
}
