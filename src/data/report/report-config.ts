import { z } from 'zod';
import { MAX_REPORT_DAY_COUNT } from '@/constants/limits';
import { REPORT_SECTIONS } from '@/constants/vocabulary';
import { countDays } from '../dates/days';
import { daySchema, END_BEFORE_START_MESSAGE, idSchema, instantSchema } from '../field-schemas';

export const reportConfigSchema = z
  .object({
    id: idSchema,
    start: daySchema,
    end: daySchema,
    sections: z.array(z.enum(REPORT_SECTIONS)).min(1, 'Choose at least one section.'),
    createdAt: instantSchema,
  })
  .refine((config) => config.end >= config.start, {
    path: ['end'],
    error: END_BEFORE_START_MESSAGE,
  })
  .refine((config) => countDays(config) <= MAX_REPORT_DAY_COUNT, {
    path: ['start'],
    error: `A report covers up to ${MAX_REPORT_DAY_COUNT} days.`,
  });

export type ReportConfig = z.infer<typeof reportConfigSchema>;
