import { DAYS_PER_WEEK, getShortWeekdayName, listWeekdays } from '../calendar';
import type { Habit } from '../habits';

/** The header of the app's own CSV, in column order. */
export const CSV_COLUMNS = {
  name: 'Habit',
  date: 'Date',
  state: 'State',
  reflection: 'Reflection',
  tags: 'Reasons',
  note: 'Note',
  kind: 'Kind',
  schedule: 'Schedule',
  color: 'Colour',
  createdAt: 'Start date',
  archivedAt: 'Archived on',
  archivedPeriods: 'Archived periods',
  id: 'Habit ID',
} as const;

export type CsvColumn = keyof typeof CSV_COLUMNS;
export type Schedule = Pick<Habit, 'scheduleType' | 'weekdays' | 'timesPerWeek'>;

export const DAILY_SCHEDULE: Schedule = {
  scheduleType: 'daily',
  weekdays: [],
  timesPerWeek: DAYS_PER_WEEK,
};

/**
 * Matches text that a spreadsheet could evaluate, which is written with an apostrophe in front.
 * It also matches such text behind apostrophes, so that `unescapeFormula` is an exact inverse.
 */
export const FORMULA_PATTERN = /^'*[\s=+\-@＝＋－＠]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Returns "daily", "Mon Wed Fri" or "3 a week". */
export function formatScheduleCell({ scheduleType, weekdays, timesPerWeek }: Schedule): string {
  if (scheduleType === 'daily') return 'daily';
  if (scheduleType === 'weeklyCount') return `${timesPerWeek} a week`;
  return listWeekdays(1)
    .filter((weekday) => weekdays.includes(weekday))
    .map(getShortWeekdayName)
    .join(' ');
}

/** Inverts `formatScheduleCell`, ignoring case. Returns null for any other text. */
export function parseScheduleCell(text: string): Schedule | null {
  const lowerText = text.toLowerCase();
  if (lowerText === 'daily') return DAILY_SCHEDULE;
  if (/^[1-7] a week$/.test(lowerText)) {
    return { scheduleType: 'weeklyCount', weekdays: [], timesPerWeek: Number(lowerText[0]) };
  }
  const words = lowerText.split(/\s+/);
  const weekdays = listWeekdays(0).filter((weekday) =>
    words.includes(getShortWeekdayName(weekday).toLowerCase()),
  );
  if (weekdays.length !== words.length) return null;
  return { ...DAILY_SCHEDULE, scheduleType: 'weekdays', weekdays };
}
