import { useState, type ReactNode } from 'react';
import { MAX_DAILY_COMPRESSION_HOURS } from '@/constants/limits';
import type { Day } from '@/data/dates/days';
import { parseTypedNumber } from '@/data/format/numbers';
import type { ProposedWear } from '@/data/wear-timer/wear-timer-repository';
import { useDateFormatter } from '@/store/formatting';
import { useFinishWearTimer } from '@/store/wear-timer';
import { ComfortPicker } from '../care/comfort-picker';
import { HoursStepper } from '../care/hours-stepper';
import { FieldError } from '../form/field-error';
import { useValidatedAction } from '../form/use-validated-action';
import { Card } from '../ui/card';
import { Text } from '../ui/text';
import { useDoublePressGuard } from '../ui/double-press';

/** Shows each day's hours for adjustment, and saves on the tap that picks the comfort. */
export function WearHoursForm({ days }: { days: ProposedWear[] }): ReactNode {
  const formatter = useDateFormatter();
  const finishWearTimer = useFinishWearTimer();
  const [typedHoursByDay, setTypedHoursByDay] = useState<Record<Day, string>>({});
  const getHoursText = ({ day, hours }: ProposedWear): string => typedHoursByDay[day] ?? String(hours);
  const saving = useValidatedAction((comfort: number) =>
    finishWearTimer(
      days.map((wear) => ({ day: wear.day, hours: parseTypedNumber(getHoursText(wear)) })),
      comfort,
    ),
  );
  const chooseComfort = useDoublePressGuard(saving.run);

  return (
    <>
      {days.map((wear) => (
        <Card key={wear.day} title={formatter.formatLongDay(wear.day)}>
          <HoursStepper
            label={`Hours on ${formatter.formatLongDay(wear.day)}`}
            text={getHoursText(wear)}
            onChange={(text) => setTypedHoursByDay({ ...typedHoursByDay, [wear.day]: text })}
            loggedHours={wear.loggedHours}
          />
          {wear.isCapped && (
            <Text variant="secondary" isCentered>
              The timer ran longer, but a day holds {MAX_DAILY_COMPRESSION_HOURS} hours.
            </Text>
          )}
        </Card>
      ))}
      <FieldError message={saving.error} />
      <Card title="How comfortable was it?" subtitle="Choosing saves the hours.">
        <ComfortPicker value={null} onChange={chooseComfort} />
      </Card>
    </>
  );
}
