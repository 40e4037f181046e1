import Hand from 'lucide-react-native/icons/hand';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SAFETY_HEADLINE, SAFETY_SECTIONS } from '@/constants/routines';
import { SPACING } from '@/constants/theme';
import type { Routine } from '@/data/routines/routine';
import { listCautions } from '@/data/routines/routine-text';
import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';

export function SafetyCard({ routine }: { routine: Routine }): ReactNode {
  const styles = useStyles();
  const sections = [{ heading: 'In this routine', text: listCautions(routine).join(' ') }, ...SAFETY_SECTIONS];
  return (
    <Card tone="premium">
      <View style={styles.header}>
        <Icon source={Hand} color="premium" />
        <Text variant="headline" role="heading" style={styles.headline}>
          {SAFETY_HEADLINE}
        </Text>
      </View>
      {sections.map(({ heading, text }) => (
        <View key={heading} style={styles.section}>
          <Text variant="secondaryStrong" color="premium">
            {heading}
          </Text>
          <Text variant="secondary" color="text">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', gap: SPACING.md },
  headline: { flex: 1 },
  section: { gap: 2, paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: `${colors.premium}26` },
}));
