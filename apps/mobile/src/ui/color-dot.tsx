import type { HabitColor } from '@habit/core';
import { View } from 'react-native';
import { useTheme } from './theme';

export function ColorDot({ color, size = 10 }: { color: HabitColor; size?: number }) {
  const backgroundColor = useTheme().getHabitColor(color);
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
