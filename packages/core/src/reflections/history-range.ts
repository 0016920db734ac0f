import {
  createDayNumber,
  getDateParts,
  toDayNumber,
  type DayNumber,
  type DayRange,
} from '../calendar';
import { getLastMarkDay, getStartDay, type HabitRecord } from '../habits';

/** Returns the days from the habit's start to `today`, or to its last tracked day if archived. */
export function getHistoryRange({ habit, marks }: HabitRecord, today: DayNumber): DayRange {
  const startDay = getStartDay(habit);
  const lastTrackedDay =
    habit.archivedAt === null
      ? today
      : Math.max(toDayNumber(habit.archivedAt) - 1, getLastMarkDay(marks) ?? startDay);
  return { startDay, endDay: Math.max(startDay, Math.min(lastTrackedDay, today)) };
}

/** Returns the calendar month that contains `day`. */
export function getMonthRange(day: DayNumber): DayRange {
  const { year, month } = getDateParts(day);
  return { startDay: createDayNumber(year, month, 1), endDay: createDayNumber(year, month + 1, 0) };
}

/** Returns the days that both ranges hold, or null when there are none. */
export function intersectRanges(left: DayRange, right: DayRange): DayRange | null {
  const startDay = Math.max(left.startDay, right.startDay);
  const endDay = Math.min(left.endDay, right.endDay);
  return startDay <= endDay ? { startDay, endDay } : null;
}
