import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { Icon, type IconSource } from '../ui/icon';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { FieldError } from './field-error';

interface PickerRowProps {
  label: string;
  valueLabel: string;
  onPress: () => void;
  icon?: IconSource;
  onClear?: () => void;
  error?: string;
}

/** A `ListCard` row with a label and a button that shows the value and opens its picker. */
export function PickerRow({ label, valueLabel, onPress, icon, onClear, error }: PickerRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text variant="bodyStrong" aria-hidden>
          {label}
        </Text>
        <View style={[styles.value, error !== undefined && styles.invalid]}>
          <Touchable
            aria-label={`${label}, ${valueLabel}`}
            onPress={onPress}
            style={[styles.button, onClear && styles.beforeClear]}
          >
            <Text style={styles.valueLabel}>{valueLabel}</Text>
            {icon && <Icon source={icon} size={SIZES.iconSmall} />}
          </Touchable>
          {onClear && (
            <Touchable aria-label={`Clear ${label}`} onPress={onClear} style={styles.clear}>
              <Icon source={X} size={SIZES.iconSmall} />
            </Touchable>
          )}
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  value: {
    maxWidth: '100%',
    flexDirection: 'row',
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  invalid: { borderColor: colors.danger },
  button: {
    minHeight: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  beforeClear: { paddingRight: 0 },
  valueLabel: { flexShrink: 1 },
  clear: { width: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
}));
