import type { UseQueryResult } from '@tanstack/react-query';
import type { Sql } from '@/data/database/database';
import type { Day } from '@/data/dates/days';
import { readClock } from '@/data/dates/local-time';
import { daySchema } from '@/data/field-schemas';
import { getFlareRange, type Flare } from '@/data/flares/flare';
import { createFlareDraft, toFlareDraft, toFlareInput, type FlareDraft } from '@/data/flares/flare-draft';
import { deleteFlare, endActiveFlare, getFlare, saveFlare, setFlareEndDate } from '@/data/flares/flare-repository';
import { useAction, type Action } from './actions';
import { useListCachedDays } from './history';
import { useHistoryViewStore } from './history-view';
import { useDatabaseSnapshot } from './queries';
import { useServices } from './services';
import { useShowToast } from './toast';
import { useWrite } from './writes';

/**
 * The route's parameters: `id` opens a stored flare, `day` is the start of a new one, and
 * `replaces` is the id of the active flare that ends when the new one is saved.
 */
export type FlareParams = { id?: string; day?: string; replaces?: string };

interface EditedFlare {
  draft: FlareDraft;
  isStored: boolean;
}

interface FlareEditor {
  query: UseQueryResult<EditedFlare | null>;
  save: (draft: FlareDraft) => Promise<unknown>;
  remove: (id: string) => Promise<void>;
}

function toEditedFlare(flare: Flare): EditedFlare {
  return { draft: toFlareDraft(flare), isStored: true };
}

export function useFlareEditor({ id, day, replaces }: FlareParams): FlareEditor {
  const { clock, generateId } = useServices();
  const write = useWrite();
  const revealFlare = useHistoryViewStore((state) => state.revealFlare);
  const listCachedDays = useListCachedDays();

  async function loadStoredFlare(sql: Sql): Promise<EditedFlare | null> {
    const flare = id && (await getFlare(sql, id));
    return flare ? toEditedFlare(flare) : null;
  }

  function getNewOrCachedFlare(): EditedFlare | undefined {
    if (id === undefined) {
      const startDate = daySchema.safeParse(day).data ?? readClock(clock).today;
      return { draft: createFlareDraft(generateId(), startDate), isStored: false };
    }
    const flare = listCachedDays()
      .flatMap(({ flares }) => flares)
      .find((candidate) => candidate.id === id);
    return flare && toEditedFlare(flare);
  }

  return {
    query: useDatabaseSnapshot(['flare'], loadStoredFlare, getNewOrCachedFlare),
    async save(draft) {
      const flare = await write(async (sql, now) => {
        if (replaces !== undefined) await endActiveFlare(sql, replaces, now);
        return saveFlare(sql, toFlareInput(draft), now);
      });
      revealFlare(flare, readClock(clock).today);
    },
    remove: (flareId) => write((sql) => deleteFlare(sql, flareId)),
  };
}

/** Ends `flare` and offers Undo. */
export function useEaseFlare(flare: Flare): Action<[endDate?: Day]> {
  const { haptics } = useServices();
  const write = useWrite();
  const showToast = useShowToast();
  return useAction(async (endDate) => {
    await write((sql, now) => setFlareEndDate(sql, flare.id, endDate ?? getFlareRange(flare, now.today).end, now));
    haptics.playSuccess();
    showToast({
      message: 'Flare closed.',
      action: { label: 'Undo', run: () => write((sql, now) => setFlareEndDate(sql, flare.id, null, now)) },
    });
  });
}
