import path from 'node:path';

import type { FileChooser, Page } from '@playwright/test';

import { expect, test } from './support/test';

const VIDEO_PATHS = ['sunset.webm', 'ocean.webm'].map((name) =>
  path.join(__dirname, 'fixtures', name),
);
const LAUNCH_OPTIONS = {
  path: '/visualizer',
  contextOptions: { reducedMotion: 'reduce' },
} as const;

async function addVideos(page: Page, files: Parameters<FileChooser['setFiles']>[0]) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Add videos' }).click(),
  ]);
  await chooser.setFiles(files);
}

async function enableLoops(page: Page) {
  await addVideos(page, VIDEO_PATHS);
  await expect(page.getByRole('button', { name: /ocean/ })).toBeVisible();
  await page.getByRole('switch', { name: 'My loops' }).click();
}

/** The clip on top is the last video element. */
function readVisibleClip(page: Page) {
  return page
    .locator('video')
    .last()
    .evaluate(({ paused, muted, readyState }: HTMLVideoElement) => ({
      muted,
      isPlaying: !paused && readyState >= HTMLMediaElement.HAVE_CURRENT_DATA,
    }));
}

test('loops play muted after a restart', async ({ launchApp }) => {
  const page = await launchApp(LAUNCH_OPTIONS);
  await enableLoops(page);

  await page.goto('/tv');

  await expect.poll(() => readVisibleClip(page)).toMatchObject({ isPlaying: true, muted: true });
});

test('a cut reveals a clip that already has a frame', async ({ launchApp }) => {
  const page = await launchApp(LAUNCH_OPTIONS);
  await enableLoops(page);
  await page.goto('/tv');

  const hasFrameAtCut = await page.getByTestId('loop-player').evaluate(
    (player) =>
      new Promise((resolve) => {
        new MutationObserver(() => {
          const { readyState } = player.lastElementChild as HTMLVideoElement;
          resolve(readyState >= HTMLMediaElement.HAVE_CURRENT_DATA);
        }).observe(player, { childList: true });
      }),
  );

  expect(hasFrameAtCut).toBe(true);
});

test('a corrupt video is refused with a message', async ({ launchApp }) => {
  const page = await launchApp(LAUNCH_OPTIONS);

  await addVideos(page, {
    name: 'broken.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('not a video'),
  });

  await expect(page.getByText('“broken” wasn’t added')).toBeVisible();
});
