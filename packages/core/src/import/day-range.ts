import type { DayNumber, DayRange } from '../calendar';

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
