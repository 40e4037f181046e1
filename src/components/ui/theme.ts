import { StyleSheet, useColorScheme } from 'react-native';
import { COLORS, type Colors } from '@/constants/theme';

function useThemeName(): keyof typeof COLORS {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return COLORS[useThemeName()];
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
    return stylesByTheme[useThemeName()];
  };
}
