import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SAFETY_HEADLINE, SAFETY_PARAGRAPHS } from '@/constants/routines';
import { SPACING } from '@/constants/theme';
import type { Routine } from '@/data/routines/routine';
import { listCautions } from '@/data/routines/routine-text';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export function SafetyCard({ routine }: { routine: Routine }): ReactNode {
  return (
    <Card tone="premium">
      <View style={styles.header}>
        <Icon source={Hand} color="premium" />
        <Text variant="headline" role="heading" style={styles.headline}>
          {SAFETY_HEADLINE}
        </Text>
      </View>
      <Text variant="secondaryStrong">{listCautions(routine).join(' ')}</Text>
      {SAFETY_PARAGRAPHS.map((paragraph) => (
        <Text key={paragraph} variant="secondary" color="text">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: SPACING.md },
  headline: { flex: 1 },
});
