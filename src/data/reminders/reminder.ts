import { z } from 'zod';
import { REMINDER_TYPES } from '@/constants/vocabulary';
import { hasNoDuplicates, idSchema, timeSchema } from '../field-schemas';

export const reminderSchema = z
  .object({
    id: idSchema,
    type: z.enum(REMINDER_TYPES),
    time: timeSchema,
    /** 1 is Monday and 7 is Sunday. Empty for `appointment_prep`, which follows appointments. */
    weekdays: z.array(z.int().min(1).max(7)).refine(hasNoDuplicates, 'Choose each day only once.'),
    enabled: z.boolean(),
  })
  .refine((reminder) => reminder.type === 'appointment_prep' || reminder.weekdays.length > 0, {
    path: ['weekdays'],
    error: 'Choose at least one day.',
  })
  .refine((reminder) => reminder.type !== 'appointment_prep' || reminder.weekdays.length === 0, {
    path: ['weekdays'],
    error: 'An appointment reminder has no weekdays.',
  });

export type Reminder = z.infer<typeof reminderSchema>;
