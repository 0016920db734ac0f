import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme';
import { typography, type Palette } from './tokens';

export const MAX_FONT_SCALE = 2;

/** As in the systems' own type scales, text that is already large grows less. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof typography, number>> = {
  display: 1.25,
  largeTitle: 1.4,
  sheetTitle: 1.5,
  title: 1.6,
};

export function getMaxFontScale(variant: keyof typeof typography): number {
  return MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE;
}

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: keyof Palette;
  align?: 'center';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
