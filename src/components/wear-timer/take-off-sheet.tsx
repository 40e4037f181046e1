import { useState, type ReactNode } from 'react';
import type { Now } from '@/data/dates/local-time';
import { needsEndTime } from '@/data/wear-timer/wear-hours';
import type { WearTimer } from '@/data/wear-timer/wear-timer';
import { useCancelWearTimer, useProposedWear } from '@/store/wear-timer';
import { Sheet } from '../overlay/sheet';
import { Button } from '../ui/button';
import { QueryView } from '../ui/query-view';
import { WearEndForm } from './wear-end-form';
import { WearHoursForm } from './wear-hours-form';

interface TakeOffSheetProps {
  timer: WearTimer;
  /** When "Take off" was pressed. */
  takenOffAt: Now;
  onDismiss: () => void;
}

function ProposedHours({ timer, endedAt }: { timer: WearTimer; endedAt: string }): ReactNode {
  return <QueryView query={useProposedWear(timer, endedAt)}>{(days) => <WearHoursForm days={days} />}</QueryView>;
}

/** The timer keeps running until the hours are saved or it is cancelled. */
export function TakeOffSheet({ timer, takenOffAt, onDismiss }: TakeOffSheetProps): ReactNode {
  const cancellation = useCancelWearTimer(timer);
  const [endedAt, setEndedAt] = useState(needsEndTime(timer, takenOffAt.instant) ? null : takenOffAt.instant);
  return (
    <Sheet title={endedAt === null ? 'When did it come off?' : timer.garment} onDismiss={onDismiss}>
      {endedAt === null ? (
        <WearEndForm timer={timer} now={takenOffAt} onSubmit={setEndedAt} />
      ) : (
        <ProposedHours timer={timer} endedAt={endedAt} />
      )}
      <Button label="Cancel the timer" variant="text" tone="danger" isCompact onPress={cancellation.run} />
    </Sheet>
  );
}
