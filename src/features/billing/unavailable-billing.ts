import { NO_ENTITLEMENT, type Billing } from './billing';

/** The billing of a build without a store: it offers no plans and grants no entitlement. */
export const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: (plan) => Promise.reject(new Error(`Plan "${plan}" is not offered by this build`)),
  restore: async () => NO_ENTITLEMENT,
  getEntitlement: async () => NO_ENTITLEMENT,
};
