import type { ReactNode } from 'react';
import { MAX_SHORT_TEXT_LENGTH } from '@/constants/limits';
import { useToday } from '@/store/now';
import { AreaRow } from '../form/area-row';
import { FormDateRow } from '../form/form-date-row';
import { FormTextField } from '../form/form-text-field';
import { useField } from '../form/use-field';
import { Card, ListCard } from '../ui/card';
import { Text } from '../ui/text';
import { ToggleRow } from '../ui/toggle';

function RetiredCard(): ReactNode {
  const field = useField<boolean>('retired');
  return (
    <ListCard>
      <ToggleRow
        label="Retired"
        subtitle="No longer offered. Its entries stay."
        isOn={field.value}
        onChange={field.setValue}
      />
    </ListCard>
  );
}

export function GarmentFields({ isStored }: { isStored: boolean }): ReactNode {
  const today = useToday();
  return (
    <>
      <Card>
        <FormTextField name="name" label="Name" placeholder="Such as tights" characterLimit={MAX_SHORT_TEXT_LENGTH} />
        <FormTextField
          name="compressionClass"
          label="Class on the label"
          placeholder="Optional"
          characterLimit={MAX_SHORT_TEXT_LENGTH}
        />
      </Card>
      <ListCard>
        <AreaRow />
        <FormDateRow name="firstWornOn" label="First worn" maximumDay={today} alwaysShowsYear />
      </ListCard>
      <Card>
        <FormTextField name="replacementMonths" label="Months until replacement" inputMode="numeric" />
        <Text variant="secondary">Today shows a quiet note when that time comes.</Text>
      </Card>
      {isStored && <RetiredCard />}
    </>
  );
}
