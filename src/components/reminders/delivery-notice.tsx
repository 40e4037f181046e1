import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import {
  useDeliveryProblem,
  useOpenSystemSettings,
  useRequestPermission,
  useRetryScheduling,
} from '@/store/reminders/notifications';
import { Notice } from '../ui/notice';

/** Says why reminders may not arrive, and offers the way to fix it. */
export function DeliveryNotice({ hasEnabledReminder }: { hasEnabledReminder: boolean }): ReactNode {
  const problem = useDeliveryProblem();
  const retry = useRetryScheduling();
  const permissionRequest = useRequestPermission();
  const systemSettings = useOpenSystemSettings();

  if (problem === 'schedulingFailed') {
    return (
      <Notice
        icon={CircleAlert}
        title="Your phone didn’t update your reminders"
        message="They’re saved here, but may not arrive as shown."
        actions={[{ label: 'Try again', onPress: retry.run }]}
      />
    );
  }
  // Saving the first reminder shows the permission prompt, so there is nothing to say before then.
  if (problem === null || (problem === 'undetermined' && !hasEnabledReminder)) return null;
  const action =
    problem === 'denied'
      ? { label: 'Open phone settings', onPress: systemSettings.run }
      : { label: 'Allow notifications', onPress: permissionRequest.run };
  return (
    <Notice
      icon={BellOff}
      title="Notifications are turned off"
      message="Your reminders can’t reach you."
      actions={[action]}
    />
  );
}
