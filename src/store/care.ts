import type { UseQueryResult } from '@tanstack/react-query';
import { CARE_TYPES } from '@/constants/vocabulary';
import { getNextAppointment } from '@/data/care/appointment-repository';
import { toCareDraft, toCareEntry, type CareDraft } from '@/data/care/care-draft';
import { createCareEntry, type CareEntry } from '@/data/care/care-entry';
import { deleteCareEntry, getCareEntry, saveCareEntry, sumCompressionHours } from '@/data/care/care-repository';
import type { Sql } from '@/data/database/database';
import type { Day } from '@/data/dates/days';
import { getTime, joinDayAndTime, readClock, type Now } from '@/data/dates/local-time';
import { daySchema } from '@/data/field-schemas';
import type { Garment } from '@/data/garments/garment';
import { listGarmentsInUse } from '@/data/garments/garment-repository';
import { mergeDraft } from '@/data/merge-draft';
import { useListCachedDays } from './history';
import { useCurrentHour } from './now';
import { useDatabaseQuery, useDatabaseSnapshot } from './queries';
import { useServices } from './services';
import { useGetCachedTodayData } from './today';
import { useWrite } from './writes';

/** The route's parameters: `id` opens a stored entry, and the others prefill a new one. */
export type CareParams = { id?: string; type?: string; day?: string; question?: string };

interface EditedCare {
  draft: CareDraft;
  isStored: boolean;
  garments: Garment[];
}

interface CareEditor {
  query: UseQueryResult<EditedCare | null>;
  save: (initialDraft: CareDraft, editedDraft: CareDraft) => Promise<unknown>;
  remove: (id: string) => Promise<void>;
}

function prefillEntry(id: string, params: CareParams, garment: Garment | undefined, now: Now): CareEntry {
  const type = CARE_TYPES.find((candidate) => candidate === params.type) ?? 'compression';
  const day = daySchema.safeParse(params.day).data ?? now.today;
  return {
    ...createCareEntry(id, type, joinDayAndTime(day, getTime(now.localDateTime))),
    ...(garment && { garment: garment.name, garmentId: garment.id, area: garment.area }),
    questions: params.question ? [params.question] : [],
  };
}

function toEditedCare(entry: CareEntry, garments: Garment[]): EditedCare {
  return { draft: toCareDraft(entry), isStored: true, garments };
}

export function useCareEditor(params: CareParams): CareEditor {
  const { clock, generateId } = useServices();
  const write = useWrite();
  const getCachedTodayData = useGetCachedTodayData();
  const listCachedDays = useListCachedDays();

  function createNewCare(garments: Garment[], now: Now): EditedCare {
    return { draft: toCareDraft(prefillEntry(generateId(), params, garments[0], now)), isStored: false, garments };
  }

  async function loadCare(sql: Sql): Promise<EditedCare | null> {
    const now = readClock(clock);
    const garments = await listGarmentsInUse(sql, now.today);
    if (params.id === undefined) return createNewCare(garments, now);
    const entry = await getCareEntry(sql, params.id);
    return entry && toEditedCare(entry, garments);
  }

  function getCachedCare(): EditedCare | undefined {
    const now = readClock(clock);
    const garments = getCachedTodayData(now)?.garments;
    if (params.id === undefined) return garments && createNewCare(garments, now);
    const entry = listCachedDays()
      .flatMap(({ careEntries }) => careEntries)
      .find(({ id }) => id === params.id);
    return entry && garments && toEditedCare(entry, garments);
  }

  return {
    query: useDatabaseSnapshot(['careEntry'], loadCare, getCachedCare),
    save: (initialDraft, editedDraft) =>
      write(async (sql, now) => {
        const storedEntry = await getCareEntry(sql, editedDraft.id);
        const draft = storedEntry ? mergeDraft(initialDraft, editedDraft, toCareDraft(storedEntry)) : editedDraft;
        return saveCareEntry(sql, toCareEntry(draft, storedEntry), now);
      }),
    remove: (id) => write((sql) => deleteCareEntry(sql, id)),
  };
}

/** Returns the compression hours of `day` outside the entry `excludedId`. */
export function useLoggedCompressionHours(day: Day, excludedId: string): number {
  return (
    useDatabaseQuery(['compressionHours', day, excludedId], (sql) => sumCompressionHours(sql, day, excludedId)).data ??
    0
  );
}

export function useNextAppointment(): UseQueryResult<CareEntry | null> {
  const hour = useCurrentHour();
  return useDatabaseQuery(['nextAppointment', hour], (sql) => getNextAppointment(sql, hour));
}
