import { DAYS_PER_WEEK, listDays, type DayNumber, type DayRange } from '../calendar';
import {
  createMarkHistory,
  getDayState,
  isWeeklyHabit,
  joinMarkHistories,
  listMarks,
  sliceMarkHistory,
  type HabitRecord,
  type Mark,
} from '../habits';
import {
  computeHabitStatistics,
  getDueRule,
  isDueDay,
  type CalendarContext,
  type HabitStatistics,
} from '../streaks';
import { getMissedWeek } from './misses';

/** Returns the due days of `range` that have no mark, up to `today`, oldest first. */
export function listUnmarkedDueDays(
  { habit, marks }: HabitRecord,
  range: DayRange,
  today: DayNumber,
): DayNumber[] {
  const rule = getDueRule(habit);
  return listDays({ startDay: range.startDay, endDay: Math.min(range.endDay, today) }).filter(
    (day) => isDueDay(rule, day) && getDayState(marks, day) === 'clear',
  );
}

/**
 * Returns the fewest days that, marked as rest, make `missDay` no longer a miss. For a weekly habit
 * these are the last unmarked days of the failed week, because `missDay` itself can be marked.
 */
export function listRestCorrectionDays(record: HabitRecord, missDay: DayNumber): DayNumber[] {
  if (!isWeeklyHabit(record.habit)) return [missDay];
  const unmarkedDays = listUnmarkedDueDays(record, getMissedWeek(missDay), missDay);
  const allowedUnmarkedCount = DAYS_PER_WEEK - record.habit.timesPerWeek;
  return unmarkedDays.slice(allowedUnmarkedCount);
}

/** Returns the statistics that `record` would have with `restDays`, oldest first, marked as rest. */
export function computeStatisticsWithRest(
  record: HabitRecord,
  restDays: readonly DayNumber[],
  context: CalendarContext,
): HabitStatistics {
  const restMarks = restDays.map((day): Mark => ({
    day,
    state: 'rest',
    source: 'tap',
    updatedAt: 0,
  }));
  // Only the marks from the first rest day onward are rebuilt, not years of earlier ones.
  const firstRestDay = restDays[0] ?? Infinity;
  const laterMarks = listMarks(sliceMarkHistory(record.marks, firstRestDay, Infinity));
  const marks = joinMarkHistories([
    sliceMarkHistory(record.marks, -Infinity, firstRestDay - 1),
    createMarkHistory([...laterMarks, ...restMarks]),
  ]);
  return computeHabitStatistics({ ...record, marks }, context);
}
