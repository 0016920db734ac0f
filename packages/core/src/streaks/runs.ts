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

/** The runs within a range of days. The last run is open when no miss in the range ended it. */
export interface RunSegment {
  /** The first miss, when it precedes every success. It ends the open run of an earlier segment. */
  leadingMissDay: DayNumber | null;
  runs: readonly Run[];
}

/**
 * Returns the runs of the days, or weeks, that start within `range`.
 *
 * @param range - For a weekly habit, `range.startDay` is a week's first day or precedes the habit.
 */
export function scanRunSegment(
  record: HabitRecord,
  { today, weekStart }: CalendarContext,
  range: DayRange,
): RunSegment {
  const rule = getDueRule(record.habit);
  const isWeekly = isWeeklyHabit(record.habit);
  const periodLength = isWeekly ? DAYS_PER_WEEK : 1;
  const habitStartDay = isWeekly ? getStartOfWeek(rule.startDay, weekStart) : rule.startDay;
  const firstDay = Math.max(habitStartDay, range.startDay);
  const runs: Run[] = [];
  let currentRun: Run | null = null;
  let leadingMissDay: DayNumber | null = null;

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
    } else if (outcome === 'failure') {
      if (currentRun !== null) currentRun.missDay = endDay;
      else if (runs.length === 0) leadingMissDay ??= endDay;
      currentRun = null;
    }
  }
  return { leadingMissDay, runs };
}

/** Returns the runs of adjacent `segments`, with a run that crosses their boundaries as one. */
export function joinRunSegments(segments: readonly RunSegment[]): Run[] {
  const joinedRuns: Run[] = [];
  for (const { leadingMissDay, runs } of segments) {
    const openRun = joinedRuns.at(-1)?.missDay === null ? joinedRuns.pop() : undefined;
    const [firstRun] = runs;
    if (openRun === undefined) {
      joinedRuns.push(...runs);
    } else if (leadingMissDay !== null || firstRun === undefined) {
      joinedRuns.push({ ...openRun, missDay: leadingMissDay }, ...runs);
    } else {
      const length = openRun.length + firstRun.length;
      joinedRuns.push({ ...firstRun, startDay: openRun.startDay, length }, ...runs.slice(1));
    }
  }
  return joinedRuns;
}

/** Returns the habit's runs, oldest first. */
export function listRuns(record: HabitRecord, context: CalendarContext): readonly Run[] {
  return scanRunSegment(record, context, { startDay: -Infinity, endDay: context.today }).runs;
}
