import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { usePaywallPrompt } from '@/features/billing/use-paywall-prompt';
import { MiniPlayer } from '@/features/now-playing/mini-player';
import { useDockOffset } from '@/hooks/use-dock-inset';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { playSelectionHaptic } from '@/lib/haptics';

import { TabBar, TABS } from './tab-bar';

const MAX_DOCK_WIDTH = 420;
const NOW_PLAYING_INDEX = 0;

function Dock({
  selectedIndex,
  onSelect,
}: {
  selectedIndex: number;
  onSelect(index: number): void;
}): ReactElement | null {
  const width = Math.min(useWindowDimensions().width - 2 * SPACE.md, MAX_DOCK_WIDTH);
  const bottom = useDockOffset();
  if (useIsKeyboardVisible()) return null;
  return (
    <View style={[styles.dock, { width, bottom }]}>
      {selectedIndex !== NOW_PLAYING_INDEX && (
        <MiniPlayer onPress={() => onSelect(NOW_PLAYING_INDEX)} />
      )}
      <TabBar width={width} selectedIndex={selectedIndex} onSelect={onSelect} />
    </View>
  );
}

export function TabsLayout(): ReactElement {
  usePaywallPrompt();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <Dock
          selectedIndex={state.index}
          onSelect={(index) => {
            playSelectionHaptic();
            navigation.navigate(TABS[index].routeName);
          }}
        />
      )}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  dock: { position: 'absolute', alignSelf: 'center', gap: SPACE.sm, pointerEvents: 'box-none' },
});
