import { createRoot } from 'react-dom/client';

import type { Runtime } from '@/runtime/create-runtime';

import { TV_ROOT_NAME } from './external-display';
import { TvWindow } from './tv-window';

declare global {
  interface Window {
    gatefoldRuntime?: Promise<Runtime>;
  }
}

/** Lets the TV window read `runtimePromise` through `window.opener`. */
export function registerTvRoot(runtimePromise: Promise<Runtime>): void {
  window.gatefoldRuntime = runtimePromise;
}

/**
 * Renders the TV display and returns true when this page is the TV window.
 *
 * The window loads the bundle again in place of receiving a portal, so that it has its own
 * animation frames and keeps drawing while the app's window is covered or minimised.
 */
export function tryStartTvWindow(): boolean {
  if (window.name !== TV_ROOT_NAME) return false;
  const runtimePromise = (window.opener as Window | null)?.gatefoldRuntime;
  const container = document.getElementById('root');
  if (runtimePromise === undefined || container === null) return false;

  const root = createRoot(container);
  root.render(<TvWindow runtimePromise={runtimePromise} />);
  // Unmounting removes this window's listeners from the opener's stores.
  window.addEventListener('pagehide', () => root.unmount());
  return true;
}
