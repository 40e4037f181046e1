import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import Flower from 'lucide-react-native/icons/flower-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { IconTile } from '../ui/icon-tile';
import { Text } from '../ui/text';

const BENEFITS = [
  { icon: FileText, title: 'Appointment reports', description: 'A clear PDF with your questions' },
  { icon: ChartLine, title: '30 and 90-day trends', description: 'See how things change over time' },
  { icon: Flower, title: 'Every routine', description: 'Seated, standing and lying down' },
];

export function PlusBenefits(): ReactNode {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, description }) => (
        <View key={title} style={styles.row}>
          <IconTile icon={icon} tone="premium" />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="secondary">{description}</Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, marginVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
