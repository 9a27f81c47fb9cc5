import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { SPACE } from '@/constants/layout';
import { useEscapeKey } from '@/hooks/use-escape-key';
import { useGoBack } from '@/hooks/use-go-back';
import { usePageTitle } from '@/hooks/use-page-title';
import { AppProviders } from '@/runtime/app-providers';
import { useRuntime } from '@/runtime/runtime-context';

import { TvDisplayView } from './display/tv-display-view';
import { useTvDisplay } from './use-tv-display';

/** The TV display on the device itself. It closes when a TV takes over. */
export function TvScreen(): ReactElement {
  const runtime = useRuntime();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const isPresenting = useTvDisplay((state) => state.isPresenting);
  usePageTitle('TV display');
  useEscapeKey(goBack);
  const closeScreen = useEffectEvent(goBack);
  useEffect(() => {
    if (isPresenting) closeScreen();
  }, [isPresenting]);

  return (
    <AppProviders runtime={runtime} scheme="dark">
      <StatusBar hidden />
      <TvDisplayView insets={insets} />
      <View
        style={[styles.closeButton, { top: insets.top + SPACE.sm, right: insets.right + SPACE.md }]}
      >
        <IconButton icon="close" label="Close full screen" onPress={goBack} />
      </View>
    </AppProviders>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute' },
});
