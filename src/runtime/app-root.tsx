import Ionicons from '@expo/vector-icons/Ionicons';
import { reloadAppAsync } from 'expo';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { RecoveryScreen } from '@/features/navigation/recovery-screen';

import { AppProviders } from './app-providers';
import type { Runtime } from './create-runtime';

interface AppRootProps {
  runtimePromise: Promise<Runtime>;
  overlay: ReactNode;
}

/** Keeps the splash screen up until the stored state has loaded, so the first frame is right. */
export function AppRoot({ runtimePromise, overlay }: AppRootProps): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime | 'loading' | 'failed'>('loading');
  useFonts(Ionicons.font);

  useEffect(() => {
    runtimePromise.then(setRuntime, (error: unknown) => {
      console.error('createRuntime failed', error);
      setRuntime('failed');
    });
  }, [runtimePromise]);

  useEffect(() => {
    if (runtime !== 'loading') SplashScreen.hide();
  }, [runtime]);

  if (runtime === 'loading') return null;
  if (runtime === 'failed') return <RecoveryScreen retry={() => reloadAppAsync()} />;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppProviders runtime={runtime}>
          <ExpoRoot context={require.context('../app')} />
          {overlay}
        </AppProviders>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
