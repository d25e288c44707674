import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, heroColors, lightColors, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };
export const heroTheme: Theme = { isDark: true, colors: heroColors };

/** Replaces the system's theme for a subtree. */
export const ThemeOverrideContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const systemTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return useContext(ThemeOverrideContext) ?? systemTheme;
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(getStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
