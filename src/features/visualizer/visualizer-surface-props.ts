import type { Scene } from './rendering/renderer';

export interface VisualizerSurfaceProps {
  scene: Scene;
  /** While false, the last frame stays and neither drawing nor audio analysis runs. */
  isRunning: boolean;
  /** Called when the device cannot draw. The surface then stays empty. */
  onError(message: string): void;
}
