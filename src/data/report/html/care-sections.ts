import { CARE_TYPE_LABELS } from '@/constants/labels';
import { MAX_LEVEL, MAX_RATING } from '@/constants/limits';
import { SESSION_TYPES } from '@/constants/trends';
import type { CareEntry } from '../../care/care-entry';
import { joinDetails } from '../../format/descriptions';
import { formatHours, formatInteger } from '../../format/numbers';
import { listLoggedSessionTypes, type CareSummary } from '../../trends/care-summary';
import { computeCareRecord, summarizePeriod, type CareRecordMonth } from '../care-record';
import {
  renderCaption,
  renderDayAverage,
  renderEmptySection,
  renderEntryAverage,
  renderFigure,
  renderSection,
  renderTable,
} from './elements';
import { markup, type Content, type Markup } from './markup';
import { formatDaySpan, formatReportDay, type ReportView } from './report-view';

const CARE_LOG_TITLE = 'Care log';
const CARE_RECORD_TITLE = 'Care record';

function isSession(entry: CareEntry): boolean {
  return SESSION_TYPES.some((type) => type === entry.type);
}

function describeSession({ type, durationMin }: CareEntry): string {
  return durationMin === null ? CARE_TYPE_LABELS[type] : `${CARE_TYPE_LABELS[type]}, ${formatInteger(durationMin)} min`;
}

/** The no-break space keeps each count on the line of its label. */
function describeSessionCounts(care: CareSummary): string {
  return joinDetails(
    listLoggedSessionTypes(care).map((type) => `${CARE_TYPE_LABELS[type]}\u00A0${care.sessionCounts[type]}`),
  );
}

export function renderCareLog(view: ReportView): Markup {
  const logs = view.trends.logs.filter((log) => log.careEntries.some(isSession));
  if (logs.length === 0) return renderEmptySection(CARE_LOG_TITLE, 'care sessions logged');
  return renderSection(CARE_LOG_TITLE, [
    renderCaption(`Sessions in all: ${describeSessionCounts(view.trends.care)}`),
    renderTable(logs, [
      { heading: 'Date', kind: 'key', renderCell: (log) => formatReportDay(view, log.day) },
      { heading: 'Care', renderCell: (log) => joinDetails(log.careEntries.filter(isSession).map(describeSession)) },
    ]),
  ]);
}

function renderMonthName({ formatter }: ReportView, { range, isPartial }: CareRecordMonth): Content {
  const name = formatter.formatMonth(range.start);
  return isPartial ? renderFigure(name, formatDaySpan(range.start, range.end, formatter.formatDayAndMonth)) : name;
}

export function renderCareRecord(view: ReportView): Markup {
  const { trends, sections, hoursFormat } = view;
  const hasCare = trends.care.comfort !== null || listLoggedSessionTypes(trends.care).length > 0;
  const hasOtherColumnData =
    (sections.has('flares') && trends.flareDayCount > 0) || (sections.has('symptoms') && trends.checkInCount > 0);
  if (!hasCare && !hasOtherColumnData) return renderEmptySection(CARE_RECORD_TITLE, 'care logged');

  const rows = computeCareRecord(trends.logs).map((month) => ({ ...month, name: renderMonthName(view, month) }));
  const totalRow = { ...summarizePeriod(trends.logs), name: 'Whole period' };
  const table = renderTable(rows.length > 1 ? [...rows, totalRow] : rows, [
    { heading: 'Month', kind: 'key', renderCell: (row) => row.name },
    {
      heading: 'Days of compression',
      kind: 'number',
      renderCell: (row) => `${row.compressionHours?.count ?? 0} of ${row.dayCount}`,
    },
    {
      heading: 'Average wear',
      kind: 'number',
      renderCell: (row) => renderDayAverage(row.compressionHours, (hours) => formatHours(hours, hoursFormat)),
    },
    {
      heading: `Comfort, 1\u00A0to\u00A0${MAX_LEVEL}`,
      kind: 'number',
      renderCell: (row) => renderEntryAverage(row.comfort),
    },
    { heading: 'Sessions', kind: 'text', renderCell: (row) => describeSessionCounts(row) || '–' },
    sections.has('flares') && { heading: 'Flare days', kind: 'number', renderCell: (row) => row.flareDayCount },
    sections.has('symptoms') && { heading: 'Pain', kind: 'number', renderCell: (row) => renderDayAverage(row.pain) },
    sections.has('symptoms') && {
      heading: 'Impact',
      kind: 'number',
      renderCell: (row) => renderDayAverage(row.impact),
    },
  ]);
  const caption = [
    'Self-recorded, month by month. Wear is averaged over the days with compression.',
    sections.has('symptoms') && ` Pain and impact are averages of the rated days, 0 to ${MAX_RATING}.`,
  ];
  return markup`<div class="care-record">${renderSection(CARE_RECORD_TITLE, [renderCaption(caption), table])}</div>`;
}
