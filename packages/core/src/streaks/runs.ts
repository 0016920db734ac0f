import { DAYS_PER_WEEK, getStartOfWeek, type DayNumber } from '../calendar';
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

/** Returns the habit's runs, oldest first. */
export function listRuns(record: HabitRecord, { today, weekStart }: CalendarContext): Run[] {
  const rule = getDueRule(record.habit);
  const isWeekly = isWeeklyHabit(record.habit);
  const periodLength = isWeekly ? DAYS_PER_WEEK : 1;
  const firstDay = isWeekly ? getStartOfWeek(rule.startDay, weekStart) : rule.startDay;
  const runs: Run[] = [];
  let currentRun: Run | null = null;

  for (let startDay = firstDay; startDay <= today; startDay += periodLength) {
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
