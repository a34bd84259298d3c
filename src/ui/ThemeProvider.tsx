import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getTheme, type AccentName, type ColorScheme, type Theme } from './theme';

const ThemeContext = createContext(getTheme('light', 'indigo'));

interface ThemeProviderProps {
  /** Defaults to the scheme of the enclosing provider. */
  scheme?: ColorScheme;
  accent?: AccentName;
  children: ReactNode;
}

export function ThemeProvider({
  scheme,
  accent = 'indigo',
  children,
}: ThemeProviderProps): ReactNode {
  const parentTheme = useTheme();
  return (
    <ThemeContext value={getTheme(scheme ?? parentTheme.scheme, accent)}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook for a style sheet that is built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  function getStyles(theme: Theme): Styles {
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create<Styles>(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  }
  return function useStyles() {
    'use no memo'; // The compiler cannot hoist a function that closes over `getStyles`.
    return getStyles(useTheme());
  };
}
