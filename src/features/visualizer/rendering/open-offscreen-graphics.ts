import type { Graphics } from './graphics';
import { createSkiaGraphics } from './skia-graphics';

/** Opens graphics for stills. They draw on the JavaScript thread, and so do not delay scrolling. */
export async function openOffscreenGraphics(): Promise<Graphics> {
  return createSkiaGraphics();
}
