import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStackOptions } from '@/components/shell/use-stack-options';
import { useEntitlementUpdates } from '@/store/subscription/entitlement';

/** Puts the tabs under a screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  useEntitlementUpdates();
  return <Stack screenOptions={useStackOptions()} />;
}
