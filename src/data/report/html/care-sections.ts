import { CARE_TYPE_LABELS } from '@/constants/labels';
import { MAX_LEVEL, MAX_RATING } from '@/constants/limits';
import { SESSION_TYPES } from '@/constants/trends';
import type { CareEntry } from '../../care/care-entry';
import { joinDetails } from '../../format/descriptions';
import { formatHours, formatInteger } from '../../format/numbers';
import { listLoggedSessionTypes, type CareSummary } from '../../trends/care-summary';
import { computeCareRecord, summarizePeriod, type CarePeriod, type CareRecordMonth } from '../care-record';
import {
  renderCaption,
  renderDayAverage,
  renderEmptyMessage,
  renderEmptySection,
  renderEntryAverage,
  renderFigure,
  renderSection,
  renderTable,
  type Column,
} from './elements';
import { markup, type Content, type Markup } from './markup';
import { formatDaySpan, formatReportDay, type ReportView } from './report-view';

const CARE_LOG_TITLE = 'Care log';
const CARE_RECORD_TITLE = 'Care record';
const SESSIONS_SUBJECT = 'care sessions logged';

type CareRecordRow = CarePeriod & { name: Content };

const MONTH_COLUMN: Column<CareRecordRow> = { heading: 'Month', kind: 'key', renderCell: (row) => row.name };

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
  if (logs.length === 0) return renderEmptySection(CARE_LOG_TITLE, SESSIONS_SUBJECT);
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

function renderWearTable({ sections, hoursFormat }: ReportView, rows: readonly CareRecordRow[]): Markup {
  const hasSymptoms = sections.has('symptoms');
  return renderTable(rows, [
    MONTH_COLUMN,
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
    { heading: `Comfort, 1 to ${MAX_LEVEL}`, kind: 'number', renderCell: (row) => renderEntryAverage(row.comfort) },
    sections.has('flares') && { heading: 'Flare days', kind: 'number', renderCell: (row) => row.flareDayCount },
    hasSymptoms && {
      heading: `Pain, 0 to ${MAX_RATING}`,
      kind: 'number',
      renderCell: (row) => renderDayAverage(row.pain),
    },
    hasSymptoms && {
      heading: `Impact, 0 to ${MAX_RATING}`,
      kind: 'number',
      renderCell: (row) => renderDayAverage(row.impact),
    },
  ]);
}

function renderSessionsTable({ trends }: ReportView, rows: readonly CareRecordRow[]): Markup {
  const columns = listLoggedSessionTypes(trends.care).map((type): Column<CareRecordRow> => ({
    heading: CARE_TYPE_LABELS[type],
    kind: 'number',
    renderCell: (row) => row.sessionCounts[type],
  }));
  const content =
    columns.length > 0 ? renderTable(rows, [MONTH_COLUMN, ...columns]) : renderEmptyMessage(SESSIONS_SUBJECT);
  return markup`<div class="unbroken"><h3>Sessions</h3>${content}</div>`;
}

export function renderCareRecord(view: ReportView): Markup {
  const { trends, sections } = view;
  const hasData =
    trends.care.comfort !== null ||
    listLoggedSessionTypes(trends.care).length > 0 ||
    (sections.has('flares') && trends.flareDayCount > 0) ||
    (sections.has('symptoms') && trends.checkInCount > 0);
  if (!hasData) return renderEmptySection(CARE_RECORD_TITLE, 'care logged');

  const rows: CareRecordRow[] = computeCareRecord(trends.logs).map((month) => ({
    ...month,
    name: renderMonthName(view, month),
  }));
  if (rows.length > 1) rows.push({ ...summarizePeriod(trends.logs), name: 'Whole period' });
  return renderSection(CARE_RECORD_TITLE, [
    renderCaption('Self-recorded, month by month. Under each average is the number of days or entries that it covers.'),
    renderWearTable(view, rows),
    renderSessionsTable(view, rows),
  ]);
}
