import { DAYS_PER_WEEK, getStartOfWeek, type DayNumber, type DayRange } from '../calendar';
import { isWeeklyHabit, type HabitRecord } from '../habits';
import type { CalendarContext } from './calendar-context';
import { getDayOutcome, getDueRule } from './due-days';
import { getWeekResult } from './weeks';

/** A maximal sequence of successful days or weeks with no failure between them. */
export interface Run {
  /** The number of successful days, or weeks for a weekly habit. At least 1. */
  length: number;
  /** The first day of the first success. */
  startDay: DayNumber;
  /** The last day of the last success. */
  endDay: DayNumber;
  /** The miss that ended the run, or null for the current run. */
  missDay: DayNumber | null;
}

/**
 * Returns `earlierRuns` extended by the days, or weeks, that start within `range`.
 *
 * @param range - For a weekly habit, `range.startDay` is a week's first day or precedes the habit.
 */
export function extendRuns(
  earlierRuns: readonly Run[],
  record: HabitRecord,
  { today, weekStart }: CalendarContext,
  range: DayRange,
): Run[] {
  const rule = getDueRule(record.habit);
  const isWeekly = isWeeklyHabit(record.habit);
  const periodLength = isWeekly ? DAYS_PER_WEEK : 1;
  const habitStartDay = isWeekly ? getStartOfWeek(rule.startDay, weekStart) : rule.startDay;
  const firstDay = Math.max(habitStartDay, range.startDay);
  const lastRun = earlierRuns.at(-1);
  let currentRun: Run | null = lastRun?.missDay === null ? { ...lastRun } : null;
  const runs = currentRun === null ? [...earlierRuns] : [...earlierRuns.slice(0, -1), currentRun];

  for (let startDay = firstDay; startDay <= range.endDay; startDay += periodLength) {
    const endDay = startDay + periodLength - 1;
    const outcome = isWeekly
      ? getWeekResult(record, startDay, today).outcome
      : getDayOutcome(rule, record.marks, startDay, today);

    if (outcome === 'success') {
      if (currentRun === null) {
        currentRun = { length: 0, startDay, endDay, missDay: null };
        runs.push(currentRun);
      }
      currentRun.length += 1;
      currentRun.endDay = endDay;
    } else if (outcome === 'failure' && currentRun !== null) {
      currentRun.missDay = endDay;
      currentRun = null;
    }
  }
  return runs;
}

/** Returns the habit's runs, oldest first. */
export function listRuns(record: HabitRecord, context: CalendarContext): Run[] {
  return extendRuns([], record, context, { startDay: -Infinity, endDay: context.today });
}
