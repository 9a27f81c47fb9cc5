import { addMonths, addYears } from 'date-fns';
import { createStore, type StoreApi } from 'zustand';

import {
  entitlementSchema,
  NO_ENTITLEMENT,
  type Billing,
  type Entitlement,
  type Plan,
} from '@/features/billing/billing';
import type { Clock } from '@/lib/clock';
import type { KeyValueStorage } from '@/lib/persisted-store';

const STORAGE_KEY = 'fake-billing';
const SLOW_CALL_MS = 4000;
const PLANS: Plan[] = [
  { id: 'yearly', price: '$24.99' },
  { id: 'monthly', price: '$2.99' },
];

export type FakeBillingBehavior = 'succeed' | 'fail' | 'cancel' | 'slow';

export interface FakeBilling extends Billing {
  behaviorStore: StoreApi<{ behavior: FakeBillingBehavior }>;
  expireSubscription(): Promise<void>;
}

/** A sandbox store that grants purchases instantly, unless `behavior` says otherwise. */
export function createFakeBilling(storage: KeyValueStorage, clock: Clock): FakeBilling {
  const behaviorStore: FakeBilling['behaviorStore'] = createStore(() => ({ behavior: 'succeed' }));

  async function simulateStoreCall(): Promise<void> {
    const { behavior } = behaviorStore.getState();
    if (behavior === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_CALL_MS));
    if (behavior === 'fail') throw new Error('Fake billing behavior is "fail"');
  }

  async function getEntitlement(): Promise<Entitlement> {
    const text = await storage.getItem(STORAGE_KEY);
    return text === null ? NO_ENTITLEMENT : entitlementSchema.parse(JSON.parse(text));
  }

  return {
    behaviorStore,
    getEntitlement,
    getPlans: async () => PLANS,
    async purchase(plan) {
      await simulateStoreCall();
      if (behaviorStore.getState().behavior === 'cancel') return { outcome: 'cancelled' };
      const addPeriods = plan === 'monthly' ? addMonths : addYears;
      const expiresAt = addPeriods(clock.now(), 1).toISOString();
      const entitlement = { active: true, plan, expiresAt };
      await storage.setItem(STORAGE_KEY, JSON.stringify(entitlement));
      return { outcome: 'purchased', entitlement };
    },
    async restore() {
      await simulateStoreCall();
      return getEntitlement();
    },
    expireSubscription: () => storage.removeItem(STORAGE_KEY),
  };
}
