import type { Entitlement } from '@/data/subscription/entitlement';

export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store, in the user's currency. */
  price: string;
}

/**
 * Every method rejects when the store is unreachable or the request fails. An entitlement's
 * `checkedAt` is the phone's time, because the app compares it with the phone's clock.
 */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Resolves to an inactive entitlement while the purchase awaits approval. */
  purchasePlan(planId: string): Promise<Entitlement | 'cancelled'>;
  restorePurchases(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new Error('Billing has no store adapter'));
}

/** The app links no billing library, so the store is always unavailable in a release. */
export const unavailableBilling: Billing = {
  getPlans: rejectAsUnavailable,
  purchasePlan: rejectAsUnavailable,
  restorePurchases: rejectAsUnavailable,
  getEntitlement: rejectAsUnavailable,
};
