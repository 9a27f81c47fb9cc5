import type { CanvasKit } from 'canvaskit-wasm';

import type { AudioSnapshot } from '../analysis/audio-snapshot';
import { createAnimator } from './animator';
import type { Scene } from './renderer';
import { createWebGlGraphics } from './webgl-graphics';

export interface WebCanvas {
  drawNextFrame(timestampMs: number, scene: Scene, audio: AudioSnapshot): void;
  /** True after the browser took the GPU context away, as it may when a screen is unplugged. */
  isContextLost(): boolean;
  detach(): void;
}

/** Fills `container` with a new canvas element, since a lost or released context cannot be reopened. */
export function attachWebCanvas(
  canvasKit: CanvasKit,
  container: HTMLElement,
  initialScene: Scene,
): WebCanvas {
  const canvas = document.createElement('canvas');
  const graphics = createWebGlGraphics(canvasKit, canvas);
  const animator = createAnimator(graphics, initialScene);
  let outputSize = { width: 0, height: 0 };
  let isContextLost = false;

  const observer = new ResizeObserver(([{ contentRect }]) => {
    outputSize = {
      width: contentRect.width * devicePixelRatio,
      height: contentRect.height * devicePixelRatio,
    };
  });
  observer.observe(container);
  canvas.addEventListener('webglcontextlost', () => (isContextLost = true));
  Object.assign(canvas.style, { display: 'block', width: '100%', height: '100%' });
  container.append(canvas);

  return {
    drawNextFrame(timestampMs, scene, audio) {
      const hasDrawn = animator.drawNextFrame({ timestampMs, scene, audio, outputSize });
      if (hasDrawn) graphics.presentFrame();
    },
    isContextLost: () => isContextLost,
    detach() {
      observer.disconnect();
      graphics.dispose();
      canvas.remove();
    },
  };
}
