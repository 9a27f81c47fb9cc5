import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MINI_PLAYER_HEIGHT, SPACE, TAB_BAR_HEIGHT, TAB_RAIL_WIDTH } from '@/constants/layout';

import { useHasTwoColumns } from './use-has-two-columns';

/** The distance from the bottom of the screen to the tab bar. */
export function useDockOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACE.ms);
}

/** The bottom padding that keeps a tab's content clear of the tab bar and the mini player. */
export function useDockInset({ hasMiniPlayer = true } = {}): number {
  const miniPlayerHeight = hasMiniPlayer ? MINI_PLAYER_HEIGHT + SPACE.sm : 0;
  const dockHeight = useHasTwoColumns() ? 0 : TAB_BAR_HEIGHT + miniPlayerHeight;
  return useDockOffset() + dockHeight + SPACE.md;
}

/** The left padding that keeps a tab's content clear of the safe area and, if shown, the tab rail. */
export function useRailInset(): number {
  const { left } = useSafeAreaInsets();
  return useHasTwoColumns() ? Math.max(left, SPACE.md) + TAB_RAIL_WIDTH : left;
}
