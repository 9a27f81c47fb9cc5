import type { Page } from '@playwright/test';

import { expect, test } from './support/test';

const ALBUM_PATH = '/album?id=release-2000000001';

async function openNotesAtTrack(page: Page, title: string) {
  await page.getByRole('button', { name: 'First Tram Home' }).click();
  await expect(page.getByRole('progressbar', { name: 'Side progress' })).toBeVisible();
  await page.getByRole('button', { name: title }).click();
}

test('tapping a track opens the notes scrolled to that track', async ({ launchApp }) => {
  const page = await launchApp({ path: ALBUM_PATH });

  await openNotesAtTrack(page, 'The Long Veranda');

  await expect(page.getByRole('heading', { name: 'The Long Veranda' })).toBeInViewport();
});

test('the section control follows the mouse wheel', async ({ launchApp }) => {
  const page = await launchApp({ path: ALBUM_PATH });
  await openNotesAtTrack(page, 'The Long Veranda');
  await page.getByRole('heading', { name: 'The Long Veranda' }).hover();

  await page.mouse.wheel(0, 10_000);

  await expect(page.getByRole('radio', { name: 'Pressing' })).toBeChecked();
});

test('the tapped track stays in view through a rotation', async ({ launchApp }) => {
  const page = await launchApp({ path: ALBUM_PATH });
  await openNotesAtTrack(page, 'The Long Veranda');
  const heading = page.getByRole('heading', { name: 'The Long Veranda' });
  await expect(heading).toBeInViewport();

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(heading).toBeInViewport();
});
