import {
  COMPLETION_PERIOD_COUNTS,
  formatCount,
  getCompletionRate,
  getHabitStatistics,
  isArchived,
  type CalendarContext,
  type HabitRecord,
} from '@habit/core';
import Flame from 'lucide-react-native/icons/flame';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';
import { Card, spacing, Text, useTheme } from '../../ui';
import { FigureRow, listRunFigures } from './figure-row';

export function StreakCard({ record, context }: { record: HabitRecord; context: CalendarContext }) {
  const { getHabitColor, getHabitTint } = useTheme();
  const { habit } = record;
  const statistics = getHabitStatistics(record, context);
  const { currentStreak, unit } = statistics;
  const completionRate = getCompletionRate(record, context);
  const completionPeriod = formatCount(COMPLETION_PERIOD_COUNTS[unit], unit);
  const completionFigure = {
    value: completionRate === null ? '–' : `${completionRate}%`,
    label: `${isArchived(habit) ? 'Final' : 'Last'} ${completionPeriod}`,
  };
  const isBuild = habit.kind === 'build';
  const caption = isBuild ? `${unit} streak` : `${currentStreak === 1 ? 'day' : 'days'} clean`;
  const color = getHabitColor(habit.color);
  const Icon = isBuild ? Flame : ShieldCheck;

  return (
    <Card style={styles.card}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: getHabitTint(habit.color) }]} />
      <View style={styles.streakRow}>
        <View
          accessible
          role="group"
          aria-label={`${currentStreak} ${caption}`}
          style={styles.streak}
        >
          <Text variant="display" maxFontSizeMultiplier={1.4}>
            {currentStreak}
          </Text>
          <Text variant="headline">{caption}</Text>
        </View>
        <Icon size={40} color={color} fill={isBuild && currentStreak > 0 ? color : 'none'} />
      </View>
      <FigureRow figures={[...listRunFigures(statistics), completionFigure]} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', gap: spacing.sm, paddingHorizontal: spacing.xl },
  streakRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  streak: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
