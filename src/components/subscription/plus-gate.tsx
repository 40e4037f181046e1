import type { ReactNode } from 'react';
import { useEntitlementStore, useHasPlus } from '@/store/subscription/entitlement';
import { LoadingState } from '../ui/query-view';
import { Screen } from '../ui/screen';
import { Paywall } from './paywall';

interface PlusGateProps {
  /** Set to false for content that is free, such as a routine that is not premium. */
  isRequired?: boolean;
  children: ReactNode;
}

/** Shows the Paywall in place of a screen's `children`, which appear as soon as the user has Plus. */
export function PlusGate({ isRequired = true, children }: PlusGateProps): ReactNode {
  const hasPlus = useHasPlus();
  const isCacheLoaded = useEntitlementStore((state) => state.isCacheLoaded);
  if (hasPlus || !isRequired) return children;
  if (isCacheLoaded) return <Paywall />;
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}
