import { curveLinear, curveMonotoneX, line, type CurveFactory } from 'd3-shape';
import { MAX_DAILY_COMPRESSION_HOURS } from '@/constants/limits';
import type { Scale } from '@/constants/trends';
import {
  createDotsPath,
  getColumnWidth,
  getDayX,
  getSpanBounds,
  getValueY,
  listTicks,
  type Plot,
} from '../../trends/chart-geometry';
import type { Series } from '../../trends/series';
import { markup, type Content, type Markup } from './markup';
import { formatReportDay, type ReportView } from './report-view';
import { PRINT_COLORS } from './styles';

const SYMPTOM_CHART_SIZE = { width: 264, height: 104 };
const HOURS_CHART_SIZE = { width: 680, height: 96 };
const MARGINS = { left: 18, top: 8, bottom: 20 };
/** Lines between daily dots would fill the chart beyond this many days. */
const MAX_CONNECTED_DAY_COUNT = 92;

function createPlot({ trends }: ReportView, size: { width: number; height: number }, scale: Scale): Plot {
  const { left, top, bottom } = MARGINS;
  return {
    left,
    top,
    width: size.width - left,
    height: size.height - top - bottom,
    dayCount: trends.logs.length,
    scale,
  };
}

function renderChart(view: ReportView, plot: Plot, label: string, layers: { back?: Content; front: Content }): Markup {
  const { start, end } = view.trends.range;
  const right = plot.left + plot.width;
  const height = plot.top + plot.height + MARGINS.bottom;
  const grid = listTicks(plot.scale).map((tick) => {
    const y = getValueY(plot, tick);
    return markup`<path d="M${plot.left},${y}H${right}" stroke="${PRINT_COLORS.border}" stroke-width="0.6"/>
<text x="${plot.left - 5}" y="${y + 3.5}" text-anchor="end">${tick}</text>`;
  });
  const renderDay = (day: string, x: number, anchor: string): Markup =>
    markup`<text x="${x}" y="${height - 5}" text-anchor="${anchor}">${formatReportDay(view, day)}</text>`;
  const days =
    start === end
      ? renderDay(start, getDayX(plot, 0), 'middle')
      : [renderDay(start, plot.left, 'start'), renderDay(end, right, 'end')];
  return markup`<svg role="img" aria-label="${label}" viewBox="0 0 ${right} ${height}">${layers.back}${grid}${layers.front}${days}</svg>`;
}

function createLinePath(plot: Plot, values: readonly (number | null)[], curve: CurveFactory): string {
  const createPath = line<number | null>()
    .defined((value) => value !== null)
    .x((_value, index) => getDayX(plot, index))
    .y((value) => getValueY(plot, value ?? 0))
    .curve(curve);
  return createPath(values) ?? '';
}

function renderFlareBands({ trends }: ReportView, plot: Plot): Markup[] {
  return trends.flareSpans.map((span) => {
    const { x, width } = getSpanBounds(plot, span);
    return markup`<rect class="flare" x="${x.toFixed(1)}" y="${plot.top}" width="${width.toFixed(1)}" height="${plot.height}" rx="4" fill="${PRINT_COLORS.flareTint}"/>`;
  });
}

export function renderSymptomChart(view: ReportView, label: string, series: Series): Markup {
  const plot = createPlot(view, SYMPTOM_CHART_SIZE, series.scale);
  const isDense = plot.dayCount > MAX_CONNECTED_DAY_COUNT;
  const dotRadius = Math.min(2.4, Math.max(0.7, getColumnWidth(plot) / 4));
  const { primary } = PRINT_COLORS;
  return renderChart(view, plot, `${label} by day`, {
    back: view.sections.has('flares') && renderFlareBands(view, plot),
    front: [
      !isDense &&
        markup`<path d="${createLinePath(plot, series.values, curveLinear)}" fill="none" stroke="${primary}" stroke-opacity="0.4" stroke-width="0.6"/>`,
      markup`<path d="${createDotsPath(plot, series.values, dotRadius)}" fill="${primary}" fill-opacity="0.65"/>`,
      markup`<path d="${createLinePath(plot, series.movingAverages, curveMonotoneX)}" fill="none" stroke="${primary}" stroke-width="${isDense ? 1.1 : 1.8}" stroke-linecap="round"/>`,
    ],
  });
}

export function renderHoursChart(view: ReportView): Markup {
  const plot = createPlot(view, HOURS_CHART_SIZE, { minimum: 0, maximum: MAX_DAILY_COMPRESSION_HOURS });
  const bars = view.trends.logs.map(({ compressionHours }, index) =>
    compressionHours > 0
      ? `M${getDayX(plot, index).toFixed(1)},${getValueY(plot, 0)}V${getValueY(plot, compressionHours).toFixed(1)}`
      : '',
  );
  const barWidth = Math.min(14, getColumnWidth(plot) * 0.7).toFixed(1);
  return renderChart(view, plot, 'Hours of compression by day', {
    front: markup`<path d="${bars}" stroke="${PRINT_COLORS.care}" stroke-width="${barWidth}"/>`,
  });
}
