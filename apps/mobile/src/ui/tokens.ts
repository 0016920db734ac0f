import type { HabitColor } from '@habit/core';

export type ColorScheme = 'light' | 'dark';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;
export const radius = { control: 14, card: 22, sheet: 30, pill: 999 } as const;
export const MIN_TOUCH_TARGET = 44;

export const fontFamilies = {
  medium: 'Figtree_500Medium',
  semiBold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
} as const;

export const typography = {
  display: { fontSize: 56, lineHeight: 62, fontFamily: fontFamilies.extraBold, letterSpacing: -2 },
  largeTitle: {
    fontSize: 30,
    lineHeight: 36,
    fontFamily: fontFamilies.extraBold,
    letterSpacing: -0.7,
  },
  sheetTitle: {
    fontSize: 26,
    lineHeight: 31,
    fontFamily: fontFamilies.extraBold,
    letterSpacing: -0.5,
  },
  title: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.bold, letterSpacing: -0.3 },
  headline: { fontSize: 17, lineHeight: 22, fontFamily: fontFamilies.bold, letterSpacing: -0.1 },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.medium },
  label: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.semiBold },
  footnote: { fontSize: 14, lineHeight: 19, fontFamily: fontFamilies.medium },
  caption: { fontSize: 13, lineHeight: 17, fontFamily: fontFamilies.semiBold },
} as const;

const lightPalette = {
  background: '#f6f5f1',
  surface: '#ffffff',
  fill: '#eeece6',
  /** A selected segment, on `fill`. */
  raised: '#ffffff',
  separator: '#e7e4dd',
  text: '#1b1a17',
  textSecondary: '#66635d',
  outline: '#949089',
  primary: '#1b1a17',
  onPrimary: '#ffffff',
  danger: '#c62f2f',
  success: '#259f56',
  backdrop: 'rgba(20, 19, 16, 0.45)',
};

export type Palette = typeof lightPalette;

export const palettes: Record<ColorScheme, Palette> = {
  light: lightPalette,
  dark: {
    background: '#0e0e10',
    surface: '#1c1c1f',
    fill: '#2a2a2e',
    raised: '#46464d',
    separator: '#2c2c31',
    text: '#f4f3f0',
    textSecondary: '#adacb2',
    outline: '#6d6d75',
    primary: '#f4f3f0',
    onPrimary: '#141416',
    danger: '#ff847d',
    success: '#259f56',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
};

export const habitColors: Record<HabitColor, Record<ColorScheme, string>> = {
  red: { light: '#e24947', dark: '#ff847d' },
  orange: { light: '#df6815', dark: '#f98e53' },
  amber: { light: '#c38400', dark: '#f6b759' },
  lime: { light: '#6d9a10', dark: '#a6d26a' },
  green: { light: '#259f56', dark: '#66c684' },
  teal: { light: '#009b8b', dark: '#53c4b3' },
  sky: { light: '#0095c9', dark: '#4dbbee' },
  blue: { light: '#397be9', dark: '#7daeff' },
  indigo: { light: '#6861e2', dark: '#a0a3ff' },
  purple: { light: '#a65fdc', dark: '#cb8efe' },
  pink: { light: '#d7488e', dark: '#fd7cb5' },
  slate: { light: '#677689', dark: '#a1afc2' },
};

export const tintOpacities: Record<ColorScheme, number> = { light: 0.16, dark: 0.22 };
