import { TamaguiProvider } from '@tamagui/core';
import type { ReactElement } from 'react';
import { ScrollView, useColorScheme } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { TintedBackground } from '@/components/ui/tinted-background';
import { BASE_COLORS } from '@/constants/colors';
import { tamaguiConfig } from '@/constants/tamagui-config';
import { ColorsContext } from '@/hooks/use-colors';

/** Shown after a render error or a failed start, so it relies on no provider above it. */
export function RecoveryScreen({ retry }: { retry(): unknown }): ReactElement {
  const colors = BASE_COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme="base">
      <ColorsContext value={colors}>
        <TintedBackground />
        <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
          <EmptyState
            icon="alert"
            title="Something went wrong"
            headingLevel={1}
            message="Your history and settings are safe."
          >
            <Button label="Try again" onPress={retry} />
          </EmptyState>
        </ScrollView>
      </ColorsContext>
    </TamaguiProvider>
  );
}
