import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, SIZES } from '@/constants/theme';
import { getButtonColors, type ButtonTone, type ButtonVariant } from './button';
import { Icon, type IconSource } from './icon';
import { useColors } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Without a tone, the icon has the color of text. */
  tone?: ButtonTone;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  tone,
  size = SIZES.touchTarget,
  disabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = getButtonColors(variant, tone ?? 'primary');
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, { width: size, height: size }, background && { backgroundColor: colors[background] }]}
    >
      <Icon source={icon} color={tone ? foreground : 'text'} size={Math.max(SIZES.icon, size * 0.42)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
