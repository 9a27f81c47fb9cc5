import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MINI_PLAYER_HEIGHT, SPACE, TAB_BAR_HEIGHT } from '@/constants/layout';

import { useHasTwoColumns } from './use-has-two-columns';

/** The distance from the bottom of the screen to the tab bar. */
export function useDockOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACE.ms);
}

/** The bottom padding that keeps a tab's content clear of the tab bar and the mini player. */
export function useDockInset({ hasMiniPlayer = true } = {}): number {
  const isMiniPlayerAbove = !useHasTwoColumns() && hasMiniPlayer;
  const miniPlayerSpace = isMiniPlayerAbove ? MINI_PLAYER_HEIGHT + SPACE.sm : 0;
  return useDockOffset() + TAB_BAR_HEIGHT + miniPlayerSpace + SPACE.md;
}
