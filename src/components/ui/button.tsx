import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SIZES, SPACING, type ColorName, type Tone } from '@/constants/theme';
import { Icon, type IconSource } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';

/** `surface` is for a tinted card, and `text` has no background. */
export type ButtonVariant = 'filled' | 'tinted' | 'surface' | 'text';
export type ButtonTone = Tone | 'danger';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  tone?: ButtonTone;
  /** A compact button is 44 high instead of 52. */
  isCompact?: boolean;
  icon?: IconSource;
  isPending?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function getButtonColors(
  variant: ButtonVariant,
  tone: ButtonTone,
): { background: ColorName | null; foreground: ColorName } {
  switch (variant) {
    case 'filled':
      return { background: tone, foreground: 'onPrimary' };
    case 'tinted':
      return { background: tone === 'danger' ? 'surfaceMuted' : `${tone}Tint`, foreground: tone };
    case 'surface':
      return { background: 'surface', foreground: tone };
    case 'text':
      return { background: null, foreground: tone };
  }
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  isCompact,
  icon,
  isPending,
  disabled,
  accessibilityLabel,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = getButtonColors(variant, tone);
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isPending}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.text,
        style,
      ]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isPending && <Icon source={icon} color={foreground} size={SIZES.iconSmall} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'headline'}
        color={foreground}
        isCentered={variant !== 'text'}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
  text: { paddingHorizontal: 0, minWidth: SIZES.touchTarget },
  label: { flexShrink: 1 },
});
