import type { ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { countCharacters } from '@/data/field-schemas';
import { formatInteger } from '@/data/format/numbers';
import { Text } from '../ui/text';
import { createThemedStyles } from '../ui/theme';
import { FieldError } from './field-error';
import { TextInput } from './text-input';

/** From this share of the limit, the counter is below the input, since the top of a long text is off screen. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  /** Shown in a counter. Longer text is not cut off, so a paste loses nothing; saving reports it. */
  characterLimit?: number;
  /** Makes the field several lines high from the start. */
  isTall?: boolean;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden,
  characterLimit,
  isTall,
  error,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const characterCount = countCharacters(props.value);
  const isNearLimit = characterLimit !== undefined && characterCount >= characterLimit * COUNTER_THRESHOLD;
  const counter = characterLimit !== undefined && (
    <Text variant="caption" color={characterCount > characterLimit ? 'danger' : 'textSecondary'} style={styles.counter}>
      {formatInteger(characterCount)} / {formatInteger(characterLimit)}
    </Text>
  );

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <View style={styles.labelRow}>
          <Text variant="bodyStrong" aria-hidden style={styles.label}>
            {label}
          </Text>
          {isTall && !isNearLimit && counter}
        </View>
      )}
      <TextInput
        aria-label={label}
        multiline={isTall}
        style={[styles.input, isTall && styles.tall, error !== undefined && styles.invalid]}
        {...props}
      />
      {isNearLimit && counter}
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  counter: { textAlign: 'right' },
  input: {
    minHeight: SIZES.touchTarget + SPACING.xs,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  tall: { minHeight: 104, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
}));
