import { useEffect, type ReactNode } from 'react';
import { Paywall } from '@/components/subscription/paywall';
import { useCloseScreen } from '@/components/ui/use-close-screen';
import { useHasPlus } from '@/store/subscription/entitlement';

export default function PaywallScreen(): ReactNode {
  const hasPlus = useHasPlus();
  const closeScreen = useCloseScreen();
  useEffect(() => {
    if (hasPlus) closeScreen();
  }, [hasPlus, closeScreen]);
  return <Paywall />;
}
