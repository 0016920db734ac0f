import { DAYS_PER_WEEK, formatDay, type DayNumber, type DayRange } from '@habit/core';

/** Returns the seven days of a page. Page 0 ends on `today`, and page 1 a week earlier. */
export function getPageRange(pageIndex: number, today: DayNumber): DayRange {
  const endDay = today - pageIndex * DAYS_PER_WEEK;
  return { startDay: endDay - DAYS_PER_WEEK + 1, endDay };
}

const dayLabelsByDay = new Map<DayNumber, string>();

/** Returns "Sunday 10 January". Every row needs the same few labels, so they are cached. */
export function getDayLabel(day: DayNumber): string {
  const label = dayLabelsByDay.get(day) ?? formatDay(day, 'EEEE d MMMM');
  dayLabelsByDay.set(day, label);
  return label;
}
