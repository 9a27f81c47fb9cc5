import { buildAudio, buildScene, createInertGraphics } from '@test/visualizer/software-graphics';

import { createAnimator } from './animator';

function countDrawnFrames(refreshRateHz: number, outputSize = { width: 16, height: 9 }): number {
  const scene = buildScene('spectrumRings');
  const animator = createAnimator(createInertGraphics(), scene);
  return Array.from({ length: refreshRateHz }, (_, index) => (1000 * index) / refreshRateHz).filter(
    (timestampMs) =>
      animator.drawNextFrame({ timestampMs, scene, audio: buildAudio(0), outputSize }),
  ).length;
}

it.each([60, 120])('draws 60 frames a second on a %d Hz screen', (refreshRateHz) => {
  expect(countDrawnFrames(refreshRateHz)).toBe(60);
});

it('draws nothing into a view without an area', () => {
  expect(countDrawnFrames(60, { width: 0, height: 0 })).toBe(0);
});
