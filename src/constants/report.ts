import { MAX_REPORT_DAY_COUNT } from './limits';
import type { ReportSection } from './vocabulary';

export const REPORT_SECTION_LABELS: Record<ReportSection, string> = {
  symptoms: 'Symptoms summary',
  flares: 'Flare list',
  triggers: 'Trigger counts',
  compression: 'Compression',
  careLog: 'Care log',
  notes: 'Notes',
  questions: 'Appointment questions',
  careRecord: 'Care record',
};

export const DEFAULT_REPORT_SECTIONS: readonly ReportSection[] = [
  'symptoms',
  'flares',
  'triggers',
  'compression',
  'careLog',
  'questions',
];

export const DEFAULT_REPORT_DAY_COUNT = 30;

export const REPORT_PRESETS = [
  { label: '30 days', dayCount: DEFAULT_REPORT_DAY_COUNT },
  { label: '90 days', dayCount: 90 },
];

export const CARE_RECORD_PRESETS = [
  { label: '3 months', dayCount: 90 },
  { label: '6 months', dayCount: 183 },
  { label: '12 months', dayCount: MAX_REPORT_DAY_COUNT },
];

/** In points, of which an inch has 72. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

export const LETTER_PAPER: Paper = { width: 612, height: 792, margin: 42 };
export const A4_PAPER: Paper = { width: 595, height: 842, margin: 42 };
export const LETTER_REGION_CODES = ['US', 'CA'];
