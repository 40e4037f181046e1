import { DAYS_PER_WEEK } from '@/constants/units';
import { getNextAppointment } from '../care/appointment-repository';
import type { CareEntry } from '../care/care-entry';
import { sumCompressionHours } from '../care/care-repository';
import { listCheckIns } from '../check-ins/check-in-repository';
import { copyCheckIn, type SymptomEntry } from '../check-ins/symptom-entry';
import type { Sql } from '../database/database';
import { addDays, getRangeEndingOn, MAX_DAY } from '../dates/days';
import { getDay, type LocalDateTime } from '../dates/local-time';
import type { Flare } from '../flares/flare';
import { listFlares } from '../flares/flare-repository';
import type { Garment } from '../garments/garment';
import { listGarmentsInUse } from '../garments/garment-repository';
import { listDayMarks, type DayMarks } from '../history/day-marks';
import type { WearTimer } from '../wear-timer/wear-timer';
import { getWearTimer } from '../wear-timer/wear-timer-repository';

export interface TodayData {
  week: DayMarks[];
  checkIn: SymptomEntry | null;
  canCopyYesterday: boolean;
  activeFlare: Flare | null;
  garments: Garment[];
  wearTimer: WearTimer | null;
  compressionHours: number;
  nextAppointment: CareEntry | null;
}

export async function loadToday(sql: Sql, now: LocalDateTime): Promise<TodayData> {
  const today = getDay(now);
  const checkIns = await listCheckIns(sql, { start: addDays(today, -1), end: today });
  const week = getRangeEndingOn(today, DAYS_PER_WEEK);
  // Travel can put the start of the active flare after today.
  const flares = await listFlares(sql, { start: week.start, end: MAX_DAY }, today);
  return {
    week: await listDayMarks(sql, week, flares, today),
    checkIn: checkIns.find((entry) => entry.date === today) ?? null,
    canCopyYesterday: checkIns.some((entry) => entry.date < today && copyCheckIn(entry) !== null),
    activeFlare: flares.find((flare) => flare.endDate === null) ?? null,
    garments: await listGarmentsInUse(sql, today),
    wearTimer: await getWearTimer(sql),
    compressionHours: await sumCompressionHours(sql, today),
    nextAppointment: await getNextAppointment(sql, now),
  };
}
