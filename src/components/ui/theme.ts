import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { COLORS, type Colors } from '@/constants/theme';

/** `AppFrame` provides this, so that each text and icon needs no subscription to the system's color scheme. */
export const ThemeContext = createContext<keyof typeof COLORS>('light');

export function useColors(): Colors {
  return COLORS[use(ThemeContext)];
}

/** Builds a style sheet for each theme, and returns the hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByTheme = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByTheme[use(ThemeContext)];
  };
}
