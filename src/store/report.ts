import type { UseQueryResult } from '@tanstack/react-query';
import type { ReportSection } from '@/constants/vocabulary';
import { getLastAppointment } from '@/data/care/appointment-repository';
import type { DayRange } from '@/data/dates/days';
import { getDay, getTime } from '@/data/dates/local-time';
import { createReportHtml } from '@/data/report/create-report-html';
import { loadReport } from '@/data/report/report';
import { getLastReportConfig, saveReportConfig } from '@/data/report/report-config-repository';
import { getPaper, getReportFileName, type ReportDefaults, type ReportOptions } from '@/data/report/report-options';
import { describeSectionCounts } from '@/data/report/section-counts';
import { useAction, type Action } from './actions';
import { useCurrentHour, useToday } from './now';
import { useDatabaseQuery, useDatabaseSnapshot } from './queries';
import { useServices } from './services';
import { useShareFile } from './sharing';
import { rejectAfterTimeout } from './timeout';
import { useWrite } from './writes';

/** expo-print has no timeout of its own. */
const PRINT_TIMEOUT_MS = 60_000;

export interface ReportDocument {
  range: DayRange;
  html: string;
}

export function useReportDefaults(): UseQueryResult<ReportDefaults> {
  const today = useToday();
  // The day is left out of the key, so that midnight does not reset the form.
  return useDatabaseSnapshot(['reportDefaults'], async (sql) => {
    const lastVisit = await getLastAppointment(sql, today);
    return { lastConfig: await getLastReportConfig(sql), lastVisitDay: lastVisit && getDay(lastVisit.date) };
  });
}

/** `range` is `null` while the chosen dates are invalid. */
export function useSectionCounts(range: DayRange | null): UseQueryResult<Record<ReportSection, string> | null> {
  const hour = useCurrentHour();
  return useDatabaseQuery(
    ['reportSectionCounts', range, hour],
    async (sql) => range && describeSectionCounts(await loadReport(sql, range, hour)),
  );
}

export function useSaveReportOptions(onSaved: () => void): Action<[options: ReportOptions]> {
  const { generateId } = useServices();
  const write = useWrite();
  return useAction(async (options) => {
    await write((sql, now) =>
      saveReportConfig(sql, { ...options, id: generateId(), createdAt: now.instant }, now.today),
    );
    onSaved();
  });
}

/** The document for the options that were saved last, or `null` if there are none. */
export function useReportDocument(): UseQueryResult<ReportDocument | null> {
  const { locale, printer } = useServices();
  const hour = useCurrentHour();
  return useDatabaseQuery(['reportDocument', hour], async (sql) => {
    const config = await getLastReportConfig(sql);
    if (!config) return null;
    const html = await createReportHtml(sql, config, {
      today: getDay(hour),
      time: getTime(hour),
      locale,
      hasPrinterMargins: printer.appliesMargins,
    });
    return { range: { start: config.start, end: config.end }, html };
  });
}

export function useExportReport(): Action<[document: ReportDocument]> {
  const { locale, printer } = useServices();
  const shareFile = useShareFile();
  return useAction(async ({ range, html }) => {
    const paper = getPaper(locale.regionCode);
    const uri = await rejectAfterTimeout(
      printer.printToPdf({ html, paper, fileName: getReportFileName(range) }),
      PRINT_TIMEOUT_MS,
    );
    await shareFile(uri, 'pdf');
  }, 'The PDF wasn’t exported. Check that your phone has free space, then try again.');
}
