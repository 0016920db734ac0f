import {
  createDayNumber,
  createValidDayNumber,
  DAYS_PER_WEEK,
  getDateParts,
  getStartOfWeek,
  getWeekday,
  type DayNumber,
  type DayRange,
} from '@habit/core';
import type { Calendar } from '../text/annotations';

/** A date without a year that is at most this many days ahead is read as a future date. */
const MAX_FUTURE_DAY_COUNT = 120;

/** Returns the latest `weekday` on or before `latestDay`. */
export function getLatestWeekday(latestDay: DayNumber, weekday: number): DayNumber {
  return latestDay - getWeekday(latestDay - weekday);
}

/** Returns the latest day numbered `dayOfMonth` on or before `latestDay`. */
export function getLatestDayOfMonth(latestDay: DayNumber, dayOfMonth: number): DayNumber {
  let day = latestDay;
  while (getDateParts(day).dayOfMonth !== dayOfMonth) day -= 1;
  return day;
}

/** Chooses the year of a month and day, or returns null if that date does not exist. */
export function inferYear(today: DayNumber, month: number, dayOfMonth: number): DayNumber | null {
  const { year } = getDateParts(today);
  const candidates = [year + 1, year, year - 1].map((candidateYear) =>
    createValidDayNumber(candidateYear, month, dayOfMonth),
  );
  return candidates.find((day) => day !== null && day <= today + MAX_FUTURE_DAY_COUNT) ?? null;
}

export function getWeekRange({ today, weekStart }: Calendar, weeksAgo: number): DayRange {
  const startDay = getStartOfWeek(today, weekStart) - weeksAgo * DAYS_PER_WEEK;
  return { startDay, endDay: startDay + DAYS_PER_WEEK - 1 };
}

export function getPastMonthRange(today: DayNumber, monthsAgo: number): DayRange {
  const { year, month } = getDateParts(today);
  return {
    startDay: createDayNumber(year, month - monthsAgo, 1),
    endDay: createDayNumber(year, month - monthsAgo + 1, 0),
  };
}

/** Returns the latest `month` (1 to 12) that has begun by `today`. */
export function getNamedMonthRange(today: DayNumber, month: number): DayRange {
  return getPastMonthRange(today, (getDateParts(today).month - month + 12) % 12);
}

/** Returns the latest weekend that has begun by `latestDay`. */
export function getWeekendRange(latestDay: DayNumber): DayRange {
  const saturday = getLatestWeekday(latestDay, 6);
  return { startDay: saturday, endDay: saturday + 1 };
}
