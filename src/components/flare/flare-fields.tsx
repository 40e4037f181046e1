import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLARE_SAFETY_LINE } from '@/constants/labels';
import { MAX_SHORT_TEXT_LENGTH } from '@/constants/limits';
import { SIZES, SPACING } from '@/constants/theme';
import { TRIGGERS, type Trigger } from '@/constants/vocabulary';
import { useToday } from '@/store/now';
import { AreasCard } from '../form/areas-card';
import { FieldError } from '../form/field-error';
import { FormDateRow } from '../form/form-date-row';
import { FormTextField, NoteCard } from '../form/form-text-field';
import { LevelPicker } from '../form/level-picker';
import { TriggerChips } from '../form/trigger-chips';
import { useField } from '../form/use-field';
import { Card, ListCard } from '../ui/card';
import { Deferred } from '../ui/deferred';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { CareStepsCard } from './care-steps-card';

function IntensityCard(): ReactNode {
  const field = useField<number | null>('intensity');
  return (
    <Card title="How intense is it?">
      <LevelPicker
        label="Intensity"
        value={field.value}
        onChange={field.setValue}
        tone="flare"
        minLabel="Mild"
        maxLabel="Severe"
      />
      <FieldError message={field.error} />
    </Card>
  );
}

function TriggersCard(): ReactNode {
  const hasOtherTrigger = useField<Trigger[]>('triggers').value.includes('other');
  return (
    <Card title="Possible triggers">
      <TriggerChips triggers={TRIGGERS} tone="flare" />
      {hasOtherTrigger && (
        <FormTextField name="otherTrigger" label="What else?" characterLimit={MAX_SHORT_TEXT_LENGTH} />
      )}
    </Card>
  );
}

export function FlareFields(): ReactNode {
  const today = useToday();
  return (
    <>
      <ListCard>
        <FormDateRow name="startDate" label="Started" maximumDay={today} />
        <FormDateRow name="endDate" label="Ended" maximumDay={today} placeholder="Still going" isClearable />
      </ListCard>
      <IntensityCard />
      {/* This is above the optional fields so that a three-tap flare shows it too. */}
      <View style={styles.safetyLine}>
        <Icon source={Info} color="textSecondary" size={SIZES.iconSmall} />
        <Text variant="secondary" style={styles.safetyText}>
          {FLARE_SAFETY_LINE}
        </Text>
      </View>
      <TriggersCard />
      <Deferred>
        <AreasCard title="Where is it?" tone="flare" />
        <CareStepsCard />
        <NoteCard placeholder="Anything you’d like to remember" />
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  safetyLine: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
  safetyText: { flex: 1 },
});
