import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IMPACT_PROMPT, RATING_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { NAMED_TRIGGERS, SYMPTOMS } from '@/constants/vocabulary';
import { AreasCard } from '../form/areas-card';
import { NoteCard } from '../form/form-text-field';
import { TriggerChips } from '../form/trigger-chips';
import { Card } from '../ui/card';
import { Deferred } from '../ui/deferred';
import { Text } from '../ui/text';
import { MoodCard } from './mood-card';
import { RatingSlider } from './rating-slider';

const ENERGY_SCALE = { minLabel: 'Empty', maxLabel: 'Full' };

export function CheckInFields({ isToday }: { isToday: boolean }): ReactNode {
  const dayName = isToday ? 'today' : 'that day';
  return (
    <>
      <Text variant="secondary" isCentered>
        Rate each at its worst {dayName}. Skip any you like.
      </Text>
      <Card style={styles.sliders}>
        {SYMPTOMS.map((symptom) => (
          <RatingSlider
            key={symptom}
            name={symptom}
            label={RATING_LABELS[symptom]}
            {...(symptom === 'energy' && ENERGY_SCALE)}
          />
        ))}
      </Card>
      <Deferred>
        <Card style={styles.sliders}>
          <RatingSlider name="impact" label={IMPACT_PROMPT} minLabel="Not at all" maxLabel="Completely" />
        </Card>
        <MoodCard />
        <AreasCard title="Where do you feel it?" tone="primary" />
        <Card title={`Anything going on ${dayName}?`}>
          <TriggerChips triggers={NAMED_TRIGGERS} tone="primary" />
        </Card>
        <NoteCard placeholder="Anything you’d like to remember" />
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({ sliders: { gap: SPACING.xs, paddingTop: SPACING.xs } });
