import { format } from 'date-fns/format';
import { createDayNumber, getDateParts, type DayNumber, type DayRange } from './day-number';

/** Indexed by weekday. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

export function getWeekdayName(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? '';
}

export function getShortWeekdayName(weekday: number): string {
  return getWeekdayName(weekday).slice(0, 3);
}

/** Returns local noon on `day`, for APIs that take a `Date`. Noon exists on clock-change days. */
export function toLocalDate(day: DayNumber): Date {
  const { year, month, dayOfMonth } = getDateParts(day);
  return new Date(year, month - 1, dayOfMonth, 12);
}

export function fromLocalDate(date: Date): DayNumber {
  return createDayNumber(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Formats `day` with a date-fns `pattern`, such as `EEE d MMM`. Too slow for a loop over years. */
export function formatDay(day: DayNumber, pattern: string): string {
  return format(toLocalDate(day), pattern);
}

/** `formatDay`, followed by the year when it differs from that of `today`. */
export function formatDayWithOptionalYear(
  day: DayNumber,
  pattern: string,
  today: DayNumber,
): string {
  const isCurrentYear = getDateParts(day).year === getDateParts(today).year;
  return formatDay(day, isCurrentYear ? pattern : `${pattern} yyyy`);
}

/** Returns "Sun 10 Jan", with the year when it differs from that of `today`. */
export function formatShortDay(day: DayNumber, today: DayNumber): string {
  return formatDayWithOptionalYear(day, 'EEE d MMM', today);
}

/** Returns "7 – 13 January" or "28 Jan – 3 Feb", with the year when it differs from that of `today`. */
export function formatDayRange({ startDay, endDay }: DayRange, today: DayNumber): string {
  const start = getDateParts(startDay);
  const end = getDateParts(endDay);
  if (start.year === end.year && start.month === end.month) {
    return `${start.dayOfMonth} – ${formatDayWithOptionalYear(endDay, 'd MMMM', today)}`;
  }
  return `${formatDay(startDay, 'd MMM')} – ${formatDayWithOptionalYear(endDay, 'd MMM', today)}`;
}
