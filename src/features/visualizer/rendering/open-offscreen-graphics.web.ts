import type { Graphics } from './graphics';
import { loadCanvasKit } from './load-canvaskit';
import { createWebGlGraphics } from './webgl-graphics';

export async function openOffscreenGraphics(): Promise<Graphics> {
  return createWebGlGraphics(await loadCanvasKit(), document.createElement('canvas'));
}
