import type { UseQueryResult } from '@tanstack/react-query';
import type { Day } from '@/data/dates/days';
import type { Garment } from '@/data/garments/garment';
import type { WearTimer } from '@/data/wear-timer/wear-timer';
import {
  deleteWearTimer,
  finishWearTimer,
  proposeWear,
  startWearTimer,
  type ProposedWear,
} from '@/data/wear-timer/wear-timer-repository';
import { useAction, type Action } from './actions';
import { useConfirm } from './confirmation';
import { useDatabaseSnapshot } from './queries';
import { useServices } from './services';
import { useShowToast } from './toast';
import { useWrite } from './writes';

export function useStartWearTimer(): Action<[garment: Garment]> {
  const { generateId, haptics } = useServices();
  const write = useWrite();
  return useAction(async (garment) => {
    await write((sql, now) => startWearTimer(sql, generateId(), garment, now));
    haptics.playSuccess();
  });
}

export function useCancelWearTimer(timer: WearTimer): Action<[]> {
  const write = useWrite();
  const confirm = useConfirm();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Cancel the timer?',
      message: 'No hours will be saved for this wear.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep it running',
      isDestructive: true,
    });
    if (isConfirmed) await write((sql) => deleteWearTimer(sql, timer.id));
  });
}

export function useProposedWear(timer: WearTimer, endedAt: string): UseQueryResult<ProposedWear[]> {
  const { clock } = useServices();
  return useDatabaseSnapshot(['proposedWear', endedAt], (sql) => proposeWear(sql, timer, endedAt, clock.getTimeZone()));
}

export function useFinishWearTimer(): (days: { day: Day; hours: number | null }[], comfort: number) => Promise<void> {
  const { generateId, haptics } = useServices();
  const write = useWrite();
  const showToast = useShowToast();
  return async (days, comfort) => {
    await write((sql, now) => finishWearTimer(sql, { days, comfort, generateId }, now));
    haptics.playSuccess();
    showToast({ message: 'Compression saved.' });
  };
}
