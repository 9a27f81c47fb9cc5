import path from 'node:path';

import type { CDPSession, Page } from '@playwright/test';

import { APP_URL, expect, test as base, type LaunchOptions } from './support/test';

const LAPTOP_SCREEN = '{0,0 1280x800}';
const TV_SCREEN = '{1280,0 3840x2160}';
const PLAYING_RECORD: LaunchOptions = { microphone: [{ album: 'marmalade-hours', track: 'A2' }] };

interface Desktop {
  page: Page;
  session: CDPSession;
}

const test = base.extend<{
  launchDesktop(screens: string, options?: LaunchOptions): Promise<Desktop>;
}>({
  launchDesktop: async ({ launchApp }, provide) => {
    await provide(async (screens, options) => {
      const page = await launchApp({
        ...options,
        // Reduced motion and the cheapest style: without a GPU, animating 4K starves the page.
        settings: { visualStyle: 'spectrumRings' },
        chromiumArguments: [`--screen-info=${screens}`],
        // A viewport would replace the simulated screens with one of its own size.
        contextOptions: { viewport: null, reducedMotion: 'reduce' },
      });
      const session = await page.context().newCDPSession(page);
      const { targetInfo } = await session.send('Target.getTargetInfo');
      await session.send('Browser.setPermission', {
        permission: { name: 'window-management' },
        setting: 'granted',
        origin: APP_URL,
        browserContextId: targetInfo.browserContextId,
      });
      await expect(page.getByRole('button', { name: 'Show on TV' })).toBeVisible();
      return { page, session };
    });
  },
});

async function openTvWindow(page: Page, shortcut = 't') {
  const [tvPage] = await Promise.all([page.waitForEvent('popup'), page.keyboard.press(shortcut)]);
  await expect(tvPage.getByTestId('tv-display')).toBeVisible();
  return tvPage;
}

function getTvScrollFraction(tvPage: Page) {
  return tvPage.getByTestId('tv-liner-notes').evaluate((notes) => {
    const { top, height } = notes.getBoundingClientRect();
    return -top / (height - window.innerHeight);
  });
}

test('one Ctrl+T fills the second screen with the display', async ({ launchDesktop }) => {
  const { page } = await launchDesktop(LAPTOP_SCREEN + TV_SCREEN);
  const tvPage = await openTvWindow(page, 'Control+t');

  const bounds = await tvPage.evaluate(() => [
    window.screenX,
    window.outerWidth,
    window.outerHeight,
  ]);
  expect(bounds).toEqual([1280, 3840, 2160]);
});

test('a second T closes the TV window', async ({ launchDesktop }) => {
  const { page } = await launchDesktop(LAPTOP_SCREEN + TV_SCREEN);
  const tvPage = await openTvWindow(page);

  await Promise.all([tvPage.waitForEvent('close'), page.keyboard.press('t')]);

  await expect(page.getByRole('button', { name: 'Show on TV' })).toBeVisible();
});

test('closing the TV window resets the button', async ({ launchDesktop }) => {
  const { page } = await launchDesktop(LAPTOP_SCREEN + TV_SCREEN);
  const tvPage = await openTvWindow(page);
  await expect(page.getByRole('button', { name: 'Stop TV' })).toBeVisible();

  await tvPage.close();

  await expect(page.getByRole('button', { name: 'Show on TV' })).toBeVisible();
});

test('removing the second screen returns the display to the device', async ({ launchDesktop }) => {
  const { page, session } = await launchDesktop(LAPTOP_SCREEN + TV_SCREEN);
  const tvPage = await openTvWindow(page);
  const { screenInfos } = await session.send('Emulation.getScreenInfos');

  await Promise.all([
    tvPage.waitForEvent('close'),
    session.send('Emulation.removeScreen', { screenId: screenInfos[1].id }),
  ]);

  await expect(page.getByTestId('tv-display')).toBeVisible();
});

test('acceptance check 11: the TV notes follow a scroll to the middle', async ({
  launchDesktop,
}) => {
  const { page } = await launchDesktop(LAPTOP_SCREEN + TV_SCREEN, PLAYING_RECORD);
  await page
    .getByRole('button', { name: /Apricot Light/ })
    .first()
    .click({ timeout: 60_000 });
  const tvPage = await openTvWindow(page);

  await page.getByTestId('liner-notes-scroll').evaluate((notes) => {
    notes.scrollTop = (notes.scrollHeight - notes.clientHeight) / 2;
  });

  await expect.poll(() => getTvScrollFraction(tvPage)).toBeCloseTo(0.5, 1);
});

test('T without a second screen explains how to connect one', async ({ launchDesktop }) => {
  const { page } = await launchDesktop(LAPTOP_SCREEN);

  await page.keyboard.press('t');

  await expect(page.getByRole('heading', { name: 'Connect a TV' })).toBeVisible();
});

test('T in a text field types the letter', async ({ launchApp }) => {
  const page = await launchApp({ path: '/album-picker' });
  const searchField = page.getByRole('searchbox').or(page.getByRole('textbox'));

  await searchField.press('t');

  await expect(searchField).toHaveValue('t');
});

test('turning loops on switches the open TV window to video', async ({ launchDesktop }) => {
  const { page } = await launchDesktop(LAPTOP_SCREEN + TV_SCREEN);
  const tvPage = await openTvWindow(page);
  await page.getByRole('tab', { name: 'Visualizer' }).click();

  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('switch', { name: 'My loops' }).click(),
  ]);
  await chooser.setFiles(path.join(__dirname, 'fixtures/ocean.webm'));

  await expect(tvPage.locator('video').last()).toHaveJSProperty('paused', false);
});
