import type { ReactElement } from 'react';

import type { Runtime } from '@/runtime/create-runtime';

import { TvRoot } from './tv-root';

export function TvWindow({ runtimePromise }: { runtimePromise: Promise<Runtime> }): ReactElement {
  return <TvRoot runtimePromise={runtimePromise} />;
}
