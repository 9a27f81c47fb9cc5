import type { Page } from '@playwright/test';

import { expect, test, type LaunchOptions } from './support/test';

/** The cheapest style, since CI shades on the CPU. */
const OPTIONS: LaunchOptions = { path: '/visualizer', settings: { visualStyle: 'spectrumRings' } };
const RENDER_TIMEOUT = { timeout: 60_000 };

function getCanvas(page: Page) {
  return page.getByTestId('visualizer-canvas').locator('canvas');
}

function getPreviews(page: Page) {
  return page.getByRole('radiogroup', { name: 'Style' }).locator('img');
}

async function expectAnimation(page: Page) {
  await expect(getCanvas(page)).toBeVisible(RENDER_TIMEOUT);
  const firstFrame = await getCanvas(page).screenshot();
  await expect
    .poll(async () => firstFrame.equals(await getCanvas(page).screenshot()), RENDER_TIMEOUT)
    .toBe(false);
}

test('shows six different previews beside one live canvas', async ({ launchApp }) => {
  const page = await launchApp(OPTIONS);

  await expect(getPreviews(page)).toHaveCount(6, RENDER_TIMEOUT);

  const sources = await getPreviews(page).evaluateAll((images) =>
    images.map((image) => image.getAttribute('src')),
  );
  expect(new Set(sources).size).toBe(6);
  await expect(page.locator('canvas')).toHaveCount(1);
});

test('keeps animating after the WebGL context is lost', async ({ launchApp }) => {
  const page = await launchApp(OPTIONS);
  await expectAnimation(page);
  const lostCanvas = await getCanvas(page).elementHandle();

  await getCanvas(page).evaluate((canvas: HTMLCanvasElement) =>
    canvas.getContext('webgl2')?.getExtension('WEBGL_lose_context')?.loseContext(),
  );

  await lostCanvas?.waitForElementState('hidden');
  await expectAnimation(page);
});

test('recovers from a failed CanvasKit download with "Try again"', async ({ launchApp }) => {
  const page = await launchApp({
    ...OPTIONS,
    contextOptions: { serviceWorkers: 'block' },
    prepare: (newPage) => newPage.route('**/canvaskit.wasm', (route) => route.abort()),
  });
  await expect(page.getByText('The visualizer can’t start')).toBeVisible(RENDER_TIMEOUT);
  await page.unroute('**/canvaskit.wasm');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getPreviews(page)).toHaveCount(6, RENDER_TIMEOUT);
  await expectAnimation(page);
});

test('sets a sensitivity by dragging and with the keyboard', async ({ launchApp }) => {
  const page = await launchApp(OPTIONS);
  await expect(getPreviews(page)).toHaveCount(6, RENDER_TIMEOUT);
  const slider = page.getByRole('slider', { name: 'Treble sensitivity' });
  await slider.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await slider.hover();
  const { x, y, width, height } = (await slider.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + width, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await expect(slider).toHaveAttribute('aria-valuetext', '2.0');

  await slider.press('ArrowLeft');
  await expect(slider).toHaveAttribute('aria-valuetext', '1.9');
});
