import type { ReactNode } from 'react';
import type { Day } from '@/data/dates/days';
import type { Garment } from '@/data/garments/garment';
import { useLoggedCompressionHours } from '@/store/care';
import { useToday } from '@/store/now';
import { AreaRow } from '../form/area-row';
import { FieldError } from '../form/field-error';
import { FormDateRow } from '../form/form-date-row';
import { useField } from '../form/use-field';
import { Card, ListCard } from '../ui/card';
import { Deferred } from '../ui/deferred';
import { ComfortPicker } from './comfort-picker';
import { GarmentRow } from './garment-row';
import { HoursStepper } from './hours-stepper';

function HoursCard({ entryId }: { entryId: string }): ReactNode {
  const field = useField<string>('hoursWorn');
  const loggedHours = useLoggedCompressionHours(useField<Day>('date').value, entryId);
  return (
    <Card title="Hours worn">
      <HoursStepper label="Hours worn" text={field.value} onChange={field.setValue} loggedHours={loggedHours} />
      <FieldError message={field.error} />
    </Card>
  );
}

function ComfortCard(): ReactNode {
  const field = useField<number | null>('comfort');
  return (
    <Card title="Comfort">
      <ComfortPicker value={field.value} onChange={field.setValue} />
      <FieldError message={field.error} />
    </Card>
  );
}

export function CompressionFields({ entryId, garments }: { entryId: string; garments: Garment[] }): ReactNode {
  const today = useToday();
  return (
    <>
      <ListCard>
        <GarmentRow garments={garments} />
        <AreaRow />
        <FormDateRow name="date" label="Date" maximumDay={today} />
      </ListCard>
      <HoursCard entryId={entryId} />
      <Deferred>
        <ComfortCard />
      </Deferred>
    </>
  );
}
