import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { Plan } from '@/api/device/billing';
import {
  BILLING_OUTCOME_MESSAGES,
  PLANS_TIMEOUT_MS,
  PURCHASE_TIMEOUT_MS,
  RESTORE_TIMEOUT_MS,
  type BillingOutcome,
} from '@/constants/subscription';
import { useAction } from '../actions';
import { useServices } from '../services';
import { useRunWithSystemUi } from '../system-ui';
import { rejectAfterTimeout } from '../timeout';
import { useShowToast } from '../toast';
import { useEntitlementStore } from './entitlement';

/** Prices are not cached: each Paywall asks the store again. */
export function usePlansQuery(): UseQueryResult<Plan[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => rejectAfterTimeout(billing.getPlans(), PLANS_TIMEOUT_MS),
    gcTime: 0,
  });
}

export type UnsuccessfulOutcome = Exclude<BillingOutcome, 'activated'>;

type BillingRequest = { type: 'purchase'; planId: string } | { type: 'restore' };

interface BillingActions {
  purchasePlan: (planId: string) => void;
  restorePurchases: () => void;
  pendingRequest: BillingRequest['type'] | null;
}

export function isBillingFailure(outcome: BillingOutcome): boolean {
  return outcome === 'purchaseFailed' || outcome === 'restoreFailed';
}

/** Runs one purchase or restore at a time. Success shows a toast; any other outcome goes to `onUnsuccessful`. */
export function useBillingActions(onUnsuccessful: (outcome: UnsuccessfulOutcome) => void): BillingActions {
  const { billing, haptics } = useServices();
  const storeEntitlement = useEntitlementStore((state) => state.storeEntitlement);
  const runWithSystemUi = useRunWithSystemUi();
  const showToast = useShowToast();
  const [requestType, setRequestType] = useState<BillingRequest['type'] | null>(null);

  async function purchasePlan(planId: string): Promise<BillingOutcome> {
    const response = await billing.purchasePlan(planId);
    if (response === 'cancelled') return 'cancelled';
    storeEntitlement(response);
    return response.active ? 'activated' : 'unconfirmed';
  }

  async function restorePurchases(): Promise<BillingOutcome> {
    const response = await billing.restorePurchases();
    storeEntitlement(response);
    return response.active ? 'activated' : 'nothingToRestore';
  }

  // A response that arrives after the timeout still stores its entitlement.
  function sendRequest(request: BillingRequest): Promise<BillingOutcome> {
    return request.type === 'purchase'
      ? runWithSystemUi(() => rejectAfterTimeout(purchasePlan(request.planId), PURCHASE_TIMEOUT_MS)).catch(
          () => 'purchaseFailed',
        )
      : rejectAfterTimeout(restorePurchases(), RESTORE_TIMEOUT_MS).catch(() => 'restoreFailed');
  }

  const { run, isPending } = useAction(async (request: BillingRequest) => {
    setRequestType(request.type);
    const outcome = await sendRequest(request);
    if (outcome !== 'activated') return onUnsuccessful(outcome);
    haptics.playSuccess();
    showToast({ message: BILLING_OUTCOME_MESSAGES.activated });
  });

  return {
    purchasePlan: (planId) => run({ type: 'purchase', planId }),
    restorePurchases: () => run({ type: 'restore' }),
    pendingRequest: isPending ? requestType : null,
  };
}
