import { LOGO } from '@/constants/artwork';
import { ARTWORK_COLORS } from '@/constants/theme';
import type { ReportSection } from '@/constants/vocabulary';
import { joinDetails } from '../../format/descriptions';
import { formatCount } from '../../format/numbers';
import { COMPRESSION_GROUP_LABELS } from '../../trends/descriptions';
import { renderCareLog, renderCareRecord } from './care-sections';
import { renderCompression } from './compression-section';
import { renderFlares, renderTriggerCounts } from './flare-sections';
import { markup, type Content, type Markup } from './markup';
import { formatDaySpan, type ReportView } from './report-view';
import { renderStyles, type PageSetup } from './styles';
import { renderSymptoms } from './symptoms-section';
import { renderNotes, renderQuestions } from './text-sections';

const TITLE = 'Symptom and care report';

/** In printed order: the summaries come before the long lists. */
const SECTION_RENDERERS: [ReportSection, (view: ReportView) => Markup][] = [
  ['questions', renderQuestions],
  ['symptoms', renderSymptoms],
  ['flares', renderFlares],
  ['triggers', renderTriggerCounts],
  ['compression', renderCompression],
  ['careRecord', renderCareRecord],
  ['careLog', renderCareLog],
  ['notes', renderNotes],
];

function renderHeader({ trends: { range }, status, formatter }: ReportView): Markup {
  const { size, sun, waves } = LOGO;
  const subtitle = joinDetails([
    formatDaySpan(range.start, range.end, formatter.formatLongDate),
    status !== null && status !== 'undisclosed' && `Lipedema: ${status} (self-reported)`,
  ]);
  return markup`<header><div><h1>${TITLE}</h1><p>${subtitle}</p></div>
<svg aria-hidden="true" width="40" height="40" viewBox="0 0 ${size} ${size}"><rect width="${size}" height="${size}" fill="${ARTWORK_COLORS.sky}"/>
<circle cx="${sun.cx}" cy="${sun.cy}" r="${sun.r}" fill="${sun.fill}"/>${waves.map(({ d, fill }) => markup`<path d="${d}" fill="${fill}"/>`)}</svg></header>`;
}

function renderTile(figure: Content, label: string): Markup {
  return markup`<div class="tile"><b>${figure}</b> ${label}</div>`;
}

function renderTiles({ trends, sections }: ReportView): Content {
  const { checkInCount, bruisingDayCount, flares, flareDayCount, care } = trends;
  const dayCount = trends.logs.length;
  const flareLabel = `${flares.length === 1 ? 'flare' : 'flares'}, ${formatCount(flareDayCount, 'day')} in all`;
  const tiles = [
    sections.has('symptoms') && renderTile(`${checkInCount} of ${dayCount}`, 'days with a check-in'),
    sections.has('flares') && renderTile(flares.length, flares.length === 0 ? 'flares' : flareLabel),
    sections.has('compression') &&
      renderTile(
        `${care.thresholdDayCount} of ${dayCount}`,
        `days with ${COMPRESSION_GROUP_LABELS.withFactor} of compression`,
      ),
    sections.has('symptoms') &&
      checkInCount > 0 &&
      renderTile(`${bruisingDayCount} of ${checkInCount}`, 'check-ins with bruising'),
  ];
  return tiles.some(Boolean) && markup`<div class="tiles">${tiles}</div>`;
}

/** The document is static and self-contained, and its policy forbids scripts and network requests. */
export function renderDocument(view: ReportView, pageSetup: PageSetup): string {
  return markup`<!DOCTYPE html>
<html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${TITLE}</title>
<style>${renderStyles(pageSetup)}</style></head>
<body>${renderHeader(view)}${renderTiles(view)}
${SECTION_RENDERERS.map(([section, render]) => view.sections.has(section) && render(view))}
<footer>Recorded by the patient in Lulltide. Self-tracking only: not a diagnosis or medical advice.</footer></body></html>`
    .html;
}
