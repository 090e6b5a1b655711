import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors } from './colors';

const THEMES = {
  light: { isDark: false, colors: lightColors },
  dark: { isDark: true, colors: darkColors },
};

const ThemeContext = createContext(THEMES.light);

/** @param {{mode?: 'system' | 'light' | 'dark'}} props Providers nest: the nearest one applies. */
export function ThemeProvider({ mode = 'system', children }) {
  const systemMode = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[mode === 'system' ? systemMode : mode];
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook. `buildStyles` runs once per theme, not once per component instance. */
export function createThemedStyles(buildStyles) {
  const stylesByTheme = new Map();
  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      stylesByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return stylesByTheme.get(theme);
  };
}
