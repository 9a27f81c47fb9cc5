import { z } from 'zod';
import type { StoreApi } from 'zustand';

import { ApiError } from '@/lib/api/request-data';
import { openPersistedStore, type DeviceStorage } from '@/lib/persisted-store';

const syncStateSchema = z.object({
  lastSyncedAt: z.number().nullable(),
  /** The user turned sync on, and the server has not been told yet. */
  needsRegistration: z.boolean(),
  problem: z.enum(['offline', 'failed', 'storageFull', 'unlinked']).nullable(),
});

export type SyncState = z.infer<typeof syncStateSchema>;
export type SyncProblem = NonNullable<SyncState['problem']>;

export const INITIAL_SYNC_STATE: SyncState = {
  lastSyncedAt: null,
  needsRegistration: false,
  problem: null,
};

export function openSyncState(storage: DeviceStorage): Promise<StoreApi<SyncState>> {
  return openPersistedStore(storage, {
    key: 'sync',
    version: 1,
    schema: syncStateSchema,
    initialState: INITIAL_SYNC_STATE,
  });
}

export function classifyError(error: unknown): SyncProblem {
  if (!(error instanceof ApiError)) return 'failed';
  if (error.status === null) return 'offline';
  return error.status === 401 ? 'unlinked' : 'failed';
}
