import { type PropsWithChildren, useEffect, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { useAppSelector } from '../redux/hooks';
import { createTheme, type Theme } from '../styles/theme';
import { requiredContext } from './requiredContext';
import { useServices } from './services';

const [ThemeContext, useTheme] = requiredContext<Theme>('useTheme');

export { ThemeContext, useTheme };

const SCHEMES = { day: 'light', night: 'dark', system: null } as const;

export function AppearanceProvider({ children }: PropsWithChildren) {
  const { system } = useServices();
  const chosen = useAppSelector(state => SCHEMES[state.settings.theme]);
  const accent = useAppSelector(state => state.settings.accent);
  const phone = useColorScheme();
  const appearance = (chosen ?? phone) === 'dark' ? 'night' : 'day';
  const theme = useMemo(
    () => createTheme(appearance, accent),
    [appearance, accent],
  );

  useEffect(() => system.setColorScheme(chosen), [system, chosen]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Makes a hook for a style sheet that is built once for each theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Styles>,
) {
  const sheets = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create<Styles>(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
