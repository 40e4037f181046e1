import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { Touchable } from './touchable';

interface ChoiceProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function CheckboxRow({ label, isSelected, onPress }: ChoiceProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.row}>
      <View style={[styles.box, isSelected && styles.boxSelected]}>
        {isSelected && <Icon source={Check} color="onPrimary" size={16} />}
      </View>
      <Text style={styles.texts}>{label}</Text>
    </Touchable>
  );
}

/** One option of a single choice, drawn as a card. Wrap the options in a view with the `radiogroup` role. */
export function RadioCard({
  label,
  subtitle,
  value,
  isSelected,
  onPress,
}: ChoiceProps & { subtitle?: string; value?: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, styles.card, isSelected && styles.cardSelected]}
    >
      <View style={[styles.box, styles.circle, isSelected && styles.circleSelected]} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{label}</Text>
        {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
      </View>
      {value !== undefined && <Text variant="headline">{value}</Text>}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: SIZES.touchTarget, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 1.5,
    borderColor: colors.control,
  },
  boxSelected: { borderColor: colors.primary, backgroundColor: colors.primary },
  card: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  cardSelected: { borderColor: colors.primary },
  circle: { borderRadius: RADII.full },
  circleSelected: { borderWidth: 7, borderColor: colors.primary },
}));
