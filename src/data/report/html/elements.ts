import { formatCount, formatDecimal } from '../../format/numbers';
import type { Average } from '../../trends/statistics';
import { markup, type Content, type Markup } from './markup';

export interface Column<Row> {
  heading: string;
  /** A `key` column names its row, and a `text` column holds the user's words and takes the spare width. */
  kind?: 'key' | 'number' | 'text' | 'source';
  renderCell: (row: Row) => Content;
}

export function renderSection(title: string, content: Content): Markup {
  return markup`<section><h2>${title}</h2>${content}</section>`;
}

export function renderCaption(text: Content): Markup {
  return markup`<p class="caption">${text}</p>`;
}

export function renderEmptyMessage(subject: string): Markup {
  return markup`<p class="empty">No ${subject} in this period.</p>`;
}

export function renderEmptySection(title: string, subject: string): Markup {
  return renderSection(title, renderEmptyMessage(subject));
}

/** A `false` column is left out. */
export function renderTable<Row>(rows: readonly Row[], optionalColumns: readonly (Column<Row> | false)[]): Markup {
  const columns = optionalColumns.filter((column) => column !== false);
  const headings = columns.map(({ heading, kind }) => markup`<th class="${kind}">${heading}</th>`);
  const renderRow = (row: Row): Markup =>
    markup`<tr>${columns.map(({ kind, renderCell }) => markup`<td class="${kind}">${renderCell(row)}</td>`)}</tr>`;
  return markup`<div class="table"><table><thead><tr>${headings}</tr></thead><tbody>${rows.map(renderRow)}</tbody></table></div>`;
}

/** A value with a smaller line under it. */
export function renderFigure(value: Content, detail: Content): Markup {
  return markup`${value} <small>${detail}</small>`;
}

/** The mean, above the number of days that it is taken over. */
export function renderDayAverage(average: Average | null, formatMean = formatDecimal): Content {
  return average ? renderFigure(formatMean(average.mean), formatCount(average.count, 'day')) : '–';
}

export function renderEntryAverage(average: Average | null): Content {
  return average ? renderFigure(formatDecimal(average.mean), formatCount(average.count, 'entry', 'entries')) : '–';
}
