import {
  formatDayRange,
  formatDayWithOptionalYear,
  getMissedWeek,
  isWeeklyHabit,
  type DayNumber,
  type Habit,
} from '@habit/core';

/** Returns "Sunday 10 Jan", or "4 – 10 January" for the failed week of a weekly habit. */
export function formatMissDate(habit: Habit, missDay: DayNumber, today: DayNumber): string {
  if (isWeeklyHabit(habit)) return formatDayRange(getMissedWeek(missDay), today);
  return formatDayWithOptionalYear(missDay, 'EEEE d MMM', today);
}
