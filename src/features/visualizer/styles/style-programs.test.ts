import type { CanvasKit } from 'canvaskit-wasm';

import { VISUAL_STYLES } from '@/features/settings/settings-schema';
import {
  buildAudio,
  buildScene,
  createSoftwareGraphics,
  loadCanvasKitInNode,
  measureDifference,
  PALETTES,
  readFramePixels,
} from '@test/visualizer/software-graphics';

import { BANDS, type AudioSnapshot, type BandLevels } from '../analysis/audio-snapshot';
import type { CanvasKitGraphics } from '../rendering/canvaskit-graphics';
import { PHASE_PERIOD } from '../rendering/motion';
import { deriveShaderColors } from '../rendering/palette';
import { createRenderer, type Scene } from '../rendering/renderer';

const FRAME_SIZE = { width: 32, height: 18 };
/** The relative luminance change that WCAG 2.3.1 counts as half a flash. */
const FLASH_LUMINANCE_CHANGE = 0.1;

let canvasKit: CanvasKit;
let graphics: CanvasKitGraphics;

beforeAll(async () => {
  canvasKit = await loadCanvasKitInNode();
  graphics = createSoftwareGraphics(canvasKit);
});
afterAll(() => graphics.dispose());

function renderFrame(scene: Scene, levels: Partial<BandLevels> = {}, startTime = 20): Uint8Array {
  const renderer = createRenderer(graphics, scene, startTime);
  renderer.advance(scene, buildAudio(1, levels), 0);
  renderer.drawFrame(FRAME_SIZE);
  return readFramePixels(canvasKit, graphics);
}

/** Returns the mean relative luminance of each ninth of the frame, WCAG's area for a flash. */
function measureLuminances(pixels: Uint8Array): number[] {
  const { width, height } = FRAME_SIZE;
  const luminances = new Array<number>(9).fill(0);
  for (let index = 0; index < width * height; index++) {
    const [red, green, blue] = Array.from(
      pixels.subarray(4 * index, 4 * index + 3),
      (value) => (value / 255) ** 2.2,
    );
    const column = Math.floor((3 * (index % width)) / width);
    const row = Math.floor((3 * index) / (width * height));
    luminances[3 * row + column] +=
      (9 * (0.2126 * red + 0.7152 * green + 0.0722 * blue)) / (width * height);
  }
  return luminances;
}

/** A flash is a pair of opposing changes. */
function countFlashes(luminances: number[]): number {
  let [lowest, highest] = [luminances[0], luminances[0]];
  let direction = 0;
  let changeCount = 0;
  for (const luminance of luminances) {
    [lowest, highest] = [Math.min(lowest, luminance), Math.max(highest, luminance)];
    const hasRisen = direction <= 0 && luminance - lowest >= FLASH_LUMINANCE_CHANGE;
    const hasFallen = direction >= 0 && highest - luminance >= FLASH_LUMINANCE_CHANGE;
    if (!hasRisen && !hasFallen) continue;
    direction = hasRisen ? 1 : -1;
    changeCount++;
    [lowest, highest] = [luminance, luminance];
  }
  return changeCount / 2;
}

/** Full level at the highest sensitivity in every second buffer: the fastest possible strobe. */
function buildStrobeAudio(bufferIndex: number): AudioSnapshot {
  const level = bufferIndex % 2 === 0 ? 2 : 0;
  const audio = buildAudio(100 * bufferIndex, { bass: level, mid: level, treble: level });
  return { ...audio, spectrum: audio.spectrum.map(() => level), onsetAtMs: audio.createdAtMs };
}

describe.each(VISUAL_STYLES)('%s', (style) => {
  const scene = buildScene(style);

  it('draws the same frame from the same input', () => {
    expect(renderFrame(scene)).toEqual(renderFrame(scene));
  });

  it.each(BANDS)('changes with the %s level', (band) => {
    const loudFrame = renderFrame(scene, { [band]: 1 });

    expect(measureDifference(renderFrame(scene, { [band]: 0 }), loudFrame)).toBeGreaterThan(1);
  });

  it.each(['dark', 'monochrome'] as const)('changes with a %s palette', (name) => {
    const recolored = { ...scene, colors: deriveShaderColors(PALETTES[name]) };

    expect(measureDifference(renderFrame(scene), renderFrame(recolored))).toBeGreaterThan(3);
  });

  it('does not jump when its phases wrap', () => {
    const frameBeforeWrap = renderFrame(scene, {}, PHASE_PERIOD - 1e-5);

    expect(measureDifference(frameBeforeWrap, renderFrame(scene, {}, 0))).toBeLessThan(2);
  });

  it('flashes at most three times a second under strobing audio', () => {
    const whiteScene = { ...scene, colors: deriveShaderColors(['#FFFFE8']) };
    const renderer = createRenderer(graphics, whiteScene, 20);
    const frames = Array.from({ length: 40 }, (_, index) => {
      renderer.advance(whiteScene, buildStrobeAudio(Math.floor(index / 2)), 50);
      renderer.drawFrame(FRAME_SIZE);
      return measureLuminances(readFramePixels(canvasKit, graphics));
    });
    const flashCounts = frames[0].map((_, area) =>
      countFlashes(frames.map((frame) => frame[area])),
    );

    expect(Math.max(...flashCounts) / 2).toBeLessThanOrEqual(3);
  });
});
