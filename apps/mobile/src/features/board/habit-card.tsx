import {
  countDoneThisWeek,
  formatSchedule,
  getHabitStatistics,
  isWeeklyHabit,
  type CalendarContext,
  type HabitRecord,
} from '@habit/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ColorDot, radius, spacing, Text, Touchable, useTheme } from '../../ui';
import { formatStreak, StreakLabel } from './streak-label';

/** Returns the note beside a habit's name, which is empty for a daily build habit. */
function formatCaption(record: HabitRecord, context: CalendarContext): string {
  const { habit } = record;
  if (isWeeklyHabit(habit)) {
    return `${countDoneThisWeek(record, context)} of ${habit.timesPerWeek} this week`;
  }
  const kindCaption = habit.kind === 'break' ? 'Breaking' : '';
  const scheduleCaption =
    habit.scheduleType === 'weekdays' ? formatSchedule(habit, context.weekStart) : '';
  return [kindCaption, scheduleCaption].filter(Boolean).join(' · ');
}

interface HabitCardProps {
  record: HabitRecord;
  context: CalendarContext;
  onOpen: () => void;
  /** The day cells. */
  children: ReactNode;
}

/** A habit's name and streak above its cells. */
export function HabitCard({ record, context, onOpen, children }: HabitCardProps) {
  const { colors } = useTheme();
  const { habit } = record;
  const statistics = getHabitStatistics(record, context);
  const caption = formatCaption(record, context);
  const labelParts = [habit.name, caption, `streak ${formatStreak(habit, statistics)}`];
  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint="Opens this habit’s details"
        onPress={onOpen}
        hitSlop={{ top: spacing.xs }}
        style={styles.header}
      >
        <ColorDot color={habit.color} />
        <View style={styles.titles}>
          <Text variant="headline" style={styles.title}>
            {habit.name}
          </Text>
          {caption !== '' && (
            <Text variant="caption" color="textSecondary" style={styles.title}>
              {caption}
            </Text>
          )}
        </View>
        <StreakLabel habit={habit} statistics={statistics} />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm, borderRadius: radius.card, overflow: 'hidden' },
  header: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: spacing.xs,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
