import { z } from 'zod';

export const entitlementSchema = z.object({
  active: z.boolean(),
  plan: z.enum(['monthly', 'yearly']).nullable(),
  expiresAt: z.iso.datetime().nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type PlanId = NonNullable<Entitlement['plan']>;

export interface Plan {
  id: PlanId;
  /** The store's localised price for one period. */
  price: string;
}

export type PurchaseResult =
  { outcome: 'purchased'; entitlement: Entitlement } | { outcome: 'cancelled' };

/** Every method rejects when the store refuses or cannot be reached. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  purchase(plan: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export const NO_ENTITLEMENT: Entitlement = { active: false, plan: null, expiresAt: null };

export function isEntitlementActive({ active, expiresAt }: Entitlement, nowMs: number): boolean {
  return active && (expiresAt === null || Date.parse(expiresAt) > nowMs);
}
