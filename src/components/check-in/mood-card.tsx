import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MOOD_LABELS } from '@/constants/labels';
import { SPACING } from '@/constants/theme';
import { LEVELS } from '../form/level-picker';
import { useField } from '../form/use-field';
import { Card, Divider } from '../ui/card';
import { Text } from '../ui/text';
import { ToggleRow } from '../ui/toggle';
import { Touchable } from '../ui/touchable';
import { MoodFace } from './mood-face';

const FACE_SIZE = 48;

export function MoodCard(): ReactNode {
  const mood = useField<number | null>('mood');
  const bruising = useField<boolean>('bruising');
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="bodyStrong" role="heading">
          Mood
        </Text>
        <Text variant="secondary">{mood.value === null ? 'Not rated' : MOOD_LABELS[mood.value]}</Text>
      </View>
      <View role="radiogroup" aria-label="Mood" style={styles.row}>
        {LEVELS.map((level) => (
          <Touchable
            key={level}
            role="radio"
            aria-label={`Mood: ${MOOD_LABELS[level]}`}
            aria-checked={level === mood.value}
            accessibilityHint={level === mood.value ? 'Clears the mood' : undefined}
            onPress={() => mood.setValue(level === mood.value ? null : level)}
          >
            <MoodFace mood={level} isSelected={level === mood.value} size={FACE_SIZE} />
          </Touchable>
        ))}
      </View>
      <View>
        <Divider />
        <ToggleRow label="Any bruising?" isOn={bruising.value} onChange={bruising.setValue} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
