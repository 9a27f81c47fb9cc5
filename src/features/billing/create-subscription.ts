import type { StoreApi } from 'zustand';

import type { AppPresence } from '@/features/listening/devices/app-presence';
import { openPersistedStore, type DeviceStorage } from '@/lib/persisted-store';

import {
  entitlementSchema,
  NO_ENTITLEMENT,
  type Billing,
  type Entitlement,
  type PlanId,
  type PurchaseResult,
} from './billing';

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

  void refreshEntitlement();
  const stop = appPresence.subscribe(() => {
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
    stop,
  };
}
