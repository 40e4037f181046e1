import { listCareEntries } from '@/data/care/care-repository';
import { listCheckIns } from '@/data/check-ins/check-in-repository';
import { MAX_DAY } from '@/data/dates/days';
import { listFlares } from '@/data/flares/flare-repository';
import type { LaunchedApp } from './launch-app';
import { TODAY } from './records';

const ALL_DAYS = { start: '1970-01-01', end: MAX_DAY };

export function listStoredCheckIns(app: LaunchedApp) {
  return app.readDatabase((sql) => listCheckIns(sql, ALL_DAYS));
}

export function listStoredCareEntries(app: LaunchedApp) {
  return app.readDatabase((sql) => listCareEntries(sql, ALL_DAYS));
}

export function listStoredFlares(app: LaunchedApp) {
  return app.readDatabase((sql) => listFlares(sql, ALL_DAYS, TODAY));
}
