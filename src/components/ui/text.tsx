import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, TEXT_STYLES, type ColorName, type TextVariant } from '@/constants/theme';
import { useColors } from './theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for the `secondary` and `caption` variants, otherwise to `text`. */
  color?: ColorName;
  isCentered?: boolean;
}

/** Titles and figures start large, so they scale less than body text. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  figureLarge: 1.4,
  heading: 1.6,
  figure: 1.6,
};

export function Text({ variant = 'body', color, isCentered, style, ...props }: TextProps): ReactNode {
  const colors = useColors();
  const defaultColor = variant === 'secondary' || variant === 'caption' ? 'textSecondary' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color ?? defaultColor] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
