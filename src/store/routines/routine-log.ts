import { useState } from 'react';
import { createCareEntry } from '@/data/care/care-entry';
import { saveCareEntry } from '@/data/care/care-repository';
import type { Routine } from '@/data/routines/routine';
import { useAction, type Action } from '../actions';
import { useServices } from '../services';
import { useUpdateSettings } from '../settings';
import { useShowToast } from '../toast';
import { useWrite } from '../writes';

/** A failed write does not interrupt playback. */
export function useSaveLastPlayed(): (routineId: string) => void {
  const { crashReporter } = useServices();
  const updateSettings = useUpdateSettings();
  return (routineId) => void updateSettings({ lastPlayedRoutineId: routineId }).catch(crashReporter.reportError);
}

/** Saves a movement entry. Its id is fixed per mount, so a repeated press cannot add a second entry. */
export function useLogRoutine(routine: Routine, durationMin: number | null, onLogged: () => void): Action<[]> {
  const { generateId, haptics } = useServices();
  const write = useWrite();
  const showToast = useShowToast();
  const [entryId] = useState(() => generateId());
  return useAction(async () => {
    await write((sql, now) => {
      const entry = createCareEntry(entryId, 'movement', now.localDateTime);
      // The note keeps the title readable in History and in backups, which have no catalog.
      return saveCareEntry(sql, { ...entry, durationMin, routineId: routine.id, note: routine.title }, now);
    });
    haptics.playSuccess();
    showToast({ message: 'Movement logged' });
    onLogged();
  });
}
