import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes, spacing } from './metrics';
import { PALETTES, type Palette, type Scheme } from './palette';
import { fonts, typeScale } from './typography';

const shared = { spacing, radius, sizes, fonts, type: StyleSheet.create(typeScale) };

type Theme = Palette & typeof shared & { scheme: Scheme };

const THEMES: Record<Scheme, Theme> = {
  light: { ...shared, ...PALETTES.light, scheme: 'light' },
  dark: { ...shared, ...PALETTES.dark, scheme: 'dark' },
  night: { ...shared, ...PALETTES.night, scheme: 'night' },
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  /** The app is light or dark. The night sky sets `night` for what stands on it. */
  scheme: Scheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Makes a hook that gives a file's styles, built once for each scheme. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (theme: Theme): T => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
