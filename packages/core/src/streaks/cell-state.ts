import { DAYS_PER_WEEK, getStartOfWeek, type DayNumber } from '../calendar';
import { getDayState, isWeeklyHabit, type DayState, type HabitRecord } from '../habits';
import type { CalendarContext } from './calendar-context';
import { getDayOutcome, getDueRule, isDueDay } from './due-days';
import { getWeekResult } from './weeks';

/** How a day is drawn. */
export type CellState = DayState | 'miss' | 'notDue';

/**
 * True when `day` breaks the streak: a due, past, unmarked day of a build habit, a slip on a due
 * day, or the last day of a weekly habit's failed week, whether that day is marked or not.
 */
export function isMissDay(record: HabitRecord, day: DayNumber, context: CalendarContext): boolean {
  const { today, weekStart } = context;
  if (!isWeeklyHabit(record.habit)) {
    return getDayOutcome(getDueRule(record.habit), record.marks, day, today) === 'failure';
  }
  const weekStartDay = getStartOfWeek(day, weekStart);
  return (
    day === weekStartDay + DAYS_PER_WEEK - 1 &&
    getWeekResult(record, weekStartDay, today).outcome === 'failure'
  );
}

export function getCellState(
  record: HabitRecord,
  day: DayNumber,
  context: CalendarContext,
): CellState {
  if (day > context.today) return 'notDue';
  const state = getDayState(record.marks, day);
  if (state !== 'clear') return state;
  if (!isDueDay(getDueRule(record.habit), day)) return 'notDue';
  return isMissDay(record, day, context) ? 'miss' : 'clear';
}

/** `getCellState`, with `clean` for a break habit's past clear day, which adds to its streak. */
export function getHistoryState(
  record: HabitRecord,
  day: DayNumber,
  context: CalendarContext,
): CellState | 'clean' {
  const state = getCellState(record, day, context);
  const isClean = state === 'clear' && record.habit.kind === 'break' && day < context.today;
  return isClean ? 'clean' : state;
}
