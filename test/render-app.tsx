import { act, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { SettingsValues } from '@/features/settings/settings-schema';
import { AppProviders } from '@/runtime/app-providers';
import { createRuntime, type Runtime } from '@/runtime/create-runtime';

import { createTestServices, type TestServices } from './create-test-services';

export const TEST_START_TIME = new Date(2027, 4, 20, 19, 0);

interface RenderAppOptions {
  /** Pass the services of an earlier render to simulate a restart. */
  services?: TestServices;
  settings?: Partial<SettingsValues>;
  initialUrl?: string;
}

const runtimes: Runtime[] = [];

beforeEach(() => jest.useFakeTimers({ now: TEST_START_TIME }));
afterEach(() => runtimes.splice(0).forEach((runtime) => runtime.stop()));

/** Advances the clock, running the timers and promises that fall due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes on stand-in services, past onboarding unless `settings` says otherwise. */
export async function renderApp({
  services = createTestServices(),
  settings,
  initialUrl = '/',
}: RenderAppOptions = {}) {
  const runtime = await createRuntime(services);
  runtimes.push(runtime);
  runtime.settings.update({ hasCompletedOnboarding: true, ...settings });

  const wrapper = ({ children }: { children: ReactNode }) => (
    <GestureHandlerRootView>
      <AppProviders runtime={runtime}>{children}</AppProviders>
    </GestureHandlerRootView>
  );
  renderRouter('src/app', { initialUrl, wrapper });
  await advanceTime(0);
  return { runtime, services };
}
