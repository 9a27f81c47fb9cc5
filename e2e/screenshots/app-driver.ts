import type { JSHandle, Page } from '@playwright/test';

import type { SettingsValues } from '../../src/features/settings/settings-schema';
import type { Runtime } from '../../src/runtime/create-runtime';
import { API_URL } from '../support/environment';
import type { Size } from './sizes';

const ACTION_TIMEOUT_MS = 60_000;
const LAYOUT_FRAME_COUNT = 4;
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** A JSON body, or the way in which the request fails. */
export type StubbedResponse = object | 'pending' | 'offline' | 'serverError';

export interface AppDriver {
  page: Page;
  runtime: JSHandle<Runtime>;
  /** Returns to Now Playing with the state of a new install, without a page load. */
  reset(): Promise<void>;
  navigate(path: string): Promise<void>;
  press(buttonName: string | RegExp): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  scrollToText(text: string | RegExp): Promise<void>;
  updateSettings(changes: Partial<SettingsValues>): Promise<void>;
  stubRequests(pathPattern: RegExp, response: StubbedResponse): Promise<void>;
  setSize(size: Size): Promise<void>;
  waitUntilRendered(): Promise<void>;
}

/** Stops listening, so that scenes can set its stores, and returns a function that resets them. */
function freezeRuntime(runtime: Runtime): () => Promise<void> {
  const { listening, settings, quota, subscription, enrollment, sync, linerNotes } = runtime;
  listening.stop();
  listening.microphoneStore.setState({ access: 'granted' });
  const restorers = [
    listening.nowPlayingStore,
    listening.microphoneStore,
    listening.levelStore,
    settings.store,
    quota.store,
    subscription.store,
    enrollment.store,
    sync.store,
    linerNotes.remoteStore,
    runtime.tvDisplay.store,
  ].map((store: { getState(): object; setState(state: object): void }) => {
    const state = store.getState();
    return () => store.setState(state);
  });
  const billing = { ...runtime.services.billing };
  const history = { ...runtime.history };

  return async () => {
    restorers.forEach((restore) => restore());
    Object.assign(runtime.services.billing, billing);
    Object.assign(runtime.history, history);
    runtime.toasts.dismiss();
    await Promise.all([
      runtime.history.deleteLocalData(),
      runtime.loops.deleteLocalData(),
      linerNotes.cache.clear(),
    ]);
    runtime.queryClient.removeQueries({ type: 'inactive' });
  };
}

async function waitForFramesAndImages(frameCount: number): Promise<void> {
  for (let index = 0; index < frameCount; index++) await new Promise(requestAnimationFrame);
  await Promise.allSettled(
    [...document.images].filter((image) => image.checkVisibility()).map((image) => image.decode()),
  );
}

export async function connectAppDriver(page: Page): Promise<AppDriver> {
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await page.getByRole('tablist').waitFor();
  await page.addStyleTag({ content: '[aria-label="Dev controls"] { display: none }' });
  const devTools = await page.context().newCDPSession(page);
  const runtime = await page.evaluateHandle(() => window.gatefoldRuntime!);
  const resetRuntime = await runtime.evaluateHandle(freezeRuntime);

  const findText = (text: string | RegExp) => page.getByText(text).filter({ visible: true }).last();
  const waitUntilRendered = () => page.evaluate(waitForFramesAndImages, LAYOUT_FRAME_COUNT);

  async function navigate(path: string) {
    await page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, path);
    await waitUntilRendered();
  }

  return {
    page,
    runtime,
    navigate,
    waitUntilRendered,
    async reset() {
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      // A screen outside the tabs unmounts them, which closes their sheets and resets their scroll.
      await navigate('/reset');
      await resetRuntime.evaluate((reset) => reset());
      await navigate('/');
    },
    async press(name) {
      await page.getByRole('button', { name }).first().click();
      await page.mouse.move(0, 0);
    },
    waitForText: (text) => findText(text).waitFor(),
    scrollToText: (text) => findText(text).evaluate((element) => element.scrollIntoView()),
    updateSettings: (changes) =>
      runtime.evaluate(({ settings }, values) => settings.update(values), changes),
    async stubRequests(pathPattern, response) {
      await page.route(
        (url) => url.origin === API_URL && pathPattern.test(url.pathname),
        async (route) => {
          if (response === 'pending') return;
          if (response === 'offline') return route.abort('internetdisconnected');
          const error = { code: 'upstream_unavailable', message: 'Stubbed failure.' };
          const result =
            response === 'serverError' ? { status: 502, json: { error } } : { json: response };
          await route.fulfill({ ...result, headers: CORS_HEADERS });
        },
      );
    },
    async setSize({ width, height, insets }) {
      await devTools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top: 0, bottom: 0, left: 0, right: 0, ...insets },
      });
      await page.setViewportSize({ width, height });
      await waitUntilRendered();
    },
  };
}
