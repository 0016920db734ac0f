import { DAYS_PER_WEEK, getStartOfWeek } from '../calendar';
import type { Habit, HabitRecord } from '../habits';
import type { CalendarContext } from './calendar-context';
import { extendRuns, type Run } from './runs';

const RECENT_WEEK_COUNT = 8;

const olderRunsByHabit = new WeakMap<Habit, { key: string; runs: Run[] }>();

/**
 * Returns the same as `listRuns`. Nearly every tap is on a recent day, so the runs before the
 * recent weeks are reused for as long as the habit and its marks in that time stay the same.
 */
export function listCachedRuns(record: HabitRecord, context: CalendarContext): Run[] {
  const { today, weekStart } = context;
  const { firstDay, codes } = record.marks;
  const recentStartDay = getStartOfWeek(today, weekStart) - RECENT_WEEK_COUNT * DAYS_PER_WEEK;
  const olderCodes = codes.slice(0, Math.max(recentStartDay - firstDay, 0));
  const key = `${recentStartDay}/${firstDay}/${olderCodes}`;

  let older = olderRunsByHabit.get(record.habit);
  if (older?.key !== key) {
    const olderRange = { startDay: -Infinity, endDay: recentStartDay - 1 };
    older = { key, runs: extendRuns([], record, context, olderRange) };
    olderRunsByHabit.set(record.habit, older);
  }
  return extendRuns(older.runs, record, context, { startDay: recentStartDay, endDay: today });
}
