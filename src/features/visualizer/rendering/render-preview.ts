import type { VisualStyle } from '@/features/settings/settings-schema';

import type { Graphics, Size } from './graphics';
import { createRenderer } from './renderer';
import { createSampleAudio } from './sample-audio';

const START_TIME = 20;
/** Long enough to fill the audio history that rings and tunnel show. */
const HISTORY_MS = 7000;
const STEP_MS = 100;

/** Draws a still of `style` into `FRAME_TEXTURE`. */
export function renderPreview(
  graphics: Graphics,
  style: VisualStyle,
  colors: number[],
  size: Size,
): void {
  const scene = { style, colors, isMotionReduced: false };
  const renderer = createRenderer(graphics, scene, START_TIME);
  for (let timeMs = STEP_MS; timeMs <= HISTORY_MS; timeMs += STEP_MS) {
    renderer.advance(scene, createSampleAudio(timeMs), STEP_MS);
  }
  renderer.drawFrame(size);
}
