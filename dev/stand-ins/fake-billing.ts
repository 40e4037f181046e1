import type { Billing, Plan } from '@/api/device/billing';
import type { Clock } from '@/data/dates/local-time';
import type { Entitlement } from '@/data/subscription/entitlement';
import { waitForDelay } from './delay';
import { createOption, describeFault, type Option } from './option';

const SLOW_RESPONSE_MS = 4000;

const PLANS: Plan[] = [
  { id: 'plus.yearly', period: 'year', price: '$29.99' },
  { id: 'plus.monthly', period: 'month', price: '$3.99' },
];

export interface FakeBilling extends Billing {
  options: {
    /** `restorable` is a purchase that the store reports only after Restore. */
    subscription: Option<'none' | 'active' | 'restorable'>;
    /** `cancels`, `declines` and `defers` apply to purchases only. `defers` is a purchase that awaits approval. */
    store: Option<'working' | 'slow' | 'hangs' | 'unreachable' | 'cancels' | 'declines' | 'defers'>;
  };
}

export function createFakeBilling(clock: Clock): FakeBilling {
  const subscription = createOption('Subscription', ['none', 'active', 'restorable']);
  const store = createOption('Store', ['working', 'slow', 'hangs', 'unreachable', 'cancels', 'declines', 'defers']);

  async function connectToStore(): Promise<void> {
    if (store.get() === 'slow') await waitForDelay(SLOW_RESPONSE_MS);
    if (store.get() === 'hangs') await waitForDelay(Infinity);
    if (store.get() === 'unreachable') throw new Error(describeFault(store));
  }

  function readEntitlement(): Entitlement {
    return { active: subscription.get() === 'active', checkedAt: clock.getNow().toISOString() };
  }

  return {
    options: { subscription, store },
    async getPlans() {
      await connectToStore();
      return PLANS;
    },
    async purchasePlan() {
      await connectToStore();
      if (store.get() === 'cancels') return 'cancelled';
      if (store.get() === 'declines') throw new Error(describeFault(store));
      if (store.get() !== 'defers') subscription.set('active');
      return readEntitlement();
    },
    async restorePurchases() {
      await connectToStore();
      if (subscription.get() === 'restorable') subscription.set('active');
      return readEntitlement();
    },
    async getEntitlement() {
      await connectToStore();
      return readEntitlement();
    },
  };
}
