import { AREA_LABELS, TRIGGER_LABELS } from '@/constants/labels';
import { MAX_LEVEL } from '@/constants/limits';
import { getFlareRange, type Flare } from '../../flares/flare';
import { describeTriggers } from '../../format/descriptions';
import { listLoggedTriggers } from '../../trends/trends';
import { renderEmptySection, renderSection, renderTable } from './elements';
import { markup, type Markup } from './markup';
import { formatDaySpan, formatReportDay, type ReportView } from './report-view';

const FLARES_TITLE = 'Flares';
const TRIGGERS_TITLE = 'Trigger counts';

/** A date outside the range is replaced by words. */
function renderFlareDates(view: ReportView, flare: Flare): Markup {
  const { range } = view.trends;
  const { start, end } = getFlareRange(flare, view.today);
  const formatDay = (day: string): string => formatReportDay(view, day);
  const beganBefore = start < range.start;
  const continuedAfter = end > range.end;
  const isOngoing = flare.endDate === null && !continuedAfter;

  let days = formatDaySpan(start, end, formatDay);
  if (continuedAfter || isOngoing) days = beganBefore ? 'Whole period' : `From ${formatDay(start)}`;
  else if (beganBefore) days = `Until ${formatDay(end)}`;

  const remarks = [
    beganBefore && 'began before this period',
    continuedAfter && 'continued after this period',
    isOngoing && 'ongoing',
  ];
  return markup`${days}${remarks.map((remark) => remark && markup` <small>${remark}</small>`)}`;
}

/** Calves (both), Ankles (left). A no-break space keeps each side with its area. */
function formatFlareAreas({ areas }: Flare): string {
  return areas.map(({ area, side }) => `${AREA_LABELS[area]}\u00A0(${side})`).join(', ');
}

export function renderFlares(view: ReportView): Markup {
  const { flares } = view.trends;
  if (flares.length === 0) return renderEmptySection(FLARES_TITLE, 'flares');
  return renderSection(
    FLARES_TITLE,
    renderTable(flares, [
      { heading: 'Dates', kind: 'key', renderCell: (flare) => renderFlareDates(view, flare) },
      { heading: 'Intensity', renderCell: (flare) => `${flare.intensity} of ${MAX_LEVEL}` },
      { heading: 'Areas', kind: 'text', renderCell: (flare) => formatFlareAreas(flare) || '–' },
      {
        heading: 'Possible triggers',
        kind: 'text',
        renderCell: (flare) => describeTriggers(flare.triggers, flare.otherTrigger) || '–',
      },
      { heading: 'Care steps', kind: 'text', renderCell: (flare) => flare.careSteps.join(', ') || '–' },
    ]),
  );
}

export function renderTriggerCounts({ trends }: ReportView): Markup {
  const { triggerCounts } = trends;
  const highestCount = Math.max(...Object.values(triggerCounts));
  if (highestCount === 0) return renderEmptySection(TRIGGERS_TITLE, 'triggers logged');
  const table = renderTable(listLoggedTriggers(trends), [
    { heading: 'Trigger', kind: 'key', renderCell: (trigger) => TRIGGER_LABELS[trigger] },
    {
      heading: 'Flares that list it',
      renderCell: (trigger) =>
        markup`<span class="count">${triggerCounts[trigger]}</span><span class="bar" style="width: ${Math.round((60 * triggerCounts[trigger]) / highestCount)}%"></span>`,
    },
  ]);
  return markup`<div class="unbroken">${renderSection(TRIGGERS_TITLE, table)}</div>`;
}
