import type { UseQueryResult } from '@tanstack/react-query';
import type { Day } from '@/data/dates/days';
import { readClock } from '@/data/dates/local-time';
import { daySchema } from '@/data/field-schemas';
import { getFlareRange, type Flare } from '@/data/flares/flare';
import { createFlareDraft, toFlareDraft, toFlareInput, type FlareDraft } from '@/data/flares/flare-draft';
import { deleteFlare, getFlare, saveFlare, setFlareEndDate } from '@/data/flares/flare-repository';
import { useAction, type Action } from './actions';
import { useDatabaseSnapshot } from './queries';
import { useServices } from './services';
import { useShowToast } from './toast';
import { useWrite } from './writes';

/** The route's parameters: `id` opens a stored flare, and `day` is the start of a new one. */
export type FlareParams = { id?: string; day?: string };

interface FlareEditor {
  query: UseQueryResult<{ draft: FlareDraft; isStored: boolean } | null>;
  save: (draft: FlareDraft) => Promise<unknown>;
  remove: (id: string) => Promise<void>;
}

export function useFlareEditor({ id, day }: FlareParams): FlareEditor {
  const { clock, generateId } = useServices();
  const write = useWrite();
  const query = useDatabaseSnapshot(['flare'], async (sql) => {
    if (id === undefined) {
      const startDate = daySchema.safeParse(day).data ?? readClock(clock).today;
      return { draft: createFlareDraft(generateId(), startDate), isStored: false };
    }
    const flare = await getFlare(sql, id);
    return flare && { draft: toFlareDraft(flare), isStored: true };
  });
  return {
    query,
    save: (draft) => write((sql, now) => saveFlare(sql, toFlareInput(draft), now)),
    remove: (flareId) => write((sql) => deleteFlare(sql, flareId)),
  };
}

/** Returns a function that ends `flare` on `endDate`, by default today. */
export function useCloseFlare(flare: Flare): (endDate?: Day) => Promise<void> {
  const write = useWrite();
  return (endDate) =>
    write((sql, now) => setFlareEndDate(sql, flare.id, endDate ?? getFlareRange(flare, now.today).end, now));
}

/** Ends `flare` and offers Undo. */
export function useEaseFlare(flare: Flare): Action<[endDate?: Day]> {
  const { haptics } = useServices();
  const write = useWrite();
  const closeFlare = useCloseFlare(flare);
  const showToast = useShowToast();
  return useAction(async (endDate) => {
    await closeFlare(endDate);
    haptics.playSuccess();
    showToast({
      message: 'Flare closed.',
      action: { label: 'Undo', run: () => write((sql, now) => setFlareEndDate(sql, flare.id, null, now)) },
    });
  });
}
