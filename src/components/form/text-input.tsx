import type { ReactNode } from 'react';
import { Platform, TextInput as NativeTextInput, type TextInputProps } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from '@/constants/theme';
import { useColors } from '../ui/theme';

/** An input in the app's type and colors, without a label or a frame. Most screens use `TextField`. */
export function TextInput({
  variant = 'body',
  style,
  ...props
}: TextInputProps & { variant?: TextVariant }): ReactNode {
  const colors = useColors();
  // A line height moves the text off center in a single-line input on iOS.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // TalkBack omits the label of an input that has a value or a placeholder, but speaks its hint.
      accessibilityHint={Platform.OS === 'android' ? props['aria-label'] : undefined}
      style={[{ fontFamily, fontSize, color: colors.text }, style]}
      {...props}
    />
  );
}
