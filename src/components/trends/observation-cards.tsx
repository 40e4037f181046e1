import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '@/constants/theme';
import { describeObservation, describeObservationDays, formatObservationQuestion } from '@/data/trends/descriptions';
import type { Observation } from '@/data/trends/observations';
import { useAddQuestion } from '../appointments/use-add-question';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

function Overline(): ReactNode {
  return (
    <View style={styles.overline}>
      <Icon source={Lightbulb} color="primary" size={SIZES.iconSmall} />
      <Text variant="secondaryStrong" color="primary" role="heading">
        From your entries
      </Text>
    </View>
  );
}

function ObservationCard({ observation }: { observation: Observation }): ReactNode {
  const adding = useAddQuestion();
  return (
    <Card tone="primary" style={[styles.card, styles.cardWithAction]}>
      <Overline />
      <Text variant="heading" style={styles.prompt}>
        {describeObservation(observation)}
      </Text>
      <View>
        <Text variant="secondary">{describeObservationDays(observation)}</Text>
        <Button
          label="Add to my questions"
          variant="text"
          isCompact
          icon={Plus}
          onPress={() => adding.run(formatObservationQuestion(observation))}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

export function ObservationCards({ observations }: { observations: readonly Observation[] }): ReactNode {
  if (observations.length > 0) {
    return observations.map((observation) => <ObservationCard key={observation.factor} observation={observation} />);
  }
  return (
    <Card tone="primary" style={styles.card}>
      <Overline />
      <Text>Nothing stands out yet.</Text>
      <Text variant="secondary">
        If days with a trigger or with compression look different from the rest, you’ll see it here.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  cardWithAction: { paddingBottom: SPACING.xs },
  overline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  prompt: { fontSize: 18, lineHeight: 25 },
  action: { alignSelf: 'flex-start' },
});
