import { useState, type ReactNode } from 'react';
import { getDay, getTime, joinDayAndTime, type Now } from '@/data/dates/local-time';
import { getTimerStart, resolveWearEnd } from '@/data/wear-timer/wear-hours';
import type { WearTimer } from '@/data/wear-timer/wear-timer';
import { useDateFormatter } from '@/store/formatting';
import { DateRow, TimeRow } from '../form/date-time-rows';
import { useValidatedAction } from '../form/use-validated-action';
import { Button } from '../ui/button';
import { ListCard } from '../ui/card';
import { Text } from '../ui/text';

interface WearEndFormProps {
  timer: WearTimer;
  now: Now;
  onSubmit: (endedAt: string) => void;
}

export function WearEndForm({ timer, now, onSubmit }: WearEndFormProps): ReactNode {
  const formatter = useDateFormatter();
  const start = getTimerStart(timer, now.timeZone);
  // The end starts out equal to the start, which is refused, so no hours are invented.
  const [day, setDay] = useState(getDay(start));
  const [time, setTime] = useState(getTime(start));
  const submission = useValidatedAction(async () => onSubmit(resolveWearEnd(timer, joinDayAndTime(day, time), now)));

  return (
    <>
      <Text color="textSecondary">
        The timer has been running since {formatter.formatLongDay(getDay(start))} at{' '}
        {formatter.formatTime(getTime(start))}.
      </Text>
      <ListCard>
        <DateRow label="Day" value={day} onChange={setDay} maximumDay={now.today} />
        <TimeRow label="Time" value={time} onChange={setTime} error={submission.error} />
      </ListCard>
      <Button label="Continue" onPress={submission.run} />
      <Button label="It came off just now" variant="tinted" onPress={() => onSubmit(now.instant)} />
    </>
  );
}
