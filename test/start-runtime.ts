import type { SettingsValues } from '@/features/settings/settings-schema';
import { createRuntime, type Runtime } from '@/runtime/create-runtime';

import { createTestServices, type TestServices } from './create-test-services';

export const TEST_START_TIME = new Date(2027, 4, 20, 19, 0);
export const EXPIRED_TRIAL = { firstLaunchAt: '2027-01-01T00:00:00.000Z' };

export interface RuntimeOptions {
  /** Pass the services of an earlier runtime to simulate a restart. */
  services?: TestServices;
  settings?: Partial<SettingsValues>;
}

const runtimesByServices = new Map<TestServices, Runtime>();

beforeEach(() => jest.useFakeTimers({ now: TEST_START_TIME }));
afterEach(() => {
  runtimesByServices.forEach((runtime) => runtime.stop());
  runtimesByServices.clear();
});

/** Starts the real runtime on stand-in services, past onboarding unless `settings` says otherwise. */
export async function startRuntime({
  services = createTestServices(),
  settings,
}: RuntimeOptions = {}) {
  runtimesByServices.get(services)?.stop();
  const runtime = await createRuntime(services);
  runtimesByServices.set(services, runtime);
  runtime.settings.update({ hasCompletedOnboarding: true, ...settings });
  return { runtime, services };
}
