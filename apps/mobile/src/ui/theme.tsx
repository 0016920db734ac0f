import type { HabitColor } from '@habit/core';
import { createContext, useContext, type ReactNode } from 'react';
import { habitColors, palettes, tintOpacities, type ColorScheme, type Palette } from './tokens';

export interface Theme {
  scheme: ColorScheme;
  colors: Palette;
  getHabitColor: (color: HabitColor) => string;
  /** The translucent habit colour of the streak highlight and of tinted cards. */
  getHabitTint: (color: HabitColor) => string;
}

/** Returns `hexColor` (#rrggbb) at `opacity` (0 to 1). */
export function applyOpacity(hexColor: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
}

function createTheme(scheme: ColorScheme): Theme {
  return {
    scheme,
    colors: palettes[scheme],
    getHabitColor: (color) => habitColors[color][scheme],
    getHabitTint: (color) => applyOpacity(habitColors[color][scheme], tintOpacities[scheme]),
  };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };
const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ scheme, children }: { scheme: ColorScheme; children: ReactNode }) {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
