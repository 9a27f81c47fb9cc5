import createClient from 'openapi-fetch';

import type { paths } from '@/lib/api/schema';
import { systemClock } from '@/lib/clock';

import { createFakeBilling } from '../dev/billing/fake-billing';
import { createFakeNetwork } from './fake-network';
import { createFakeServer } from './fake-server';
import { createFakeFileSharing } from './history/fake-file-sharing';
import { createMemoryHistoryStorage } from './history/memory-history-storage';
import { createFakeAppPresence } from './listening/fake-app-presence';
import { createFakeMicrophone } from './listening/fake-microphone';
import { createFakeLoopMedia } from './loops/fake-loop-media';
import { createMemoryKeyValueStorage } from './memory-storage';
import { createFakeExternalDisplay } from './tv-display/fake-external-display';

const API_BASE_URL = 'http://localhost';

/** Stand-ins for every service, and the fake server behind `api`. Jest's fake timers drive the clock. */
export function createTestServices() {
  const server = createFakeServer();
  const keyValueStorage = createMemoryKeyValueStorage();
  return {
    server,
    api: createClient<paths>({ baseUrl: API_BASE_URL, fetch: server.fetch }),
    apiBaseUrl: API_BASE_URL,
    appPresence: createFakeAppPresence(),
    billing: createFakeBilling(keyValueStorage, systemClock),
    clock: systemClock,
    fileSharing: createFakeFileSharing(),
    externalDisplay: createFakeExternalDisplay(),
    historyStorage: createMemoryHistoryStorage(),
    keyValueStorage,
    loopMedia: createFakeLoopMedia(),
    microphone: createFakeMicrophone(),
    network: createFakeNetwork(),
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
