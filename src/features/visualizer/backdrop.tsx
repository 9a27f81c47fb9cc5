import type { ReactElement } from 'react';

import { LoopPlayer } from '@/features/loops/loop-player';
import { useIsShowingLoops } from '@/features/loops/use-loops';

import { VisualizerCanvas } from './visualizer-canvas';

/** Fills its parent with the user's loops when they are on, and otherwise with the visualizer. */
export function Backdrop({ isPaused }: { isPaused?: boolean }): ReactElement {
  return useIsShowingLoops() ? (
    <LoopPlayer isPaused={isPaused} />
  ) : (
    <VisualizerCanvas isPaused={isPaused} />
  );
}
