import type { Habit } from '@habit/core';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ColorDot } from './color-dot';
import { Text } from './text';
import { spacing } from './tokens';

interface HabitNameProps {
  habit: Habit;
  /** Draws the name as the screen's title. */
  isTitle?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A habit's colour and name. The dot stays beside the first line of a name that wraps. */
export function HabitName({ habit, isTitle = false, style }: HabitNameProps) {
  return (
    <View style={[styles.row, style]}>
      <ColorDot color={habit.color} size={isTitle ? 16 : undefined} />
      <Text
        variant={isTitle ? 'largeTitle' : 'headline'}
        role={isTitle ? 'heading' : undefined}
        style={styles.name}
      >
        {habit.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flexShrink: 1 },
});
