import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import type { Runtime } from '@/runtime/create-runtime';

import { TV_ROOT_NAME } from './external-display';
import { TvRoot } from './tv-root';

/** Lets the external display mount the TV's root on `runtimePromise`. */
export function registerTvRoot(runtimePromise: Promise<Runtime>): void {
  const BoundTvRoot = (): ReactElement => <TvRoot runtimePromise={runtimePromise} />;
  AppRegistry.registerComponent(TV_ROOT_NAME, () => BoundTvRoot);
}

/** Phones run both roots on one JavaScript runtime, so the app never starts as a TV window. */
export function tryStartTvWindow(): boolean {
  return false;
}
