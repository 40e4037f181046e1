import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useNotificationNavigation } from '@/components/reminders/use-notification-navigation';
import { useStackOptions } from '@/components/shell/use-stack-options';
import { useNotificationUpdates } from '@/store/reminders/notifications';
import { useEntitlementUpdates } from '@/store/subscription/entitlement';

/** Puts the tabs under a screen that a link opens directly. */
export const unstable_settings = { anchor: '(tabs)' };

/** These hooks re-render their component often, so they are kept apart from the navigator. */
function BackgroundUpdates(): ReactNode {
  useEntitlementUpdates();
  useNotificationUpdates();
  useNotificationNavigation();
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
