import { createDayNumber, getDateParts, type DayNumber, type DayRange } from './day-number';

export function listDays({ startDay, endDay }: DayRange): DayNumber[] {
  return Array.from({ length: endDay - startDay + 1 }, (_, index) => startDay + index);
}

/** Returns the earliest and latest of `days`, or null when there are none. */
export function getDayRange(days: Iterable<DayNumber>): DayRange | null {
  let startDay = Infinity;
  let endDay = -Infinity;
  for (const day of days) {
    if (day < startDay) startDay = day;
    if (day > endDay) endDay = day;
  }
  return startDay <= endDay ? { startDay, endDay } : null;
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
