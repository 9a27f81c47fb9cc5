import type { StoreApi } from 'zustand';

import type { AppPresence } from '@/features/listening/devices/app-presence';
import type { Clock } from '@/lib/clock';
import { openPersistedStore, type DeviceStorage } from '@/lib/persisted-store';

import {
  entitlementSchema,
  isEntitlementActive,
  NO_ENTITLEMENT,
  type Billing,
  type Entitlement,
  type PlanId,
  type PurchaseResult,
} from './billing';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

export interface Subscription {
  /** The last entitlement that billing reported. It is stored, so it holds while offline. */
  store: StoreApi<Entitlement>;
  purchase(plan: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  refreshEntitlement(): Promise<void>;
  stop(): void;
}

export async function createSubscription(
  billing: Billing,
  storage: DeviceStorage,
  appPresence: AppPresence,
  clock: Clock,
): Promise<Subscription> {
  const store = await openPersistedStore(storage, {
    key: 'entitlement',
    version: 1,
    schema: entitlementSchema,
    initialState: NO_ENTITLEMENT,
  });

  async function refreshEntitlement(): Promise<void> {
    const previousEntitlement = store.getState();
    try {
      const entitlement = await billing.getEntitlement();
      // A purchase that finished during this call is newer than its result.
      if (store.getState() === previousEntitlement) store.setState(entitlement);
    } catch (error) {
      console.warn('Billing.getEntitlement failed; the stored entitlement applies', error);
    }
  }

  // A store renews without telling the app, which may stay in the foreground for weeks.
  function refreshExpiredEntitlement(): void {
    const entitlement = store.getState();
    const hasExpired = entitlement.active && !isEntitlementActive(entitlement, clock.now());
    if (hasExpired) void refreshEntitlement();
  }

  void refreshEntitlement();
  const timer = setInterval(refreshExpiredEntitlement, EXPIRY_CHECK_INTERVAL_MS);
  const unsubscribe = appPresence.subscribe(() => {
    if (appPresence.isInForeground()) void refreshEntitlement();
  });

  return {
    store,
    refreshEntitlement,
    async purchase(plan) {
      const result = await billing.purchase(plan);
      if (result.outcome === 'purchased') store.setState(result.entitlement);
      return result;
    },
    async restore() {
      const entitlement = await billing.restore();
      store.setState(entitlement);
      return entitlement;
    },
    stop() {
      clearInterval(timer);
      unsubscribe();
    },
  };
}
