import type { CanvasKit } from 'canvaskit-wasm';

import { VISUAL_STYLES } from '@/features/settings/settings-schema';
import {
  createSoftwareGraphics,
  loadCanvasKitInNode,
  measureDifference,
  PALETTES,
  readFramePixels,
} from '@test/visualizer/software-graphics';

import { deriveShaderColors } from './palette';
import { renderPreview } from './render-preview';

const FRAME_SIZE = { width: 24, height: 16 };

let canvasKit: CanvasKit;

beforeAll(async () => {
  canvasKit = await loadCanvasKitInNode();
  // React Native Skia's own Jest set-up implements its API on the global CanvasKit.
  Object.assign(globalThis, { CanvasKit: canvasKit });
  jest.requireActual('@shopify/react-native-skia/jestSetup');
});

it.each(VISUAL_STYLES)('draws %s through the phone API as CanvasKit does', (style) => {
  const { createSkiaGraphics } =
    jest.requireActual<typeof import('./skia-graphics')>('./skia-graphics');
  const phoneGraphics = createSkiaGraphics();
  const webGraphics = createSoftwareGraphics(canvasKit);

  for (const graphics of [phoneGraphics, webGraphics]) {
    renderPreview(graphics, style, deriveShaderColors(PALETTES.bright), FRAME_SIZE);
  }

  const phonePixels = phoneGraphics.presentFrame().readPixels() as Uint8Array;
  expect(measureDifference(phonePixels, readFramePixels(canvasKit, webGraphics))).toBe(0);
});
