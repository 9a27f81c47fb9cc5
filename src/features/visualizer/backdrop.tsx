import type { ReactElement } from 'react';

import { LoopPlayer } from '@/features/loops/loop-player';
import { useIsShowingLoops } from '@/features/loops/use-loops';

import { useIsAppVisible } from './use-is-app-visible';
import { VisualizerCanvas } from './visualizer-canvas';

/** Fills its parent with the user's loops when they are on and playable, else with the visualizer. */
export function Backdrop({ isPaused = false }: { isPaused?: boolean }): ReactElement {
  const isShowingLoops = useIsShowingLoops();
  // expo-video pauses its players in the background, and does not resume them.
  const isAppVisible = useIsAppVisible();
  return isShowingLoops ? (
    <LoopPlayer isPaused={isPaused || !isAppVisible} />
  ) : (
    <VisualizerCanvas isPaused={isPaused} />
  );
}
