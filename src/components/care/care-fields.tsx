import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPE_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import type { CareType } from '@/constants/vocabulary';
import type { Time } from '@/data/dates/local-time';
import type { Garment } from '@/data/garments/garment';
import { useToday } from '@/store/now';
import { TimeRow } from '../form/date-time-rows';
import { FieldError } from '../form/field-error';
import { FormDateRow } from '../form/form-date-row';
import { FormTextField, NoteCard } from '../form/form-text-field';
import { TypeChips } from '../form/type-chips';
import { useField } from '../form/use-field';
import { ListCard } from '../ui/card';
import { Deferred } from '../ui/deferred';
import { CARE_TYPE_ICONS } from '../ui/entry-icons';
import { CompressionFields } from './compression-fields';
import { QuestionsCard } from './questions-card';

/** Ordered so that the chips fill their lines. */
const TYPE_ORDER: readonly CareType[] = [
  'compression',
  'movement',
  'elevation',
  'physio',
  'note',
  'appointment',
  'water_exercise',
  'pump',
  'mld',
];

function SessionCard({ isAppointment }: { isAppointment: boolean }): ReactNode {
  const today = useToday();
  const time = useField<Time>('time');
  return (
    <ListCard>
      <FormDateRow name="date" label="Date" maximumDay={isAppointment ? undefined : today} />
      {isAppointment && <TimeRow label="Time" value={time.value} onChange={time.setValue} />}
      <View style={styles.duration}>
        <FormTextField name="durationMin" label="Minutes" placeholder="Optional" inputMode="numeric" />
      </View>
    </ListCard>
  );
}

export function CareFields({ entryId, garments }: { entryId: string; garments: Garment[] }): ReactNode {
  const { value: type, setValue: setType, error } = useField<CareType>('type');
  const noteCard = <NoteCard placeholder={type === 'note' ? 'Anything you’d like to remember' : 'Optional'} />;
  return (
    <>
      <TypeChips
        label="Type of care"
        types={TYPE_ORDER}
        labels={CARE_TYPE_LABELS}
        icons={CARE_TYPE_ICONS}
        tone="care"
        value={type}
        onChange={setType}
      />
      <FieldError message={error} />
      {type === 'note' && noteCard}
      {type === 'compression' ? (
        <CompressionFields entryId={entryId} garments={garments} />
      ) : (
        <SessionCard isAppointment={type === 'appointment'} />
      )}
      {type === 'appointment' && <QuestionsCard />}
      {type !== 'note' && <Deferred>{noteCard}</Deferred>}
    </>
  );
}

const styles = StyleSheet.create({ duration: { paddingVertical: SPACING.md } });
