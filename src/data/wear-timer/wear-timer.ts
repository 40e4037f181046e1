import { z } from 'zod';
import { AREAS } from '@/constants/vocabulary';
import { toLocalDateTime } from '../dates/local-time';
import { idSchema, instantSchema, shortTextSchema } from '../field-schemas';

function isTimeZone(timeZone: string): boolean {
  try {
    toLocalDateTime(new Date(0), timeZone);
    return true;
  } catch {
    return false;
  }
}

/** The garment being worn now. The database holds at most one. */
export const wearTimerSchema = z.object({
  id: idSchema,
  startedAt: instantSchema,
  /** The zone at the start, which decides the days that the hours belong to. */
  timeZone: z.string().refine(isTimeZone, 'Unknown time zone.'),
  garmentId: idSchema,
  garment: shortTextSchema,
  area: z.enum(AREAS),
});

export type WearTimer = z.infer<typeof wearTimerSchema>;
