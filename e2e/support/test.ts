import {
  test as base,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import {
  DEFAULT_PREFERENCES,
  type SettingsValues,
} from '../../src/features/settings/settings-schema';
import { APP_URL, findChromium } from './environment';
import { getMicrophoneArguments, writeMicrophoneWav, type MicrophoneSegment } from './microphone';

export { expect } from '@playwright/test';
export { API_URL, APP_URL } from './environment';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const DESKTOP_VIEWPORT = { width: 1280, height: 800 };

export interface LaunchOptions {
  /** The route to open. */
  path?: string;
  /** What the microphone hears: fixture audio, or the path of a WAV file. Defaults to silence. */
  microphone?: MicrophoneSegment[] | string;
  isMicrophoneAllowed?: boolean;
  /** The settings at first launch. Onboarding counts as completed unless they say otherwise. */
  settings?: Partial<SettingsValues>;
  chromiumArguments?: string[];
  contextOptions?: BrowserContextOptions;
  /** Runs before the app loads, to add routes, listeners or init scripts. */
  prepare?: (page: Page) => unknown;
}

async function seedSettings(page: Page, settings: Partial<SettingsValues>) {
  const state: SettingsValues = {
    ...DEFAULT_PREFERENCES,
    firstLaunchAt: new Date().toISOString(),
    hasCompletedOnboarding: true,
    ...settings,
  };
  await page.addInitScript(
    (value) => {
      if (localStorage.getItem('settings') === null) localStorage.setItem('settings', value);
    },
    JSON.stringify({ version: 1, state }),
  );
}

/** `launchApp` opens the app as a new install, in a Chromium of its own. Call it twice for two devices. */
export const test = base.extend<{ launchApp: (options?: LaunchOptions) => Promise<Page> }>({
  launchApp: async ({ playwright, headless }, provide, testInfo) => {
    const browsers: Browser[] = [];

    await provide(async (options = {}) => {
      const { microphone = [{ silenceSeconds: 1 }], isMicrophoneAllowed = true } = options;
      const isFile = typeof microphone === 'string';
      const wavPath = isFile
        ? microphone
        : testInfo.outputPath(`microphone-${browsers.length}.wav`);
      if (!isFile) await writeMicrophoneWav(wavPath, microphone);

      const browser = await playwright.chromium.launch({
        executablePath: findChromium(),
        headless,
        args: [
          ...getMicrophoneArguments(wavPath),
          ...(isMicrophoneAllowed ? [] : ['--deny-permission-prompts']),
          ...(options.chromiumArguments ?? []),
        ],
      });
      browsers.push(browser);

      const context = await browser.newContext({
        baseURL: APP_URL,
        viewport: PHONE_VIEWPORT,
        permissions: isMicrophoneAllowed ? ['microphone'] : [],
        ...options.contextOptions,
      });
      const page = await context.newPage();
      await seedSettings(page, options.settings ?? {});
      await options.prepare?.(page);
      await page.goto(options.path ?? '/');
      return page;
    });

    await Promise.all(browsers.map((browser) => browser.close()));
  },
});
