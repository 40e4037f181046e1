import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Paywall } from '@/components/subscription/paywall';
import { useCloseScreen } from '@/components/ui/use-close-screen';
import { useHasPlus } from '@/store/subscription/entitlement';

export default function PaywallScreen(): ReactNode {
  const hasPlus = useHasPlus();
  // Plus can become active while the Terms or Privacy page covers this screen.
  const isFocused = useIsFocused();
  const closeScreen = useCloseScreen();
  useEffect(() => {
    if (hasPlus && isFocused) closeScreen();
  }, [hasPlus, isFocused, closeScreen]);
  return <Paywall />;
}
