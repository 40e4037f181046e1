import type { Paper } from '@/constants/report';
import { COLORS } from '@/constants/theme';
import { markup, type Markup } from './markup';

export interface PageSetup {
  paper: Paper;
  hasPrinterMargins: boolean;
}

/** Paper is always light. Rules and flare bands are darker than on screen, so that they survive a grayscale print. */
export const PRINT_COLORS = { ...COLORS.light, border: '#CFC7BA', flareTint: '#F2D3C4' };

function renderPageRule(paper: Paper): Markup {
  return markup`@page {
  size: ${paper.width}pt ${paper.height}pt;
  margin: ${paper.margin}pt;
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); font: 10px sans-serif; color: ${PRINT_COLORS.textSecondary}; }
}`;
}

/** Uses system fonts only, because the printer does not wait for a font to load. */
export function renderStyles({ paper, hasPrinterMargins }: PageSetup): Markup {
  const { text, textSecondary, primary, border, background, surface, flare } = PRINT_COLORS;
  return markup`${!hasPrinterMargins && renderPageRule(paper)}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { background: ${surface}; color: ${text}; font: 12px/1.4 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; }
h1, .tile b { font: 500 26px/1.2 Georgia, 'Noto Serif', serif; }
h2 { font-size: 15px; margin-bottom: 3px; }
h3 { font-size: 12px; margin-top: 10px; }
h2, h3, .caption, thead { break-after: avoid; }
tr, li, figure, .tiles, .unbroken { break-inside: avoid; }
header { display: flex; align-items: center; justify-content: space-between; gap: 12px; padding-bottom: 10px; border-bottom: 2px solid ${primary}; }
header svg { flex: none; border-radius: 10px; }
header p, .caption, .empty, .tile, small, th, footer { color: ${textSecondary}; }
section { margin-top: 18px; }
footer { margin-top: 18px; padding-top: 8px; border-top: 1px solid ${border}; font-size: 11px; break-before: avoid; }
small { display: block; font-size: 10px; font-weight: 400; }
.caption { margin-bottom: 6px; font-size: 11px; }
.tiles { display: flex; gap: 8px; margin-top: 14px; }
.tile { flex: 1; padding: 10px 12px; border-radius: 12px; background: ${background}; font-size: 11px; }
.tile b { display: block; font-size: 21px; color: ${text}; }
ol { padding-left: 24px; }
li { margin-top: 3px; }
li, td.text { white-space: pre-wrap; overflow-wrap: anywhere; }
table { width: 100%; border-collapse: collapse; }
.comparison { margin-top: 10px; }
th, td { padding: 5px 12px 5px 0; text-align: left; vertical-align: top; }
th { font-size: 11px; font-weight: 400; vertical-align: bottom; }
td { border-top: 1px solid ${border}; }
th:last-child, td:last-child { padding-right: 0; }
td.key { width: 1%; font-weight: 600; white-space: nowrap; }
td.text { min-width: 110px; }
td.source { width: 72px; color: ${textSecondary}; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
td.number { white-space: nowrap; }
.count { display: inline-block; width: 28px; }
.bar { display: inline-block; height: 8px; border-radius: 4px; background: ${flare}; }
figure svg { display: block; width: 100%; }
figcaption { display: flex; justify-content: space-between; align-items: baseline; gap: 6px; font-size: 11px; }
figcaption span { color: ${textSecondary}; font-size: 10px; white-space: nowrap; }
svg text { fill: ${textSecondary}; font-size: 10px; }
.charts { margin-right: 128px; }
.charts figure { display: inline-block; width: 50%; padding: 4px 14px 2px 0; vertical-align: top; }
.areas { float: right; width: 124px; padding-top: 4px; }
.areas figcaption { justify-content: center; }
.areas svg { height: 220px; margin: 4px 0; overflow: visible; }
.areas svg text { font-size: 17px; }
.areas th, .areas td { padding: 1px 0; border: 0; font-size: 11px; }
.symptoms::after { content: ''; display: block; clear: both; }
@media screen {
  body { max-width: 760px; margin: 0 auto; padding: 20px; font-size: 13px; }
  .table { overflow-x: auto; }
}
@media screen and (max-width: 560px) {
  .tiles { flex-wrap: wrap; }
  .tile { flex-basis: 40%; }
  .symptoms { display: flex; flex-direction: column-reverse; }
  .charts { margin: 0; }
  .charts figure { width: 100%; padding-right: 0; }
  .areas { width: 180px; margin: 8px auto 0; }
}`;
}
