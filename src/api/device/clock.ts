import { getCalendars } from 'expo-localization';
import type { Clock } from '@/data/dates/local-time';

export const deviceClock: Clock = {
  getNow: () => new Date(),
  // Read on every call, because the zone changes when the user travels.
  getTimeZone: () => getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
