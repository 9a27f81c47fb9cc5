import { TamaguiProvider } from '@tamagui/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ColorScheme } from '@/constants/colors';
import { tamaguiConfig } from '@/constants/tamagui-config';
import { useColorTransition } from '@/hooks/use-color-transition';
import { ColorsContext } from '@/hooks/use-colors';
import { deriveColors } from '@/lib/derive-colors';

import type { Runtime } from './create-runtime';
import { RuntimeContext } from './runtime-context';

interface AppProvidersProps {
  runtime: Runtime;
  /** Overrides the system's scheme. */
  scheme?: ColorScheme;
  children: ReactNode;
}

export function AppProviders({ runtime, scheme, children }: AppProvidersProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const palette = useStore(
    runtime.listening.nowPlayingStore,
    useShallow(({ album }) => (album?.artUrl ? album.palette : null)),
  );
  const targetColors = useMemo(
    () => deriveColors(palette, scheme ?? systemScheme),
    [palette, scheme, systemScheme],
  );
  const colors = useColorTransition(targetColors);
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <TamaguiProvider config={tamaguiConfig} defaultTheme="base">
          <ColorsContext value={colors}>{children}</ColorsContext>
        </TamaguiProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
