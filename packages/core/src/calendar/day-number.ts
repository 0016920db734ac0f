/** A local calendar date, as days since 1970-01-01. */
export type DayNumber = number;

/** A local calendar date, as `YYYY-MM-DD`. */
export type IsoDate = string;

/** The first weekday of a week: 0 is Sunday, 1 is Monday. */
export type WeekStart = 0 | 1;

/** An inclusive range of days. */
export interface DayRange {
  startDay: DayNumber;
  endDay: DayNumber;
}

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  dayOfMonth: number;
}

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** The supported years. They bound the size of a habit's day-indexed arrays. */
export const MIN_YEAR = 1900;
export const MAX_YEAR = 2199;

const EPOCH_WEEKDAY = 4;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns the day number of a date. A `month` or `dayOfMonth` out of range carries over. */
export function createDayNumber(year: number, month: number, dayOfMonth: number): DayNumber {
  // The quotient is whole. Rounding makes an interpreter hold it as an integer, not a boxed float.
  return Math.round(Date.UTC(year, month - 1, dayOfMonth) / MILLISECONDS_PER_DAY);
}

/** Returns the day number of a date, or null if it is impossible or outside the supported years. */
export function createValidDayNumber(
  year: number,
  month: number,
  dayOfMonth: number,
): DayNumber | null {
  const isInRange =
    year >= MIN_YEAR && year <= MAX_YEAR && month >= 1 && month <= 12 && dayOfMonth >= 1;
  if (!isInRange) return null;
  const day = createDayNumber(year, month, dayOfMonth);
  return dayOfMonth <= 28 || day < createDayNumber(year, month + 1, 1) ? day : null;
}

/** Returns the day number of `text`, or null unless it is a supported `YYYY-MM-DD` date. */
export function parseIsoDate(text: string): DayNumber | null {
  if (!ISO_DATE_PATTERN.test(text)) return null;
  return createValidDayNumber(
    Number(text.slice(0, 4)),
    Number(text.slice(5, 7)),
    Number(text.slice(8)),
  );
}

/** Converts an already validated `date`. Use `parseIsoDate` for input. */
export function toDayNumber(date: IsoDate): DayNumber {
  const day = parseIsoDate(date);
  if (day === null) throw new RangeError(`date "${date}" is not a supported YYYY-MM-DD date`);
  return day;
}

export function toIsoDate(day: DayNumber): IsoDate {
  return new Date(day * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns a `toIsoDate` that formats each distinct day once. */
export function createIsoDateFormatter(): (day: DayNumber) => IsoDate {
  const datesByDay = new Map<DayNumber, IsoDate>();
  return (day) => {
    const date = datesByDay.get(day) ?? toIsoDate(day);
    datesByDay.set(day, date);
    return date;
  };
}

export function getDateParts(day: DayNumber): DateParts {
  const date = new Date(day * MILLISECONDS_PER_DAY);
  return {
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    dayOfMonth: date.getUTCDate(),
  };
}

/** Returns 0 (Sunday) to 6 (Saturday). */
export function getWeekday(day: DayNumber): number {
  return (((day + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

export function getStartOfWeek(day: DayNumber, weekStart: WeekStart): DayNumber {
  return day - getWeekday(day - weekStart);
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(weekStart: WeekStart): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (index + weekStart) % DAYS_PER_WEEK);
}
