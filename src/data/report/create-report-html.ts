import type { Sql } from '../database/database';
import type { Day } from '../dates/days';
import { joinDayAndTime, type Time } from '../dates/local-time';
import { createDateFormatter, type LocaleSettings } from '../format/date-formatter';
import { getSettings } from '../settings/settings-repository';
import { renderDocument } from './html/document';
import { loadReport } from './report';
import { getPaper, type ReportOptions } from './report-options';

export interface ReportContext {
  today: Day;
  /** Decides which of today's appointments are over. The default is the start of the day. */
  time?: Time;
  locale: LocaleSettings;
  /** Set when the printer adds the page margins, so that the style sheet does not add them again. */
  hasPrinterMargins?: boolean;
}

/** Loads the records of `config`'s range and returns the document that is previewed and printed. */
export async function createReportHtml(sql: Sql, config: ReportOptions, context: ReportContext): Promise<string> {
  const { today, time = '00:00', locale, hasPrinterMargins = false } = context;
  const report = await loadReport(sql, { start: config.start, end: config.end }, joinDayAndTime(today, time));
  const { status, hoursFormat } = await getSettings(sql);
  return renderDocument(
    {
      ...report,
      sections: new Set(config.sections),
      today,
      status,
      hoursFormat,
      formatter: createDateFormatter(locale),
    },
    { paper: getPaper(locale.regionCode), hasPrinterMargins },
  );
}
