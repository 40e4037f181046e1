import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { BILLING_OUTCOME_MESSAGES } from '@/constants/subscription';
import { isBillingFailure, useBillingActions } from '@/store/subscription/billing';
import { useHasPlus } from '@/store/subscription/entitlement';
import { useShowToast } from '@/store/toast';
import { Sheet } from '../overlay/sheet';
import { PlusBenefits } from '../subscription/plus-benefits';
import { ListCard } from '../ui/card';
import { ListRow } from '../ui/list-row';
import { Text } from '../ui/text';

export function SubscriptionCard(): ReactNode {
  const hasPlus = useHasPlus();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { restorePurchases, pendingRequest } = useBillingActions((outcome) =>
    showToast({ message: BILLING_OUTCOME_MESSAGES[outcome], isError: isBillingFailure(outcome) }),
  );
  return (
    <>
      <ListCard>
        <ListRow
          icon={Sparkles}
          title="Lulltide Plus"
          value={hasPlus ? 'Active' : 'Not active'}
          onPress={() => (hasPlus ? setIsSheetOpen(true) : router.navigate('/paywall'))}
        />
        <ListRow
          icon={RefreshCw}
          title="Restore purchases"
          value={pendingRequest ? 'Checking…' : undefined}
          onPress={restorePurchases}
        />
      </ListCard>
      {isSheetOpen && hasPlus && (
        <Sheet title="You have Lulltide Plus" onDismiss={() => setIsSheetOpen(false)}>
          <PlusBenefits />
          <Text variant="secondary">
            To change or cancel your plan, open the subscription settings of your phone’s store. Your entries stay yours
            either way.
          </Text>
        </Sheet>
      )}
    </>
  );
}
