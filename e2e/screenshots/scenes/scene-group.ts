import type { AppDriver } from '../app-driver';
import type { Scheme, SizeName } from '../sizes';

/** Takes a reset app to the state to capture. */
export type Scene = (app: AppDriver) => Promise<unknown>;

/** Scenes that share one browser. */
export interface SceneGroup {
  name: string;
  /** Defaults to every size but the TV's. */
  sizes?: SizeName[];
  schemes?: Scheme[];
  scenes: Record<string, Scene>;
  /** By scene name: runs before each screenshot, to restore what a timeout or a resize has undone. */
  refreshers?: Record<string, Scene>;
}
