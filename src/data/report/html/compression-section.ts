import { AREA_LABELS, RATING_LABELS } from '@/constants/labels';
import { MAX_LEVEL, MAX_RATING } from '@/constants/limits';
import { COMPARED_SYMPTOMS } from '@/constants/trends';
import { formatCount, formatDecimal, formatHours } from '../../format/numbers';
import { summarizeCare } from '../../trends/care-summary';
import { sumHoursWorn, type DayLog } from '../../trends/day-log';
import { COMPRESSION_GROUP_LABELS } from '../../trends/descriptions';
import { renderHoursChart } from './charts';
import { renderDayAverage, renderEmptySection, renderEntryAverage, renderSection, renderTable } from './elements';
import { markup, type Content, type Markup } from './markup';
import type { ReportView } from './report-view';

const TITLE = 'Compression';

function filterByGarment(logs: readonly DayLog[], garment: string | null): DayLog[] {
  return logs.map((log) => {
    const careEntries = log.careEntries.filter((entry) => entry.type === 'compression' && entry.garment === garment);
    return { ...log, careEntries, compressionHours: sumHoursWorn(careEntries) };
  });
}

function renderGarments({ trends: { logs }, hoursFormat }: ReportView): Markup {
  const entries = logs.flatMap((log) => log.careEntries).filter((entry) => entry.type === 'compression');
  const rows = [...new Set(entries.map((entry) => entry.garment))].map((garment) => {
    const areas = entries.flatMap((entry) => (entry.garment === garment && entry.area ? AREA_LABELS[entry.area] : []));
    return { garment, areas: [...new Set(areas)], ...summarizeCare(filterByGarment(logs, garment)) };
  });
  return renderTable(rows, [
    { heading: 'Garment', kind: 'text', renderCell: (row) => row.garment },
    { heading: 'Main area', renderCell: (row) => row.areas.join(', ') },
    {
      heading: 'Average wear',
      kind: 'number',
      renderCell: (row) => renderDayAverage(row.compressionHours, (hours) => formatHours(hours, hoursFormat)),
    },
    { heading: `Comfort, 1 to ${MAX_LEVEL}`, kind: 'number', renderCell: (row) => renderEntryAverage(row.comfort) },
  ]);
}

function renderComparisons({ trends }: ReportView): Content {
  const rows = COMPARED_SYMPTOMS.flatMap((symptom) => {
    const comparison = trends.compressionComparisons[symptom];
    return comparison ? { symptom, ...comparison } : [];
  });
  if (rows.length === 0) return null;
  return markup`<div class="unbroken comparison">${renderTable(rows, [
    { heading: `Average rating, 0 to ${MAX_RATING}`, renderCell: (row) => RATING_LABELS[row.symptom] },
    {
      heading: COMPRESSION_GROUP_LABELS.withFactor,
      kind: 'number',
      renderCell: (row) => renderDayAverage(row.withFactor),
    },
    {
      heading: COMPRESSION_GROUP_LABELS.withoutFactor,
      kind: 'number',
      renderCell: (row) => renderDayAverage(row.withoutFactor),
    },
  ])}</div>`;
}

export function renderCompression(view: ReportView): Markup {
  const { care, logs } = view.trends;
  if (!care.comfort) return renderEmptySection(TITLE, 'compression logged');
  const wear = care.compressionHours;
  const summary =
    wear &&
    `Worn on ${wear.count} of ${formatCount(logs.length, 'day')}, for an average of ${formatHours(wear.mean, view.hoursFormat)} on those days. `;
  const comfort = `Average comfort ${formatDecimal(care.comfort.mean)} of ${MAX_LEVEL} over ${formatCount(care.comfort.count, 'entry', 'entries')}.`;
  return renderSection(TITLE, [
    markup`<figure><p>${summary}${comfort}</p><figcaption><span>Hours each day</span></figcaption>${renderHoursChart(view)}</figure>`,
    renderGarments(view),
    view.sections.has('symptoms') && renderComparisons(view),
  ]);
}
