import { isWeeklyHabit, type Habit, type HabitRecord } from '../habits';
import { listCachedRuns } from './cached-runs';
import type { CalendarContext } from './calendar-context';
import { listRuns, type Run } from './runs';
import { getTrend, type Trend } from './trend';

export type StreakUnit = 'day' | 'week';

export interface HabitStatistics {
  unit: StreakUnit;
  currentStreak: number;
  bestRun: number;
  restartCount: number;
  runs: readonly Run[];
  runLengths: readonly number[];
  trend: Trend;
}

export function getStreakUnit(habit: Pick<Habit, 'kind' | 'scheduleType'>): StreakUnit {
  return isWeeklyHabit(habit) ? 'week' : 'day';
}

function summarizeRuns(record: HabitRecord, runs: readonly Run[]): HabitStatistics {
  const runLengths = runs.map((run) => run.length);
  const lastRun = runs.at(-1);
  return {
    unit: getStreakUnit(record.habit),
    currentStreak: lastRun?.missDay === null ? lastRun.length : 0,
    bestRun: runLengths.reduce((longest, length) => (length > longest ? length : longest), 0),
    restartCount: Math.max(runs.length - 1, 0),
    runs,
    runLengths,
    trend: getTrend(runLengths),
  };
}

export function computeHabitStatistics(
  record: HabitRecord,
  context: CalendarContext,
): HabitStatistics {
  return summarizeRuns(record, listRuns(record, context));
}

const cacheEntriesByRecord = new WeakMap<
  HabitRecord,
  CalendarContext & { statistics: HabitStatistics }
>();

/** `computeHabitStatistics`, cached for as long as `record` and `context` stay the same. */
export function getHabitStatistics(record: HabitRecord, context: CalendarContext): HabitStatistics {
  const { today, weekStart } = context;
  const entry = cacheEntriesByRecord.get(record);
  if (entry?.today === today && entry.weekStart === weekStart) return entry.statistics;
  const statistics = summarizeRuns(record, listCachedRuns(record, context));
  cacheEntriesByRecord.set(record, { today, weekStart, statistics });
  return statistics;
}
