import * as SplashScreen from 'expo-splash-screen';
import { use, useEffect, type ReactElement } from 'react';

import { AppProviders } from '@/runtime/app-providers';
import type { Runtime } from '@/runtime/create-runtime';

import { TvDisplayView } from './display/tv-display-view';

/** The React root on the TV. It shares the device's runtime, but not its contexts or router. */
export function TvRoot({ runtimePromise }: { runtimePromise: Promise<Runtime> }): ReactElement {
  const runtime = use(runtimePromise);
  // On iOS expo-splash-screen covers every new root view.
  useEffect(() => SplashScreen.hide(), []);
  return (
    <AppProviders runtime={runtime} scheme="dark">
      <TvDisplayView />
    </AppProviders>
  );
}
