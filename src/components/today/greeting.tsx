import type { ReactNode } from 'react';
import { getTime, type Time } from '@/data/dates/local-time';
import { useDateFormatter } from '@/store/formatting';
import { useNow } from '@/store/now';
import { SettingsButton } from '../shell/settings-button';
import { TabTitle } from '../ui/header';

function getGreeting(time: Time): string {
  if (time < '05:00') return 'Hello';
  if (time < '12:00') return 'Good morning';
  return time < '18:00' ? 'Good afternoon' : 'Good evening';
}

export function Greeting(): ReactNode {
  const { today, localDateTime } = useNow();
  const formatter = useDateFormatter();
  return (
    <TabTitle
      overline={formatter.formatLongDay(today)}
      title={getGreeting(getTime(localDateTime))}
      trailing={<SettingsButton />}
    />
  );
}
