import memoize from 'lodash-es/memoize';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { getThemeColors, type ThemeColors } from './colors';
import { THEME_PALETTES, type ThemePalette } from './themes';

export const ThemeContext = createContext<ThemePalette>(THEME_PALETTES.paper);

export function useColors(): ThemeColors {
  return getThemeColors(useContext(ThemeContext));
}

/** Returns a hook that gives the styles for the current theme, built once for each theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const getStyles = memoize((colors: ThemeColors) => StyleSheet.create(buildStyles(colors)));
  return function useStyles(): Styles {
    return getStyles(useColors());
  };
}
