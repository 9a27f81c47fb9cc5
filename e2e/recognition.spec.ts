import type { Page } from '@playwright/test';

import { expect, test } from './support/test';

/** Track A1 of the fixture album lasts this long. */
const TRACK_2_OFFSET_SECONDS = 72;
const RECOGNITION_TIMEOUT_MS = 30_000;

async function getPlayedSeconds(page: Page): Promise<number> {
  const bar = page.getByRole('progressbar', { name: 'Side progress' });
  const [minutes, seconds] = (await bar.getAttribute('aria-valuetext'))?.split(/[: ]/) ?? [];
  return 60 * Number(minutes) + Number(seconds);
}

test('acceptance check 2: identifies track 2 from the microphone', async ({ launchApp }) => {
  const page = await launchApp({ microphone: [{ album: 'marmalade-hours', track: 'A2' }] });

  await expect(page.getByRole('heading', { name: 'Apricot Light' })).toBeVisible({
    timeout: RECOGNITION_TIMEOUT_MS,
  });
  await expect(page.getByText('Marmalade Hours · 1974')).toBeVisible();
  await expect(page.getByText('Side A · Track 2 of 3')).toBeVisible();
  const trackSeconds = (await getPlayedSeconds(page)) - TRACK_2_OFFSET_SECONDS;
  expect(trackSeconds).toBeGreaterThanOrEqual(9);
  expect(trackSeconds).toBeLessThan(RECOGNITION_TIMEOUT_MS / 1000);
});

test('identifies a track from the dev controls when there is no microphone', async ({
  launchApp,
}) => {
  const page = await launchApp({ isMicrophoneAllowed: false });

  await page.getByRole('button', { name: 'Dev controls' }).click();
  await page.getByRole('button', { name: 'B1 · Salt & Rain' }).click();

  await expect(page.getByText('Side B · Track 1 of 3')).toBeVisible({
    timeout: RECOGNITION_TIMEOUT_MS,
  });
});
