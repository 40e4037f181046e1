import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { Day } from '@/data/dates/days';
import { readClock } from '@/data/dates/local-time';
import { useOnNotificationTap } from '@/store/reminders/notifications';
import { useServices } from '@/store/services';
import { useDismissPortals } from '../overlay/portal';

/**
 * Opens the screen of a tapped notification. Editors are pushed, because navigating to the route that is
 * already open would only change its parameters and leave its draft on screen.
 */
export function useNotificationNavigation(): void {
  const { clock } = useServices();
  const dismissPortals = useDismissPortals();
  const pathname = usePathname();
  const params = useGlobalSearchParams<{ day?: string; type?: string }>();
  // An editor without a `day` parameter keeps the day on which it opened.
  const shownDayRef = useRef<Day | null>(null);
  useEffect(() => {
    shownDayRef.current = params.day ?? readClock(clock).today;
  }, [pathname, params.day, clock]);

  useOnNotificationTap((reminderType) => {
    dismissPortals();
    const { today: day } = readClock(clock);
    const isShownForToday = (editorPathname: string): boolean =>
      pathname === editorPathname && shownDayRef.current === day;
    switch (reminderType) {
      case 'checkin':
        if (!isShownForToday('/check-in')) router.push({ pathname: '/check-in', params: { day } });
        break;
      case 'elevation':
        if (isShownForToday('/care') && params.type === 'elevation') break;
        router.push({ pathname: '/care', params: { type: 'elevation', day } });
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
