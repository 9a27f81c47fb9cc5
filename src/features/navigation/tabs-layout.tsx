import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackgroundFade } from '@/components/ui/background-fade';
import { MINI_PLAYER_HEIGHT, SPACE, TAB_BAR_HEIGHT } from '@/constants/layout';
import { usePaywallPrompt } from '@/features/billing/use-paywall-prompt';
import { useNowPlaying } from '@/features/listening/use-now-playing';
import { MiniPlayer } from '@/features/now-playing/mini-player';
import { useDockOffset } from '@/hooks/use-dock-inset';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { playSelectionHaptic } from '@/lib/haptics';

import { TabBar, TABS } from './tab-bar';
import { TabScene } from './tab-scene';

const MAX_BAR_WIDTH = 380;
const NOW_PLAYING_INDEX = 0;

interface DockProps {
  selectedIndex: number;
  onSelect(index: number): void;
}

/** The tab bar, with the mini player above it or, on a wide screen, beside it. */
function Dock({ selectedIndex, onSelect }: DockProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const isRow = useHasTwoColumns();
  const freeWidth = useWindowDimensions().width - insets.left - insets.right - 2 * SPACE.md;
  const width = Math.min(isRow ? (freeWidth - SPACE.sm) / 2 : freeWidth, MAX_BAR_WIDTH);
  const paddingBottom = useDockOffset();
  const hasSong = useNowPlaying(({ song }) => song !== null);
  if (useIsKeyboardVisible()) return null;
  return (
    <View style={[styles.dock, isRow && styles.row, { paddingBottom }]}>
      <BackgroundFade endFraction={0.7} />
      {selectedIndex === NOW_PLAYING_INDEX ? (
        // Holds the mini player's space, so that the tabs do not move between screens.
        isRow && hasSong && <View style={[styles.spacer, { width }]} />
      ) : (
        <MiniPlayer
          width={width}
          height={isRow ? TAB_BAR_HEIGHT : MINI_PLAYER_HEIGHT}
          onPress={() => onSelect(NOW_PLAYING_INDEX)}
        />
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
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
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
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    pointerEvents: 'box-none',
  },
  spacer: { pointerEvents: 'none' },
  row: { flexDirection: 'row-reverse' },
});
