import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { ToastHost } from '@/components/ui/toast-host';
import { EnrollmentSheets } from '@/features/enrollment/enrollment-sheets';
import { useSetting } from '@/features/settings/use-setting';
import { TvDisplayHost } from '@/features/tv-display/tv-display-host';
import { useColors } from '@/hooks/use-colors';

import { StackScene } from './stack-scene';

export function RootLayout(): ReactElement {
  const colors = useColors();
  const hasCompletedOnboarding = useSetting('hasCompletedOnboarding');
  const baseTheme = colors.scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <ThemeProvider value={theme}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <StackScene>{children}</StackScene>}
      >
        <Stack.Protected guard={hasCompletedOnboarding}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasCompletedOnboarding}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="tv" options={{ animation: 'fade' }} />
      </Stack>
      <TvDisplayHost />
      <EnrollmentSheets />
      <ToastHost />
      <StatusBar style="auto" />
    </ThemeProvider>
  );
}
