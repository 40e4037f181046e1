import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useToday } from '@/store/now';
import { useOnNotificationTap } from '@/store/reminders/notifications';

/**
 * Opens the screen of a tapped notification. Editors are pushed, because navigating to the route that is
 * already open would replace its parameters, and with them its draft.
 */
export function useNotificationNavigation(): void {
  const pathname = usePathname();
  const params = useGlobalSearchParams<{ day?: string; type?: string }>();
  const today = useToday();

  useOnNotificationTap((reminderType) => {
    const isForToday = (params.day ?? today) === today;
    switch (reminderType) {
      case 'checkin':
        if (!(pathname === '/check-in' && isForToday)) router.push('/check-in');
        break;
      case 'elevation':
        if (!(pathname === '/care' && params.type === 'elevation' && isForToday)) router.push('/care?type=elevation');
        break;
      case 'appointment_prep':
        router.navigate('/appointment');
        break;
      case 'compression':
        // An editor with changes asks before it is dismissed.
        if (router.canDismiss()) router.dismissTo('/');
        else router.navigate('/');
    }
  });
}
