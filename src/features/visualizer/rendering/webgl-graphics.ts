import type { CanvasKit, Surface } from 'canvaskit-wasm';

import { createCanvasKitGraphics } from './canvaskit-graphics';
import type { Graphics, Size } from './graphics';

export interface WebGlGraphics extends Graphics {
  /** Copies the frame to the canvas element, whose backing store takes the frame's size. */
  presentFrame(): void;
}

/**
 * Keeps every texture in the one WebGL context of `canvas`. React Native Skia's web views open a
 * context for each offscreen surface, so feedback would cross the CPU on every frame.
 */
export function createWebGlGraphics(
  canvasKit: CanvasKit,
  canvas: HTMLCanvasElement,
): WebGlGraphics {
  const contextHandle = canvasKit.GetWebGLContext(canvas, { alpha: 0, antialias: 0, depth: 0 });
  const context = contextHandle ? canvasKit.MakeWebGLContext(contextHandle) : null;
  if (context === null) throw new Error('Cannot create a WebGL context');
  const graphics = createCanvasKitGraphics(canvasKit, ({ width, height }) =>
    canvasKit.MakeRenderTarget(context, width, height),
  );
  let screen: Surface | null = null;

  const ensureScreen = ({ width, height }: Size): Surface => {
    if (screen?.width() === width && screen.height() === height) return screen;
    screen?.dispose();
    canvas.width = width;
    canvas.height = height;
    screen = canvasKit.MakeOnScreenGLSurface(context, width, height, canvasKit.ColorSpace.SRGB);
    if (screen === null) throw new Error(`Cannot create a ${width}x${height} screen surface`);
    return screen;
  };

  return {
    ...graphics,
    presentFrame() {
      const frame = graphics.snapshotFrame();
      const surface = ensureScreen({ width: frame.width(), height: frame.height() });
      surface.getCanvas().drawImage(frame, 0, 0);
      surface.flush();
      frame.delete();
    },
    dispose() {
      graphics.dispose();
      screen?.dispose();
      context.releaseResourcesAndAbandonContext();
      context.delete();
      canvasKit.deleteContext(contextHandle);
      // Browsers allow about 16 contexts and free an unused one only at garbage collection.
      canvas.getContext('webgl2')?.getExtension('WEBGL_lose_context')?.loseContext();
    },
  };
}
