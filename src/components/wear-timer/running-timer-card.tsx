import { useState, type ReactNode } from 'react';
import { getDay, getTime, readClock, type Now } from '@/data/dates/local-time';
import { getElapsedHours, getTimerStart, needsEndTime } from '@/data/wear-timer/wear-hours';
import type { WearTimer } from '@/data/wear-timer/wear-timer';
import { useDateFormatter, useHoursFormatter } from '@/store/formatting';
import { useNow } from '@/store/now';
import { useServices } from '@/store/services';
import { Button } from '../ui/button';
import { ListCard } from '../ui/card';
import { CARE_TYPE_ICONS } from '../ui/entry-icons';
import { ListRow } from '../ui/list-row';
import { TakeOffSheet } from './take-off-sheet';

export function RunningTimerCard({ timer }: { timer: WearTimer }): ReactNode {
  const { clock } = useServices();
  const now = useNow();
  const formatter = useDateFormatter();
  const formatHours = useHoursFormatter();
  const [takenOffAt, setTakenOffAt] = useState<Now | null>(null);

  const start = getTimerStart(timer, now.timeZone);
  const startDayLabel = getDay(start) === now.today ? '' : `${formatter.formatShortDay(getDay(start))}, `;
  const hours = getElapsedHours(timer, now.instant);
  const elapsedLabel = hours === 0 ? 'Just put on' : `On for ${formatHours(hours)}`;

  return (
    <>
      <ListCard>
        <ListRow
          icon={CARE_TYPE_ICONS.compression}
          tone="care"
          title={needsEndTime(timer, now.instant) ? 'Still on?' : elapsedLabel}
          subtitle={`Since ${startDayLabel}${formatter.formatTime(getTime(start))}`}
          control={<Button label="Take off" tone="care" isCompact onPress={() => setTakenOffAt(readClock(clock))} />}
        />
      </ListCard>
      {takenOffAt !== null && (
        <TakeOffSheet timer={timer} takenOffAt={takenOffAt} onDismiss={() => setTakenOffAt(null)} />
      )}
    </>
  );
}
