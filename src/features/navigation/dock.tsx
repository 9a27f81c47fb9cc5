import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackgroundFade } from '@/components/ui/background-fade';
import { SPACE } from '@/constants/layout';
import { MiniPlayer } from '@/features/now-playing/mini-player';
import { useDockOffset, useRailInset } from '@/hooks/use-dock-inset';
import { useHasTwoColumns } from '@/hooks/use-has-two-columns';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';

import { TabBar } from './tab-bar';

const MAX_BAR_WIDTH = 400;
const RAIL_HEIGHT = 296;
const NOW_PLAYING_INDEX = 0;

interface DockProps {
  selectedIndex: number;
  onSelect(index: number): void;
}

function TabRail(tabProps: DockProps): ReactElement {
  return (
    <View style={[styles.rail, { width: useRailInset() }]}>
      <TabBar length={RAIL_HEIGHT} isVertical {...tabProps} />
    </View>
  );
}

function BottomDock(tabProps: DockProps): ReactElement | null {
  const { left, right } = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width - left - right - 2 * SPACE.md, MAX_BAR_WIDTH);
  const paddingBottom = useDockOffset();
  if (useIsKeyboardVisible()) return null;
  return (
    <View style={[styles.bottomDock, { paddingBottom }]}>
      <BackgroundFade endFraction={0.7} />
      {tabProps.selectedIndex !== NOW_PLAYING_INDEX && (
        <MiniPlayer width={width} onPress={() => tabProps.onSelect(NOW_PLAYING_INDEX)} />
      )}
      <TabBar length={width} {...tabProps} />
    </View>
  );
}

/** The tab bar below the mini player or, on a wide screen, a rail of tabs on the left. */
export function Dock(tabProps: DockProps): ReactElement {
  return useHasTwoColumns() ? <TabRail {...tabProps} /> : <BottomDock {...tabProps} />;
}

const styles = StyleSheet.create({
  rail: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    bottom: 0,
    left: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  bottomDock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    gap: SPACE.sm,
    paddingTop: SPACE.md,
    pointerEvents: 'box-none',
  },
});
