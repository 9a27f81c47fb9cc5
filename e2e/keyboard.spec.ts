import type { Page } from '@playwright/test';

import { DESKTOP_VIEWPORT, expect, test } from './support/test';

const contextOptions = { viewport: DESKTOP_VIEWPORT };
const SETTINGS = { path: '/settings', contextOptions };

/** Returns the label of each control that Tab reaches, in order. */
async function listTabStops(page: Page, count: number) {
  const labels: string[] = [];
  for (let index = 0; index < count; index++) {
    await page.keyboard.press('Tab');
    labels.push(
      await page.evaluate(
        () => document.activeElement?.ariaLabel ?? document.activeElement?.textContent ?? '',
      ),
    );
  }
  return labels;
}

for (const key of ['Space', 'Enter']) {
  test(`${key} works a switch, a radio button and a tab`, async ({ launchApp }) => {
    const page = await launchApp(SETTINGS);

    await page.getByRole('switch', { name: 'Microphone' }).press(key);
    await expect(page.getByRole('switch', { name: 'Microphone' })).not.toBeChecked();
    await page.getByRole('radio', { name: 'CD' }).press(key);
    await expect(page.getByRole('radio', { name: 'CD' })).toBeChecked();
    await page.getByRole('tab', { name: 'History' }).press(key);
    await expect(page).toHaveTitle('History – Gatefold');
  });
}

test('Escape closes a sheet and leaves its screen open', async ({ launchApp }) => {
  const page = await launchApp({ path: '/devices', contextOptions });
  await page.getByRole('button', { name: 'Enter a link code' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.keyboard.press('Escape');

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveTitle('Devices – Gatefold');
});

test('Escape goes back from a pushed screen', async ({ launchApp }) => {
  const page = await launchApp(SETTINGS);
  await page.getByRole('button', { name: 'About Gatefold' }).click();
  await expect(page).toHaveTitle('About – Gatefold');

  await page.keyboard.press('Escape');

  await expect(page).toHaveTitle('Settings – Gatefold');
});

test('Tab skips the controls of a hidden tab', async ({ launchApp }) => {
  const page = await launchApp({ contextOptions });
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByText('Nothing played yet')).toBeVisible();

  expect(await listTabStops(page, 12)).not.toContain('Find an album');
});

test('going back returns the focus to the control that opened the screen', async ({
  launchApp,
}) => {
  const page = await launchApp(SETTINGS);
  await page.getByRole('button', { name: 'About Gatefold' }).press('Enter');

  await page.getByRole('button', { name: 'Back' }).press('Enter');

  await expect(page.getByRole('button', { name: 'About Gatefold' })).toBeFocused();
});

test('a sheet opens with the focus on its first control', async ({ launchApp }) => {
  const page = await launchApp(SETTINGS);

  await page.getByRole('button', { name: 'Delete all data' }).press('Enter');

  await expect(page.getByRole('button', { name: 'Close' })).toBeFocused();
});

test('Enter moves to the next field of a typed album', async ({ launchApp }) => {
  const page = await launchApp({ path: '/learn', contextOptions });

  await page.getByLabel('Album title').press('Enter');

  await expect(page.getByLabel('Artist')).toBeFocused();
});

test('Tab reaches a new play before the older ones', async ({ launchApp }) => {
  const page = await launchApp({ path: '/history', contextOptions });
  await expect(page.getByText('Nothing played yet')).toBeVisible();
  for (const trackTitle of ['Older', 'Newer']) {
    await page.evaluate(async (title) => {
      const { history } = await window.gatefoldRuntime!;
      const album = { albumId: 'master-1', sourceId: 1, albumTitle: 'Album', artUrl: null };
      const track = { trackTitle: title, artist: 'Artist' };
      await history.recordPlay({ ...album, ...track, mode: 'vinyl', playedAt: Date.now() });
    }, trackTitle);
    await expect(page.getByText(trackTitle)).toBeVisible();
  }
  await page.getByRole('searchbox').focus();

  await page.keyboard.press('Tab');

  await expect(page.getByRole('button', { name: /^Newer/ })).toBeFocused();
});
