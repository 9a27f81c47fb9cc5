import { createRenderScale } from './render-scale';

const UHD_SIZE = { width: 3840, height: 2160 };
const REFRESH_60_HZ_MS = 1000 / 60;

/** Simulates a GPU that shades `pixelsPerMs` on a screen that refreshes every `refreshMs`. */
function simulateFrames(pixelsPerMs: number, refreshMs = REFRESH_60_HZ_MS) {
  const renderScale = createRenderScale();
  return Array.from({ length: 20_000 }, () => {
    const { width, height } = renderScale.getRenderSize(UHD_SIZE);
    const intervalMs = refreshMs * Math.ceil((width * height) / pixelsPerMs / refreshMs);
    renderScale.recordFrame(intervalMs);
    return { height, isLate: intervalMs > refreshMs };
  });
}

it('rises above 1080p on a fast GPU', () => {
  expect(simulateFrames(1e6).at(-1)!.height).toBeGreaterThan(1080);
});

it.each([10_000, 40_000, 150_000])('keeps 99%% of frames on time at %d pixels a ms', (speed) => {
  const frames = simulateFrames(speed);

  expect(frames.filter(({ isLate }) => isLate).length / frames.length).toBeLessThan(0.01);
});

it('does not take a 30 Hz screen for a slow GPU', () => {
  expect(simulateFrames(1e6, 1000 / 30).at(-1)!.height).toBeGreaterThan(1080);
});

it('keeps its resolution through a single stall', () => {
  const renderScale = createRenderScale();
  const sizeBefore = renderScale.getRenderSize(UHD_SIZE);

  [16, 16, 16, 900].forEach(renderScale.recordFrame);

  expect(renderScale.getRenderSize(UHD_SIZE)).toEqual(sizeBefore);
});

it('never exceeds the output size', () => {
  const size = { width: 320, height: 180 };

  expect(createRenderScale().getRenderSize(size)).toEqual(size);
});
