import {
  getHabitStatistics,
  isWeeklyHabit,
  type CalendarContext,
  type DayRange,
  type HabitRecord,
  type Run,
} from '@habit/core';

/** A weekly habit's runs span whole weeks, so a strip would say nothing about its days. */
export function listHighlightedRuns(
  record: HabitRecord,
  context: CalendarContext,
  range: DayRange,
): Run[] {
  if (isWeeklyHabit(record.habit)) return [];
  return getHabitStatistics(record, context).runs.filter(
    (run) => run.endDay >= range.startDay && run.startDay <= range.endDay,
  );
}
