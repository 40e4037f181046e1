import type { ZodType } from 'zod';
import { MAX_REPORT_DAY_COUNT } from '@/constants/limits';
import {
  A4_PAPER,
  DEFAULT_REPORT_DAY_COUNT,
  DEFAULT_REPORT_SECTIONS,
  LETTER_PAPER,
  LETTER_REGION_CODES,
  type Paper,
} from '@/constants/report';
import { getLaterDay, getRangeEndingOn, type Day, type DayRange } from '../dates/days';
import { validateRecord, ValidationError, type FieldErrors } from '../validation';
import { reportConfigSchema, type ReportConfig } from './report-config';

/** What the user chooses for a report. */
export type ReportOptions = Pick<ReportConfig, 'start' | 'end' | 'sections'>;

/** Adds the rule that a restored configuration is exempt from. */
export function createNewConfigSchema(today: Day): ZodType<ReportConfig> {
  return reportConfigSchema.refine((config) => config.end <= today, {
    path: ['end'],
    error: 'The end date can’t be in the future.',
  });
}

/** Returns the message for each invalid field of `options`. */
export function findOptionErrors(options: ReportOptions, today: Day): FieldErrors {
  try {
    validateRecord(createNewConfigSchema(today), { ...options, id: 'draft', createdAt: `${today}T00:00:00Z` });
    return {};
  } catch (error) {
    if (error instanceof ValidationError) return error.fieldErrors;
    throw error;
  }
}

export function isSameRange(first: DayRange, second: DayRange): boolean {
  return first.start === second.start && first.end === second.end;
}

/** Starts on `visitDay` if a report can reach that far back. Without a visit, it is the default range. */
export function getRangeSinceVisit(visitDay: Day | null, today: Day): DayRange {
  if (visitDay === null) return getRangeEndingOn(today, DEFAULT_REPORT_DAY_COUNT);
  return { start: getLaterDay(visitDay, getRangeEndingOn(today, MAX_REPORT_DAY_COUNT).start), end: today };
}

export interface ReportDefaults {
  lastConfig: ReportConfig | null;
  lastVisitDay: Day | null;
}

export function getInitialOptions(
  { lastConfig, lastVisitDay }: ReportDefaults,
  today: Day,
  isSinceLastVisit: boolean,
): ReportOptions {
  const sections = lastConfig?.sections ?? [...DEFAULT_REPORT_SECTIONS];
  if (isSinceLastVisit) return { ...getRangeSinceVisit(lastVisitDay, today), sections };
  if (lastConfig) return { start: lastConfig.start, end: lastConfig.end, sections };
  return { ...getRangeEndingOn(today, DEFAULT_REPORT_DAY_COUNT), sections };
}

export function getPaper(regionCode: string | null): Paper {
  return LETTER_REGION_CODES.includes(regionCode ?? '') ? LETTER_PAPER : A4_PAPER;
}

export function getReportFileName({ start, end }: DayRange): string {
  return `Lulltide-report-${start}-to-${end}.pdf`;
}
