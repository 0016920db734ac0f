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
import { HabitName, radius, spacing, Text, Touchable, useTheme } from '../../ui';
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
        <HabitName habit={habit} />
        {caption !== '' && (
          <Text variant="caption" color="textSecondary" style={styles.caption}>
            {caption}
          </Text>
        )}
        <StreakLabel habit={habit} statistics={statistics} />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm, borderRadius: radius.card, overflow: 'hidden' },
  // The caption and the streak wrap below a name that leaves them no room.
  header: {
    minHeight: 40,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  caption: { flexShrink: 1 },
});
