import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStackOptions } from '@/components/shell/use-stack-options';
import { useEntitlementUpdates } from '@/store/subscription/entitlement';

/** Puts the tabs under a screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };

/** These hooks re-render their component often, so they are kept apart from the navigator. */
function BackgroundUpdates(): ReactNode {
  useEntitlementUpdates();
  return null;
}

export default function MainLayout(): ReactNode {
  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <BackgroundUpdates />
    </>
  );
}
