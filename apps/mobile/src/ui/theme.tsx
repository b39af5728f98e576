import { mapValues } from 'es-toolkit';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { THEMES, type Theme } from './tokens';

const ThemeContext = createContext(THEMES.light);

/** Sets the theme of a subtree. Content on a globe is always dark. */
export function ThemeScope({
  scheme,
  children,
}: {
  scheme: Theme['scheme'];
  children: ReactNode;
}): ReactElement {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme. */
export function createThemedStyles<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  createStyles: (colors: Theme['colors']) => TStyles,
): () => TStyles {
  const stylesByScheme = mapValues(THEMES, ({ colors }) => StyleSheet.create(createStyles(colors)));
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
