import type { ReminderType } from '@/constants/vocabulary';
import { CARE_TYPE_ICONS, CHECK_IN_ICON } from '../ui/entry-icons';
import type { IconSource } from '../ui/icon';

export const REMINDER_TYPE_ICONS: Record<ReminderType, IconSource> = {
  checkin: CHECK_IN_ICON,
  compression: CARE_TYPE_ICONS.compression,
  elevation: CARE_TYPE_ICONS.elevation,
  appointment_prep: CARE_TYPE_ICONS.appointment,
};
