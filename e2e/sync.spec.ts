import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { API_URL, DESKTOP_VIEWPORT, expect, test } from './support/test';

const DAY_MS = 86_400_000;
const SYNC_DEADLINE_MS = 30_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;
const SETTINGS = { micOn: false };

function buildPlay(trackTitle: string, artist: string, daysAgo = 0) {
  const playedAt = new Date(Date.now() - daysAgo * DAY_MS).toISOString();
  const album = { albumId: 'master-1', sourceId: null, albumTitle: 'Estuary', artUrl: null };
  const value = { playedAt, trackTitle, artist, ...album, mode: 'vinyl' };
  return { kind: 'play', key: randomUUID(), updatedAt: playedAt, value };
}

const getPlayRow = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title} `) });

/** Turns sync on from the Devices screen, and adds plays to the device's group on the server. */
async function startSyncing(page: Page, plays: ReturnType<typeof buildPlay>[]) {
  const registration = page.waitForRequest(`${API_URL}/sync/devices/current`);
  await page.getByRole('button', { name: 'Turn on sync' }).click();
  const headers = { 'X-Install-Id': (await registration).headers()['x-install-id'] };
  await expect(page.getByText('This device', { exact: true })).toBeVisible();
  for (let start = 0; start < plays.length; start += 1000) {
    const data = { records: plays.slice(start, start + 1000) };
    await expect(await page.request.put(`${API_URL}/sync`, { headers, data })).toBeOK();
  }
}

async function linkDevices(host: Page, guest: Page) {
  await host.getByRole('button', { name: 'Link another device' }).click();
  const code = await host.getByTestId('sync-code').innerText();
  await guest.getByRole('button', { name: 'Enter a link code' }).click();
  await guest.getByRole('textbox', { name: 'Link code' }).fill(code);
  await guest.getByRole('button', { name: 'Link this device' }).click();
  await host.getByRole('button', { name: 'Done' }).click();
}

async function swipeLeft(page: Page, title: string) {
  const box = (await getPlayRow(page, title).boundingBox())!;
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 20, y);
  await page.mouse.down();
  await page.mouse.move(box.x + 40, y, { steps: 12 });
  await page.mouse.up();
}

async function countExportedPlays(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as CSV' }).click();
  const csv = await readFile(await (await download).path(), 'utf8');
  return csv.split('\r\n').length - 1;
}

test('acceptance check 10: a play deleted from search results is gone on a linked device within 30 s', async ({
  launchApp,
}) => {
  const phone = await launchApp({ path: '/devices', settings: SETTINGS });
  const tablet = await launchApp({ path: '/devices', settings: SETTINGS });
  await startSyncing(phone, [
    buildPlay('Undertow', 'Zoë Marsh'),
    buildPlay('Lantern', 'The Quiet Hours'),
    buildPlay('Driftwood', 'Zoë Marsh', 1),
  ]);
  await linkDevices(phone, tablet);
  await Promise.all([phone.goto('/history'), tablet.goto('/history')]);
  await expect(getPlayRow(tablet, 'Undertow')).toBeVisible();

  await phone.getByRole('searchbox').fill('zoe');
  await expect(getPlayRow(phone, 'Lantern')).toBeHidden();
  await expect(phone.getByRole('heading', { name: /Today|Yesterday/ })).toHaveCount(2);
  await swipeLeft(phone, 'Undertow');

  await expect(getPlayRow(tablet, 'Undertow')).toBeHidden({ timeout: SYNC_DEADLINE_MS });
  await expect(getPlayRow(tablet, 'Driftwood')).toBeVisible();
});

test('an unlinked device turns sync off and keeps its history', async ({ launchApp }) => {
  const phone = await launchApp({ path: '/devices', settings: SETTINGS });
  const tablet = await launchApp({ path: '/devices', settings: SETTINGS });
  await startSyncing(phone, [buildPlay('Undertow', 'Zoë Marsh')]);
  await linkDevices(phone, tablet);
  await tablet.goto('/history');
  await expect(getPlayRow(tablet, 'Undertow')).toBeVisible();

  await phone.getByRole('button', { name: /^Unlink (?!this device)/ }).click();
  await phone.getByRole('button', { name: 'Unlink', exact: true }).click();

  await tablet.getByRole('tab', { name: 'Settings' }).click();
  await expect(tablet.getByText('Sync was turned off')).toBeVisible();
  await tablet.getByRole('tab', { name: 'History' }).click();
  await expect(getPlayRow(tablet, 'Undertow')).toBeVisible();
});

test('a recovery code restores the history on a new install', async ({ launchApp }) => {
  const original = await launchApp({ path: '/devices', settings: SETTINGS });
  await startSyncing(original, [buildPlay('Undertow', 'Zoë Marsh')]);
  await original.getByRole('button', { name: 'Get a recovery code' }).click();
  await original.getByRole('button', { name: 'Create a recovery code' }).click();
  const code = await original.getByTestId('sync-code').innerText();
  await original.close();

  const reinstall = await launchApp({ path: '/devices', settings: SETTINGS });
  await reinstall.getByRole('button', { name: 'Restore from a recovery code' }).click();
  await reinstall.getByRole('textbox', { name: 'Recovery code' }).fill(code);
  await reinstall.getByRole('button', { name: 'Restore', exact: true }).click();
  await expect(reinstall.getByText('Your devices', { exact: true })).toBeVisible();

  await reinstall.goto('/history');
  await expect(getPlayRow(reinstall, 'Undertow')).toBeVisible();
});

test('the keyboard deletes a play on desktop', async ({ launchApp }) => {
  const contextOptions = { viewport: DESKTOP_VIEWPORT };
  const page = await launchApp({ path: '/devices', settings: SETTINGS, contextOptions });
  await startSyncing(page, [buildPlay('Undertow', 'Zoë Marsh')]);
  await page.goto('/history');

  await getPlayRow(page, 'Undertow').focus();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Nothing played yet')).toBeVisible();
});

test('killing the app during a write loses no play', async ({ launchApp }) => {
  test.slow();
  const page = await launchApp({ path: '/devices', settings: SETTINGS });
  // Hangs the tab inside a write transaction, so that closing it has to kill its process.
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    let putCount = 0;
    IDBObjectStore.prototype.put = function (...parameters) {
      if (++putCount === 1500) {
        console.log('Writing');
        for (;;);
      }
      return put.apply(this, parameters);
    };
  });
  const writing = page.waitForEvent('console', {
    predicate: (message) => message.text() === 'Writing',
    timeout: DOWNLOAD_TIMEOUT_MS,
  });
  await startSyncing(
    page,
    Array.from({ length: 3000 }, (_, index) => buildPlay(`Track ${index}`, 'Zoë Marsh')),
  );
  await writing;

  await page.close();
  const reopened = await page.context().newPage();
  await reopened.goto('/history');

  await expect
    .poll(() => countExportedPlays(reopened), { timeout: DOWNLOAD_TIMEOUT_MS })
    .toBe(3000);
});
