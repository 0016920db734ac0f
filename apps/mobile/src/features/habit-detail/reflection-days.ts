import {
  isArchived,
  listUnansweredMissDays,
  toDayNumber,
  type CalendarContext,
  type DayNumber,
  type HabitRecord,
} from '@habit/core';

export type ReflectionFilter = 'answered' | 'unanswered';

/** Returns the days that Habit detail lists, newest first. An archived habit takes no new answers. */
export function listReflectionDays(
  record: HabitRecord,
  context: CalendarContext,
): Record<ReflectionFilter, DayNumber[]> {
  return {
    answered: record.reflections
      .filter(({ dismissed }) => !dismissed)
      .map(({ date }) => toDayNumber(date))
      .reverse(),
    unanswered: isArchived(record.habit) ? [] : listUnansweredMissDays(record, context),
  };
}
