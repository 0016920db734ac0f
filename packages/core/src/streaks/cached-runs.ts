import { DAYS_PER_WEEK, getStartOfWeek, type DayNumber, type DayRange } from '../calendar';
import type { Habit, HabitRecord, MarkHistory } from '../habits';
import type { CalendarContext } from './calendar-context';
import { getDueRule } from './due-days';
import { joinRunSegments, scanRunSegment, type Run, type RunSegment } from './runs';

/** Whole weeks, so that no week of a weekly habit spans two segments. */
const SEGMENT_DAY_COUNT = 26 * DAYS_PER_WEEK;

const cacheEntriesByHabit = new WeakMap<Habit, { key: string; segment: RunSegment }[]>();

/** Returns a key of everything, besides the habit, on which the runs within `range` depend. */
function createCacheKey(marks: MarkHistory, range: DayRange, today: DayNumber): string {
  const { firstDay, codes } = marks;
  const { startDay, endDay } = range;
  const firstCodeDay = Math.max(startDay, firstDay);
  const rangeCodes = codes.slice(firstCodeDay - firstDay, Math.max(endDay + 1 - firstDay, 0));
  return `${today}/${startDay}/${firstCodeDay}/${rangeCodes}`;
}

/** Returns the same as `listRuns`, but scans only the segments that changed since the last call. */
export function listCachedRuns(record: HabitRecord, context: CalendarContext): Run[] {
  const { today, weekStart } = context;
  const previousEntries = cacheEntriesByHabit.get(record.habit) ?? [];
  const entries: typeof previousEntries = [];
  const firstDay = getStartOfWeek(getDueRule(record.habit).startDay, weekStart);
  for (let startDay = firstDay; startDay <= today; startDay += SEGMENT_DAY_COUNT) {
    const range = { startDay, endDay: Math.min(startDay + SEGMENT_DAY_COUNT - 1, today) };
    const key = createCacheKey(record.marks, range, today);
    const previousEntry = previousEntries[entries.length];
    entries.push(
      previousEntry?.key === key
        ? previousEntry
        : { key, segment: scanRunSegment(record, context, range) },
    );
  }
  cacheEntriesByHabit.set(record.habit, entries);
  return joinRunSegments(entries.map(({ segment }) => segment));
}
