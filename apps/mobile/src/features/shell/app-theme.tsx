import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useServices } from '../../services';
import { useStoreState } from '../../store';
import { palettes, ThemeProvider } from '../../ui';

// The navigator's background shows behind a sheet's content and during transitions.
const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: palettes.light.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.background } },
};

/** Applies the theme setting, which follows the system unless the user overrides it. */
export function AppTheme({ children }: { children: ReactNode }) {
  const { system } = useServices();
  const themeSetting = useStoreState((state) => state.data.settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;

  useEffect(() => system.applyTheme(themeSetting), [system, themeSetting]);

  return (
    <NavigationThemeProvider value={NAVIGATION_THEMES[scheme]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider scheme={scheme}>{children}</ThemeProvider>
    </NavigationThemeProvider>
  );
}
