import { z } from 'zod';
import { AREAS } from '@/constants/vocabulary';
import { idSchema, instantSchema, shortTextSchema } from '../field-schemas';

/** The garment being worn now. The database holds at most one. */
export const wearTimerSchema = z.object({
  id: idSchema,
  startedAt: instantSchema,
  garmentId: idSchema,
  garment: shortTextSchema,
  area: z.enum(AREAS),
});

export type WearTimer = z.infer<typeof wearTimerSchema>;
