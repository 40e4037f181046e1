import { AREAS_TOP_TO_BOTTOM, BODY_MAP, LEFT_AREA_PATHS } from '@/constants/body-map';
import { AREA_LABELS } from '@/constants/labels';
import { MAX_RATING } from '@/constants/limits';
import { METRIC_HINTS, METRIC_LABELS, METRICS, MOVING_AVERAGE_DAY_COUNT, type Metric } from '@/constants/trends';
import { joinDetails } from '../../format/descriptions';
import { formatCount, formatDecimal } from '../../format/numbers';
import type { Trends } from '../../trends/trends';
import { renderSymptomChart } from './charts';
import { renderCaption, renderEmptySection, renderSection, renderTable } from './elements';
import { markup, type Content, type Markup } from './markup';
import type { ReportView } from './report-view';
import { PRINT_COLORS } from './styles';

const TITLE = 'Symptoms';

function renderMetric(view: ReportView, metric: Metric): Content {
  const series = view.trends.series[metric];
  if (!series.summary) return null;
  const { mean, count, lowest, highest } = series.summary;
  const label = METRIC_LABELS[metric];
  const summary = joinDetails([
    `avg ${formatDecimal(mean)} over ${formatCount(count, 'day')}`,
    lowest < highest && `${lowest} to ${highest}`,
  ]);
  return markup`<figure><figcaption><b>${label}</b> <span>${summary}</span></figcaption>${renderSymptomChart(view, label, series)}</figure>`;
}

function renderBodySide({ areaDayCounts, checkInCount }: Trends, side: 'left' | 'right'): Markup {
  const areas = AREAS_TOP_TO_BOTTOM.map((area) => {
    const shade = (areaDayCounts[area][side] / checkInCount).toFixed(2);
    return markup`<path d="${LEFT_AREA_PATHS[area]}"/><path d="${LEFT_AREA_PATHS[area]}" fill="${PRINT_COLORS.primary}" fill-opacity="${shade}"/>`;
  });
  return markup`<path d="${BODY_MAP.leftFootPath}"/>${areas}`;
}

function renderAreas(trends: Trends): Markup {
  const { cx, cy, rx, ry } = BODY_MAP.head;
  const { areaDayCounts } = trends;
  return markup`<figure class="areas"><figcaption><b>Days by area</b></figcaption>
<svg aria-hidden="true" viewBox="${BODY_MAP.viewBox}" fill="${PRINT_COLORS.surfaceMuted}">
<g stroke="${PRINT_COLORS.border}"><ellipse cx="${cx}" cy="${cy}" rx="${rx}" ry="${ry}"/><path d="${BODY_MAP.torsoPath}"/>
${renderBodySide(trends, 'left')}<g transform="${BODY_MAP.mirrorTransform}">${renderBodySide(trends, 'right')}</g></g>
<text x="52" y="370" text-anchor="end">Left</text><text x="148" y="370">Right</text></svg>
${renderTable(AREAS_TOP_TO_BOTTOM, [
  { heading: 'Area', renderCell: (area) => AREA_LABELS[area] },
  { heading: 'Left', kind: 'number', renderCell: (area) => areaDayCounts[area].left },
  { heading: 'Right', kind: 'number', renderCell: (area) => areaDayCounts[area].right },
])}</figure>`;
}

function describeLegend({ trends, sections }: ReportView): string {
  const hints = METRICS.filter((metric) => trends.series[metric].summary && METRIC_HINTS[metric]).map(
    (metric) => ` ${METRIC_LABELS[metric]}: ${METRIC_HINTS[metric]}.`,
  );
  const shading = sections.has('flares') && trends.flareDayCount > 0 ? ', shaded days are flares' : '';
  return (
    `Self-rated, 0 to ${MAX_RATING}, with symptoms at their worst that day.${hints.join('')} ` +
    `Dots are single days, the line is a ${MOVING_AVERAGE_DAY_COUNT}-day average${shading}.`
  );
}

export function renderSymptoms(view: ReportView): Markup {
  const { trends } = view;
  if (trends.checkInCount === 0) return renderEmptySection(TITLE, 'check-ins');
  const unratedLabels = METRICS.filter((metric) => !trends.series[metric].summary).map((metric) =>
    METRIC_LABELS[metric].toLowerCase(),
  );
  return renderSection(TITLE, [
    renderCaption(describeLegend(view)),
    markup`<div class="symptoms">${renderAreas(trends)}<div class="charts">${METRICS.map((metric) => renderMetric(view, metric))}
${unratedLabels.length > 0 && markup`<p class="empty">Not rated: ${unratedLabels.join(', ')}.</p>`}</div></div>`,
  ]);
}
