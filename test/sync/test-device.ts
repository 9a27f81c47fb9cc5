import { randomUUID } from 'node:crypto';
import { createStore } from 'zustand';

import { NO_ENTITLEMENT } from '@/features/billing/billing';
import { createQuota } from '@/features/billing/create-quota';
import { createHistory } from '@/features/history/create-history';
import type { HistoryStorage } from '@/features/history/storage/history-storage';
import { createSettings } from '@/features/settings/create-settings';
import { createSync } from '@/features/sync/create-sync';
import { createToasts } from '@/lib/toasts';

import { createFakeNetwork } from '../fake-network';
import { createMemoryHistoryStorage } from '../history/memory-history-storage';
import { createFakeAppPresence } from '../listening/fake-app-presence';
import { createMemoryDeviceStorage } from '../memory-storage';
import type { FakeSyncServer } from './fake-sync-server';

/** Settings, quota, history and sync on in-memory storage. Needs Jest's fake timers. */
export async function createTestDevice(
  server: FakeSyncServer,
  { clockErrorMs = 0, syncOn = true } = {},
) {
  const { link, syncApi } = server.connect();
  const storage = createMemoryDeviceStorage();
  const disk = createMemoryHistoryStorage();
  const clock = { errorMs: clockErrorMs, now: () => Date.now() + clock.errorMs };
  const network = createFakeNetwork();
  let remainingWriteCount = Infinity;

  // Like a killed process, a refused write never returns.
  function guardWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    remainingWriteCount -= 1;
    return remainingWriteCount < 0 ? new Promise(() => {}) : write();
  }

  const historyStorage: HistoryStorage = {
    ...disk,
    updateRows: (ids, update) => guardWrite(() => disk.updateRows(ids, update)),
    setSyncCursor: (cursor) => guardWrite(() => disk.setSyncCursor(cursor)),
  };

  async function launchApp() {
    const settings = await createSettings(storage, clock);
    const entitlementStore = createStore(() => NO_ENTITLEMENT);
    const quota = await createQuota({ storage, clock, settings, entitlementStore });
    const history = createHistory({ historyStorage, storage, clock, createId: randomUUID });
    const toasts = createToasts();
    const sync = await createSync({
      ...{ syncApi, history, settings, quota, storage, clock, toasts },
      device: { name: 'Test phone', platform: 'ios' },
      appPresence: createFakeAppPresence(),
      network,
    });
    return { settings, quota, history, sync, toasts };
  }

  const device = {
    ...(await launchApp()),
    ...{ link, clock, storage, disk },
    reconnect() {
      link.state = 'online';
      network.emitChange(true);
    },
    async restart() {
      device.sync.stop();
      remainingWriteCount = Infinity;
      Object.assign(device, await launchApp());
    },
    /** Starts a sync, kills the app after `writeCount` history writes, and starts it again. */
    async killDuringSync(writeCount: number) {
      remainingWriteCount = writeCount;
      void device.sync.syncNow();
      await jest.advanceTimersByTimeAsync(0);
      await device.restart();
    },
  };
  device.settings.update({ syncOn });
  return device;
}

export type TestDevice = Awaited<ReturnType<typeof createTestDevice>>;
