import { TextDecoder } from 'node:util';

import type { CanvasKit } from 'canvaskit-wasm';
import initializeCanvasKit from 'canvaskit-wasm/full';

import type { VisualStyle } from '@/features/settings/settings-schema';
import type { AudioSnapshot, BandLevels } from '@/features/visualizer/analysis/audio-snapshot';
import {
  createCanvasKitGraphics,
  type CanvasKitGraphics,
} from '@/features/visualizer/rendering/canvaskit-graphics';
import type { Graphics } from '@/features/visualizer/rendering/graphics';
import { deriveShaderColors } from '@/features/visualizer/rendering/palette';
import type { Scene } from '@/features/visualizer/rendering/renderer';
import { createSampleAudio } from '@/features/visualizer/rendering/sample-audio';

export const PALETTES = {
  bright: ['#F2C230', '#E8452C', '#1F8FD6', '#F7F1E1', '#18243F'],
  dark: ['#0A0D14', '#12263A', '#3B1424', '#1D4A4F', '#5C4A32'],
  monochrome: ['#0C0C0C', '#F2F2F2', '#777777', '#3A3A3A', '#B5B5B5'],
};

export function loadCanvasKitInNode(): Promise<CanvasKit> {
  // CanvasKit decodes UTF-16, which the polyfill in Expo's Jest preset cannot.
  Object.assign(globalThis, { TextDecoder });
  return initializeCanvasKit();
}

/** Runs the real shaders on the CPU. */
export function createSoftwareGraphics(canvasKit: CanvasKit): CanvasKitGraphics {
  return createCanvasKitGraphics(canvasKit, ({ width, height }) =>
    canvasKit.MakeSurface(width, height),
  );
}

/** Makes every Skia call but shades no pixel, which leaves the work that the CPU does beside a GPU. */
export function createUnshadedGraphics(canvasKit: CanvasKit): CanvasKitGraphics {
  return createCanvasKitGraphics(canvasKit, ({ width, height }) => {
    const surface = canvasKit.MakeSurface(width, height);
    surface
      ?.getCanvas()
      .clipRect(canvasKit.XYWHRect(0, 0, 0, 0), canvasKit.ClipOp.Intersect, false);
    return surface;
  });
}

/** Graphics that draw nothing, with any `overrides`. */
export function createInertGraphics(overrides: Partial<Graphics> = {}): Graphics {
  return {
    drawPass: () => {},
    uploadTexture: () => {},
    deleteTexture: () => {},
    encodeFrame: () => '',
    dispose: () => {},
    ...overrides,
  };
}

/** Returns the frame's RGBA bytes. */
export function readFramePixels(canvasKit: CanvasKit, graphics: CanvasKitGraphics): Uint8Array {
  const image = graphics.snapshotFrame();
  const pixels = image.readPixels(0, 0, {
    width: image.width(),
    height: image.height(),
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  });
  image.delete();
  return pixels as Uint8Array;
}

export function buildScene(style: VisualStyle, overrides: Partial<Scene> = {}): Scene {
  return {
    style,
    colors: deriveShaderColors(PALETTES.bright),
    isMotionReduced: false,
    ...overrides,
  };
}

/** Audible audio with constant `levels`, and a spectrum and waveform that do not depend on them. */
export function buildAudio(createdAtMs: number, levels: Partial<BandLevels> = {}): AudioSnapshot {
  return {
    ...createSampleAudio(0),
    createdAtMs,
    levels: { bass: 0.4, mid: 0.4, treble: 0.4, ...levels },
  };
}

/** Returns the mean absolute difference of two frames' bytes. */
export function measureDifference(first: Uint8Array, second: Uint8Array): number {
  return (
    first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0) / first.length
  );
}
