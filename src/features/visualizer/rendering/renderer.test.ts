import type { VisualStyle } from '@/features/settings/settings-schema';
import {
  buildAudio,
  buildScene,
  createInertGraphics,
  PALETTES,
} from '@test/visualizer/software-graphics';

import { STYLE_PROGRAMS } from '../styles/style-programs';
import { FRAME_TEXTURE, type Pass } from './graphics';
import { deriveShaderColors } from './palette';
import { createRenderer, STYLE_FADE_MS, type Scene } from './renderer';

const FRAME_MS = 20;

function createRecordedRenderer(initialScene: Scene) {
  const textures = new Set<string>();
  let passes: Pass[] = [];
  const graphics = createInertGraphics({
    drawPass(pass) {
      textures.add(pass.output);
      passes.push(pass);
    },
    deleteTexture: (name) => textures.delete(name),
  });
  const renderer = createRenderer(graphics, initialScene, 0);

  /** Returns the passes that drew the last frame's picture. */
  function showScene(scene: Scene, durationMs: number): Pass[] {
    for (let timeMs = 0; timeMs < durationMs; timeMs += FRAME_MS) {
      passes = [];
      renderer.advance(scene, buildAudio(timeMs), FRAME_MS);
      renderer.drawFrame({ width: 16, height: 9 });
    }
    return passes.filter(({ output }) => output === FRAME_TEXTURE);
  }

  showScene(initialScene, FRAME_MS);
  return { showScene, textures };
}

function buildLayer(style: VisualStyle, opacity: number) {
  return { shader: STYLE_PROGRAMS[style].displayShader, opacity: expect.closeTo(opacity, 1) };
}

it('draws both styles halfway through a cross-fade', () => {
  const { showScene } = createRecordedRenderer(buildScene('liquidInk'));

  expect(showScene(buildScene('spectrumRings'), STYLE_FADE_MS / 2)).toMatchObject([
    buildLayer('liquidInk', 1),
    buildLayer('spectrumRings', 0.5),
  ]);
});

it('reverses a cross-fade when the previous style is chosen again', () => {
  const { showScene } = createRecordedRenderer(buildScene('liquidInk'));
  showScene(buildScene('spectrumRings'), 2 * FRAME_MS);

  expect(showScene(buildScene('liquidInk'), FRAME_MS)).toMatchObject([
    buildLayer('spectrumRings', 1),
    buildLayer('liquidInk', 1),
  ]);
});

it.each([0.25, 0.75])('frees the textures of styles replaced at %d of a fade', (fraction) => {
  const { showScene, textures } = createRecordedRenderer(buildScene('liquidInk'));

  showScene(buildScene('fractalFlames'), fraction * STYLE_FADE_MS);
  showScene(buildScene('spectrumRings'), 2 * STYLE_FADE_MS);

  expect([...textures]).toEqual([FRAME_TEXTURE]);
});

it('blends into a new palette', () => {
  const first = buildScene('spectrumRings');
  const second = buildScene('spectrumRings', { colors: deriveShaderColors(PALETTES.monochrome) });
  const { showScene } = createRecordedRenderer(first);
  const measureProgress = ([{ uniforms }]: Pass[]) =>
    (uniforms.at(-1)! - first.colors.at(-1)!) / (second.colors.at(-1)! - first.colors.at(-1)!);

  expect(measureProgress(showScene(second, FRAME_MS))).toBeLessThan(0.1);
  expect(measureProgress(showScene(second, 1000))).toBeGreaterThan(0.95);
});
