import { REPORT_SECTIONS } from '@/constants/vocabulary';
import { createReportHtml, type ReportContext } from '@/data/report/create-report-html';
import type { ReportOptions } from '@/data/report/report-options';
import { updateSettings, type SettingsChanges } from '@/data/settings/settings-repository';
import type { Records } from '../sample-data/insert-records';
import { BRITISH_LOCALE } from '../stand-ins/fake-locale';
import { openTestDatabase, TODAY } from './records';

const CHARACTERS_BY_ENTITY: Record<string, string> = { lt: '<', gt: '>', quot: '"', '#39': "'", amp: '&' };

type ReportRequest = Partial<ReportOptions> & { settings?: SettingsChanges; context?: Partial<ReportContext> };

/** By default, the report has every section and covers 1 to 12 January 2027. */
export async function renderReport(records: Records, { settings = {}, context, ...options }: ReportRequest = {}) {
  const database = await openTestDatabase(records);
  await database.write((sql) => updateSettings(sql, settings));
  const config = { start: '2027-01-01', end: TODAY, sections: [...REPORT_SECTIONS], ...options };
  return database.read((sql) => createReportHtml(sql, config, { today: TODAY, locale: BRITISH_LOCALE, ...context }));
}

/** Returns the visible text of `html`, with one space in place of each run of tags. */
export function extractText(html: string) {
  return html
    .replace(/<head>.*<\/head>/s, '')
    .replace(/(\s*<[^>]*>)+\s*/g, ' ')
    .replace(/&(lt|gt|quot|#39|amp);/g, (_entity, name: string) => CHARACTERS_BY_ENTITY[name])
    .trim();
}

export function extractHeadings(html: string) {
  return [...html.matchAll(/<h2>(.*?)<\/h2>/g)].map(([, heading]) => heading);
}

/** Returns the cell texts of each table row, heading rows included. */
export function extractRows(html: string) {
  return [...html.matchAll(/<tr>(.*?)<\/tr>/gs)].map(([, row]) =>
    [...row.matchAll(/<t[dh][^>]*>(.*?)<\/t[dh]>/gs)].map(([, cell]) => extractText(cell)),
  );
}

export function extractSection(html: string, heading: string) {
  return html.match(new RegExp(`<h2>${heading}</h2>(.*?)</section>`, 's'))![1];
}
