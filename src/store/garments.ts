import type { UseQueryResult } from '@tanstack/react-query';
import { readClock } from '@/data/dates/local-time';
import { getReplacementDueDate, type Garment } from '@/data/garments/garment';
import { createGarmentDraft, toGarmentDraft, toGarmentInput, type GarmentDraft } from '@/data/garments/garment-draft';
import {
  deleteGarment,
  getGarment,
  listGarmentsWithUsage,
  saveGarment,
  type GarmentWithUsage,
} from '@/data/garments/garment-repository';
import { useAction, type Action } from './actions';
import { useDatabaseQuery, useDatabaseSnapshot } from './queries';
import { useServices } from './services';
import { useWrite } from './writes';

interface GarmentEditor {
  query: UseQueryResult<{ draft: GarmentDraft; isStored: boolean } | null>;
  save: (draft: GarmentDraft) => Promise<unknown>;
  remove: (id: string) => Promise<void>;
}

export function useGarments(): UseQueryResult<GarmentWithUsage[]> {
  return useDatabaseQuery(['garments'], listGarmentsWithUsage);
}

export function useGarmentEditor(id: string | undefined): GarmentEditor {
  const { clock, generateId } = useServices();
  const write = useWrite();
  const query = useDatabaseSnapshot(['garment'], async (sql) => {
    if (id === undefined) return { draft: createGarmentDraft(generateId(), readClock(clock).today), isStored: false };
    const garment = await getGarment(sql, id);
    return garment && { draft: toGarmentDraft(garment), isStored: true };
  });
  return {
    query,
    save: (draft) => write((sql, now) => saveGarment(sql, toGarmentInput(draft), now.today)),
    remove: (garmentId) => write((sql) => deleteGarment(sql, garmentId)),
  };
}

export function useDismissReplacementNote(garment: Garment): Action<[]> {
  const write = useWrite();
  return useAction(() =>
    write((sql, now) => saveGarment(sql, { ...garment, dismissedDueDate: getReplacementDueDate(garment) }, now.today)),
  );
}
