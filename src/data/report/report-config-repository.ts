import type { Sql } from '../database/database';
import { selectFirstRecord, type Table } from '../database/table';
import { reportConfigSchema, type ReportConfig } from './report-config';

export const reportConfigTable: Table<ReportConfig> = {
  name: 'report_configs',
  columns: reportConfigSchema.keyof().options,
  jsonColumns: ['sections'],
};

export function getLastReportConfig(sql: Sql): Promise<ReportConfig | null> {
  return selectFirstRecord(sql, reportConfigTable, 'ORDER BY createdAt DESC, rowid DESC');
}
