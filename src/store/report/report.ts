import type { UseQueryResult } from '@tanstack/react-query';
import type { ReportSection } from '@/constants/vocabulary';
import { getLastAppointment } from '@/data/care/appointment-repository';
import type { DayRange } from '@/data/dates/days';
import { getDay } from '@/data/dates/local-time';
import { createReportHtml } from '@/data/report/create-report-html';
import { loadReport } from '@/data/report/report';
import { getLastReportConfig, saveReportConfig } from '@/data/report/report-config-repository';
import { getPaper, getReportFileName, type ReportHistory, type ReportOptions } from '@/data/report/report-options';
import { describeSectionCounts } from '@/data/report/section-counts';
import { useAction, type Action } from '../actions';
import { useToday } from '../now';
import { useDatabaseQuery, useDatabaseSnapshot } from '../queries';
import { useServices } from '../services';
import { useRunWithSystemUi } from '../system-ui';
import { useWrite } from '../writes';

export interface ReportDocument {
  range: DayRange;
  html: string;
}

export function useReportHistory(): UseQueryResult<ReportHistory> {
  const today = useToday();
  // The day is left out of the key, so that midnight does not reset the form.
  return useDatabaseSnapshot(['report-history'], async (sql) => {
    const lastVisit = await getLastAppointment(sql, today);
    return { lastConfig: await getLastReportConfig(sql), lastVisitDay: lastVisit && getDay(lastVisit.date) };
  });
}

/** `range` is `null` while the chosen dates are invalid. */
export function useSectionCounts(range: DayRange | null): UseQueryResult<Record<ReportSection, string> | null> {
  const today = useToday();
  return useDatabaseQuery(
    ['report-section-counts', range, today],
    async (sql) => range && describeSectionCounts(await loadReport(sql, range, today)),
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
  const today = useToday();
  return useDatabaseQuery(['report-document', today], async (sql) => {
    const config = await getLastReportConfig(sql);
    if (!config) return null;
    const html = await createReportHtml(sql, config, { today, locale, hasPrinterMargins: printer.appliesMargins });
    return { range: { start: config.start, end: config.end }, html };
  });
}

export function useExportReport(): Action<[document: ReportDocument]> {
  const { locale, printer, shareSheet } = useServices();
  const runWithSystemUi = useRunWithSystemUi();
  return useAction(async ({ range, html }) => {
    const paper = getPaper(locale.regionCode);
    const uri = await printer.printToPdf({ html, paper, fileName: getReportFileName(range) });
    await runWithSystemUi(() => shareSheet.shareFile(uri, 'pdf'));
  }, 'The PDF wasn’t exported. Check that your phone has free space, then try again.');
}
