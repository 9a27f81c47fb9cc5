import { ALBUM_TRANSITION_MS } from '@/constants/motion';
import type { VisualStyle } from '@/features/settings/settings-schema';

import type { AudioSnapshot } from '../analysis/audio-snapshot';
import {
  AUDIO_TEXTURE_SIZE,
  createAudioTexture,
  getAudioRow,
  writeAudioRow,
} from './audio-texture';
import type { Graphics, Size } from './graphics';
import { AUDIO_TEXTURE, deleteLayer, drawLayer, type Layer } from './layer';
import { advanceMotion, createMotion, settleMotion } from './motion';

export const STYLE_FADE_MS = 800;

/** A longer gap between frames slows the animation and does not make it jump. */
const MAX_STEP_MS = 100;

/** What to draw. It changes on user actions and album changes only. */
export interface Scene {
  style: VisualStyle;
  /** From `deriveShaderColors`. */
  colors: number[];
  isMotionReduced: boolean;
}

export interface Renderer {
  /** Advances the animation and the cross-fades by `elapsedMs`. */
  advance(scene: Scene, audio: AudioSnapshot, elapsedMs: number): void;
  /** Draws the current moment into `FRAME_TEXTURE`. */
  drawFrame(size: Size): void;
}

export function createRenderer(
  graphics: Graphics,
  initialScene: Scene,
  startTime: number,
): Renderer {
  'worklet';
  const motion = createMotion(startTime);
  const audioTexture = createAudioTexture();
  let colors = initialScene.colors;
  let current: Layer = { style: initialScene.style, stepCount: 0 };
  let outgoing: Layer | null = null;
  let fadeProgress = 1;
  let deltaTime = 0;

  function selectStyle(style: VisualStyle): void {
    if (style === current.style) return;
    if (style === outgoing?.style) {
      [current, outgoing] = [outgoing, current];
      fadeProgress = 1 - fadeProgress;
      return;
    }
    // Only two styles are drawn at once, so a third replaces the less visible one.
    if (outgoing === null || fadeProgress >= 0.5) {
      if (outgoing !== null) deleteLayer(graphics, outgoing);
      outgoing = current;
    } else {
      deleteLayer(graphics, current);
    }
    current = { style, stepCount: 0 };
    fadeProgress = 0;
  }

  function advanceFades(targetColors: number[], stepMs: number): void {
    const colorRate = 1 - Math.exp((-3 * stepMs) / ALBUM_TRANSITION_MS);
    colors = colors.map((value, index) => value + (targetColors[index] - value) * colorRate);
    fadeProgress = Math.min(1, fadeProgress + stepMs / STYLE_FADE_MS);
    if (fadeProgress === 1 && outgoing !== null) {
      deleteLayer(graphics, outgoing);
      outgoing = null;
    }
  }

  return {
    advance(scene, audio, elapsedMs) {
      if (audioTexture.lastRow === null) settleMotion(motion, audio);
      const stepMs = Math.min(elapsedMs, MAX_STEP_MS);
      selectStyle(scene.style);
      advanceFades(scene.colors, stepMs);
      deltaTime = advanceMotion(motion, audio, stepMs, scene.isMotionReduced);
      writeAudioRow(audioTexture, motion);
    },
    drawFrame(size) {
      graphics.uploadTexture(AUDIO_TEXTURE, audioTexture.pixels, AUDIO_TEXTURE_SIZE);
      // In the order of the declarations in shader-prelude.ts.
      const sharedUniforms = [
        motion.time,
        deltaTime,
        motion.travel,
        getAudioRow(motion),
        ...motion.energy.values,
        ...motion.pulse.values,
        ...motion.levels.values,
        ...motion.phases,
        ...colors,
      ];
      const frame = { size, sharedUniforms };
      if (outgoing !== null) drawLayer(graphics, outgoing, frame, 1);
      drawLayer(graphics, current, frame, fadeProgress ** 2 * (3 - 2 * fadeProgress));
    },
  };
}
