import { useRouter } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import { useRuntime } from '@/runtime/runtime-context';

import { TvHelpSheet } from './tv-help-sheet';
import { useTvShortcut } from './use-tv-shortcut';

/** The device's side of the TV display: the shortcut, the help sheet and the return on disconnect. */
export function TvDisplayHost(): ReactElement {
  const { tvDisplay } = useRuntime();
  const router = useRouter();
  useTvShortcut(tvDisplay.toggle);
  useEffect(() => {
    // On iOS expo-splash-screen tracks only the newest root view. If the TV's root came first, the
    // device's splash screen could no longer be hidden.
    SplashScreen.hide();
    return tvDisplay.watchScreens(() => router.navigate('/tv'));
  }, [tvDisplay, router]);
  return <TvHelpSheet />;
}
