import {
  DAYS_PER_WEEK,
  getStartOfWeek,
  listWeekdays,
  getWeekday,
  type DayRange,
} from '../calendar';
import { isWeeklyHabit, type HabitRecord } from '../habits';
import {
  getDayOutcome,
  getDueRule,
  getStreakUnit,
  getWeekResult,
  type CalendarContext,
  type Outcome,
  type StreakUnit,
} from '../streaks';
import { getHistoryRange } from './history-range';

export type OutcomeCounts = Record<Outcome, number>;

export interface WeekdayResult extends OutcomeCounts {
  weekday: number;
}

/** How many days, or weeks for a weekly habit, the completion rate covers. */
export const COMPLETION_PERIOD_COUNTS: Record<StreakUnit, number> = { day: 30, week: 12 };

/** Counts the outcome of every `stepDays`-th day of `range`. */
export function countDayOutcomes(
  { habit, marks }: HabitRecord,
  range: DayRange,
  { today }: CalendarContext,
  stepDays = 1,
): OutcomeCounts {
  const rule = getDueRule(habit);
  const counts = { success: 0, failure: 0, neutral: 0 };
  for (let day = range.startDay; day <= range.endDay; day += stepDays) {
    counts[getDayOutcome(rule, marks, day, today)] += 1;
  }
  return counts;
}

/**
 * Returns successes as a whole percentage of successes and failures, or null when there are
 * neither. Rounding never gives 100 with a failure, or 0 with a success.
 */
export function getSuccessPercentage({ success, failure }: OutcomeCounts): number | null {
  if (success + failure === 0) return null;
  const percentage = Math.round((100 * success) / (success + failure));
  return Math.min(Math.max(percentage, success > 0 ? 1 : 0), failure > 0 ? 99 : 100);
}

/** Returns the success percentage of the last `COMPLETION_PERIOD_COUNTS` of the habit's history. */
export function getCompletionRate(record: HabitRecord, context: CalendarContext): number | null {
  const { endDay } = getHistoryRange(record, context.today);
  const periodCount = COMPLETION_PERIOD_COUNTS[getStreakUnit(record.habit)];
  if (!isWeeklyHabit(record.habit)) {
    const range = { startDay: endDay - periodCount + 1, endDay };
    return getSuccessPercentage(countDayOutcomes(record, range, context));
  }
  const counts = { success: 0, failure: 0, neutral: 0 };
  for (let weekIndex = 0; weekIndex < periodCount; weekIndex += 1) {
    const weekStartDay = getStartOfWeek(endDay - weekIndex * DAYS_PER_WEEK, context.weekStart);
    counts[getWeekResult(record, weekStartDay, context.today).outcome] += 1;
  }
  return getSuccessPercentage(counts);
}

/**
 * Counts the outcomes of each weekday over the whole history, in display order. A weekly habit is
 * due on no particular day, so only its `success` counts have a meaning.
 */
export function listWeekdayResults(record: HabitRecord, context: CalendarContext): WeekdayResult[] {
  const { startDay, endDay } = getHistoryRange(record, context.today);
  const firstSunday = startDay - getWeekday(startDay);
  return listWeekdays(context.weekStart).map((weekday) => {
    const range = { startDay: firstSunday + weekday, endDay };
    return { weekday, ...countDayOutcomes(record, range, context, DAYS_PER_WEEK) };
  });
}
