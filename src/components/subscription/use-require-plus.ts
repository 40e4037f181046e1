import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useHasPlus } from '@/store/subscription/entitlement';

/**
 * The gate for an action inside a free screen. The returned function runs `action` at once for a
 * subscriber. Otherwise it opens the Paywall, and runs `action` on return if the user has subscribed.
 */
export function useRequirePlus(): (action: () => void) => void {
  const hasPlus = useHasPlus();
  const pendingActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (hasPlus) pendingActionRef.current?.();
      pendingActionRef.current = null;
    }, [hasPlus]),
  );

  return (action) => {
    if (hasPlus) return action();
    pendingActionRef.current = action;
    router.navigate('/paywall');
  };
}
