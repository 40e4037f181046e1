import type { UseQueryResult } from '@tanstack/react-query';
import {
  deleteCheckIn,
  getCheckIn,
  repeatYesterdayCheckIn,
  saveCheckIn,
  undoCheckIn,
} from '@/data/check-ins/check-in-repository';
import { EMPTY_CHECK_IN, toCheckInDraft, type CheckInDraft, type SymptomEntry } from '@/data/check-ins/symptom-entry';
import type { Sql } from '@/data/database/database';
import type { Day } from '@/data/dates/days';
import { readClock } from '@/data/dates/local-time';
import { daySchema } from '@/data/field-schemas';
import { mergeDraft } from '@/data/merge-draft';
import { useAction, type Action } from './actions';
import { useListCachedDays, useListCachedMarks } from './history';
import { useDatabaseSnapshot } from './queries';
import { useServices } from './services';
import { useShowToast } from './toast';
import { useGetCachedTodayData } from './today';
import { useWrite } from './writes';

interface EditedCheckIn {
  day: Day;
  storedId: string | null;
  draft: CheckInDraft;
}

interface CheckInEditor {
  query: UseQueryResult<EditedCheckIn | null>;
  save: (checkIn: EditedCheckIn, editedDraft: CheckInDraft) => Promise<unknown>;
  remove: (id: string) => Promise<void>;
}

function toEditedCheckIn(day: Day, entry: SymptomEntry | null): EditedCheckIn {
  return { day, storedId: entry?.id ?? null, draft: entry ? toCheckInDraft(entry) : EMPTY_CHECK_IN };
}

/** `requestedDay` comes from a link and defaults to today. */
export function useCheckInEditor(requestedDay: string | undefined): CheckInEditor {
  const { clock, generateId } = useServices();
  const write = useWrite();
  const getCachedTodayData = useGetCachedTodayData();
  const listCachedDays = useListCachedDays();
  const listCachedMarks = useListCachedMarks();

  async function loadCheckIn(sql: Sql): Promise<EditedCheckIn | null> {
    const { today } = readClock(clock);
    const day = requestedDay ?? today;
    const entry = await getCheckIn(sql, day);
    const isEditable = entry !== null || (daySchema.safeParse(day).success && day <= today);
    return isEditable ? toEditedCheckIn(day, entry) : null;
  }

  function getCachedCheckIn(): EditedCheckIn | undefined {
    const now = readClock(clock);
    const day = requestedDay ?? now.today;
    const todayData = getCachedTodayData(now);
    if (day === now.today) return todayData && toEditedCheckIn(day, todayData.checkIn);

    const dayMarks = [...(todayData?.week ?? []), ...listCachedMarks()].find((marks) => marks.day === day);
    if (day < now.today && dayMarks && !dayMarks.hasCheckIn) return toEditedCheckIn(day, null);

    const entry = listCachedDays()
      .flatMap(({ checkIns }) => checkIns)
      .find(({ date }) => date === day);
    return entry && toEditedCheckIn(day, entry);
  }

  return {
    query: useDatabaseSnapshot(['checkIn'], loadCheckIn, getCachedCheckIn),
    save: ({ day, draft: initialDraft }, editedDraft) =>
      write(async (sql, now) => {
        const storedEntry = await getCheckIn(sql, day);
        const draft = storedEntry ? mergeDraft(initialDraft, editedDraft, toCheckInDraft(storedEntry)) : editedDraft;
        return saveCheckIn(sql, { day, draft, newId: generateId() }, now);
      }),
    remove: (id) => write((sql) => deleteCheckIn(sql, id)),
  };
}

export function useRepeatYesterday(): Action<[]> {
  const { generateId, haptics } = useServices();
  const write = useWrite();
  const showToast = useShowToast();
  return useAction(async () => {
    const entry = await write((sql, now) => repeatYesterdayCheckIn(sql, generateId(), now));
    if (!entry) return;
    haptics.playSuccess();
    showToast({
      message: 'Saved the same as yesterday.',
      action: { label: 'Undo', run: () => write((sql) => undoCheckIn(sql, entry)) },
    });
  });
}
