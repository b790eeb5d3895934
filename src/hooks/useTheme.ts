import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '../constants/colors';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useThemeScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): ThemeColors {
  return THEME_COLORS[useThemeScheme()];
}

/** Returns a hook that selects the style sheet of the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(createStyles(THEME_COLORS.dark)),
    light: StyleSheet.create(createStyles(THEME_COLORS.light)),
  };
  return function useStyles() {
    return stylesByScheme[useThemeScheme()];
  };
}
