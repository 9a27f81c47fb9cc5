import { fireEvent, screen } from '@testing-library/react-native';
import { act, renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppProviders } from '@/runtime/app-providers';

import { startRuntime, type RuntimeOptions } from './start-runtime';

/** Advances the clock, running the timers and promises that fall due. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the button, and lets the sheet or the request that it starts finish. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(500);
}

/** Renders the real routes on stand-in services, past onboarding unless `settings` says otherwise. */
export async function renderApp({
  initialUrl = '/',
  ...options
}: RuntimeOptions & { initialUrl?: string } = {}) {
  const { runtime, services } = await startRuntime(options);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <GestureHandlerRootView>
      <AppProviders runtime={runtime}>{children}</AppProviders>
    </GestureHandlerRootView>
  );
  renderRouter('src/app', { initialUrl, wrapper });
  await advanceTime(0);
  return { runtime, services };
}
