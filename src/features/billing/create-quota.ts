import { z } from 'zod';
import type { StoreApi } from 'zustand';

import type { Settings } from '@/features/settings/create-settings';
import type { Clock } from '@/lib/clock';
import { openPersistedStore, type DeviceStorage } from '@/lib/persisted-store';

import { isEntitlementActive, type Entitlement } from './billing';
import {
  FREE_RECORDS_PER_MONTH,
  getCountedAlbumIds,
  getLocalMonth,
  getNextMonthStartMs,
  getTrialRemainingMs,
  recordUseSchema,
  TRIAL_DURATION_MS,
  trialCheckSchema,
  upsertRecordUses,
  type QuotaStatus,
  type RecordUse,
} from './quota-rules';

const quotaStateSchema = z.object({
  recordUses: z.array(recordUseSchema),
  trial: trialCheckSchema,
});

export interface Quota {
  store: StoreApi<z.infer<typeof quotaStateSchema>>;
  getStatus(nowMs: number): QuotaStatus;
  /** Returns whether the album may be shown, and counts it when it takes a free record. */
  claimRecord(albumId: string): boolean;
  /** Like `claimRecord`, but first returns the record that `fromAlbumId` just took. */
  moveRecordUse(fromAlbumId: string, toAlbumId: string): boolean;
  /** Stores uses that sync has resolved; each replaces the local one of its album and month. */
  mergeRecordUses(uses: RecordUse[]): void;
  /** Calls `listener` when the uses, the trial or the entitlement change. */
  subscribe(listener: () => void): () => void;
  /** Keeps this month's uses, so that deleting data does not reset the limit. */
  deleteLocalData(): void;
}

interface QuotaDependencies {
  storage: DeviceStorage;
  clock: Clock;
  settings: Settings;
  entitlementStore: StoreApi<Entitlement>;
}

export async function createQuota({
  storage,
  clock,
  settings,
  entitlementStore,
}: QuotaDependencies): Promise<Quota> {
  const store = await openPersistedStore(storage, {
    key: 'quota',
    version: 1,
    schema: quotaStateSchema,
    initialState: {
      recordUses: [],
      trial: { checkedAtMs: clock.now(), remainingMs: TRIAL_DURATION_MS },
    },
  });
  let lastCountedUse: RecordUse | null = null;

  const getRemainingMs = (nowMs: number): number =>
    getTrialRemainingMs(settings.store.getState().firstLaunchAt, store.getState().trial, nowMs);

  function saveTrialCheck(): void {
    if (store.getState().trial.remainingMs === 0) return;
    const nowMs = clock.now();
    store.setState({ trial: { checkedAtMs: nowMs, remainingMs: getRemainingMs(nowMs) } });
  }

  function getStatus(nowMs: number): QuotaStatus {
    const { recordUses } = store.getState();
    if (isEntitlementActive(entitlementStore.getState(), nowMs)) return { kind: 'subscribed' };
    const remainingMs = getRemainingMs(nowMs);
    if (remainingMs > 0) return { kind: 'trial', endsAtMs: nowMs + remainingMs };
    const usedCount = getCountedAlbumIds(recordUses, nowMs).length;
    return { kind: 'free', usedCount, resetsAtMs: getNextMonthStartMs(nowMs) };
  }

  function mergeRecordUses(uses: RecordUse[]): void {
    store.setState({ recordUses: upsertRecordUses(store.getState().recordUses, uses) });
  }

  function claimRecord(albumId: string): boolean {
    saveTrialCheck();
    const nowMs = clock.now();
    if (lastCountedUse?.albumId !== albumId) lastCountedUse = null;
    if (getStatus(nowMs).kind !== 'free') return true;
    const countedAlbumIds = getCountedAlbumIds(store.getState().recordUses, nowMs);
    if (countedAlbumIds.includes(albumId)) return true;
    if (countedAlbumIds.length >= FREE_RECORDS_PER_MONTH) return false;

    const usedAt = new Date(nowMs).toISOString();
    const month = getLocalMonth(nowMs);
    lastCountedUse = { albumId, month, firstUsedAt: usedAt, deleted: false, updatedAt: usedAt };
    mergeRecordUses([lastCountedUse]);
    return true;
  }

  saveTrialCheck();
  return {
    store,
    getStatus,
    claimRecord,
    mergeRecordUses,
    moveRecordUse(fromAlbumId, toAlbumId) {
      if (fromAlbumId !== toAlbumId && lastCountedUse?.albumId === fromAlbumId) {
        const updatedAt = new Date(clock.now()).toISOString();
        mergeRecordUses([{ ...lastCountedUse, deleted: true, updatedAt }]);
      }
      return claimRecord(toAlbumId);
    },
    subscribe(listener) {
      const unsubscribers = [store, entitlementStore].map((source) => source.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    deleteLocalData() {
      const month = getLocalMonth(clock.now());
      const { recordUses } = store.getState();
      store.setState({ recordUses: recordUses.filter((use) => use.month === month) });
    },
  };
}
