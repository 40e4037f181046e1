import type { Sql } from '../database/database';
import { selectFirstRecord, upsertRecords, type Table } from '../database/table';
import type { Day } from '../dates/days';
import { validateRecord } from '../validation';
import { reportConfigSchema, type ReportConfig } from './report-config';
import { createNewConfigSchema } from './report-options';

export const reportConfigTable: Table<ReportConfig> = {
  name: 'report_configs',
  columns: reportConfigSchema.keyof().options,
  jsonColumns: ['sections'],
};

export function getLastReportConfig(sql: Sql): Promise<ReportConfig | null> {
  return selectFirstRecord(sql, reportConfigTable, 'ORDER BY createdAt DESC, rowid DESC');
}

/** Only the last configuration is offered again, so it replaces the stored ones. */
export async function saveReportConfig(sql: Sql, input: ReportConfig, today: Day): Promise<void> {
  const config = validateRecord(createNewConfigSchema(today), input);
  await sql.runAsync(`DELETE FROM ${reportConfigTable.name}`, []);
  await upsertRecords(sql, reportConfigTable, [config]);
}
