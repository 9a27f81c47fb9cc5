import type { ReactElement } from 'react';

import { VisualizerCanvas } from './visualizer-canvas';

export function Backdrop({ isPaused }: { isPaused?: boolean }): ReactElement {
  return <VisualizerCanvas isPaused={isPaused} />;
}
