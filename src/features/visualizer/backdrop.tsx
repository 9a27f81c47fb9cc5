import type { ReactElement } from 'react';

import { LoopPlayer } from '@/features/loops/loop-player';
import { useIsShowingLoops } from '@/features/loops/use-loops';

import { VisualizerCanvas } from './visualizer-canvas';

/** Fills its parent with the user's loops when they are on and playable, else with the visualizer. */
export function Backdrop({ isPaused = false }: { isPaused?: boolean }): ReactElement {
  const isShowingLoops = useIsShowingLoops();
  return isShowingLoops ? (
    <LoopPlayer isPaused={isPaused} />
  ) : (
    <VisualizerCanvas isPaused={isPaused} />
  );
}
