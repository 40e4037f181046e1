import type { RecordKind } from '@/constants/backup';
import { careEntryTable } from '../care/care-repository';
import { symptomEntryTable } from '../check-ins/check-in-repository';
import type { Table } from '../database/table';
import { flareTable } from '../flares/flare-repository';
import { garmentTable } from '../garments/garment-repository';
import { reminderTable } from '../reminders/reminder-repository';
import { reportConfigTable } from '../report/report-config-repository';
import { wearTimerTable } from '../wear-timer/wear-timer-repository';
import type { BackupRecords } from './backup';

export const BACKUP_TABLES: { [Kind in RecordKind]: Table<BackupRecords[Kind][number]> } = {
  symptomEntries: symptomEntryTable,
  flares: flareTable,
  careEntries: careEntryTable,
  garments: garmentTable,
  reminders: reminderTable,
  reportConfigs: reportConfigTable,
  wearTimers: wearTimerTable,
};
