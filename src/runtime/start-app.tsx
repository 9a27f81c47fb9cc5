import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { registerTvRoot, tryStartTvWindow } from '@/features/tv-display/register-tv-root';

import { AppRoot } from './app-root';
import { createRuntime } from './create-runtime';
import type { Services } from './services';

/** Starts the app on `services`. `overlay` is drawn above every screen, with access to the runtime. */
export function startApp(services: Services, overlay?: ReactNode): void {
  if (tryStartTvWindow()) return;
  void SplashScreen.preventAutoHideAsync();
  const runtimePromise = createRuntime(services);
  registerRootComponent(() => <AppRoot runtimePromise={runtimePromise} overlay={overlay} />);
  registerTvRoot(runtimePromise);
}
