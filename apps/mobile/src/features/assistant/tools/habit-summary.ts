import {
  countMarks,
  getHabitStatistics,
  getHistoryState,
  getPrimaryState,
  getStartDay,
  listDays,
  listMarks,
  sliceMarkHistory,
  SUMMARY_DAY_COUNT,
  toIsoDate,
  type CalendarContext,
  type HabitRecord,
  type HabitSummary,
} from '@habit/core';
import { toHabitOutline } from './habit-context';

export function getStreakSummary(record: HabitRecord, context: CalendarContext) {
  const { currentStreak, bestRun, unit } = getHabitStatistics(record, context);
  return { currentStreak, bestRun, streakUnit: unit };
}

export function createHabitSummary(record: HabitRecord, context: CalendarContext): HabitSummary {
  const { habit } = record;
  const { today } = context;
  const { restartCount, trend } = getHabitStatistics(record, context);
  // Marks after `today`, left by westward travel, are ignored until their date.
  const marks = sliceMarkHistory(record.marks, -Infinity, today);
  const markCounts = countMarks(marks);
  const lastOccurrence = listMarks(marks)
    .filter(({ state }) => state === getPrimaryState(habit.kind))
    .at(-1);
  const startDay = Math.min(Math.max(getStartDay(habit), today - SUMMARY_DAY_COUNT + 1), today);

  return {
    ...toHabitOutline(habit),
    ...getStreakSummary(record, context),
    startDate: habit.createdAt,
    restartCount,
    trend,
    doneCount: markCounts.done,
    restCount: markCounts.rest,
    slipCount: markCounts.slip,
    lastOccurrenceDate: lastOccurrence === undefined ? null : toIsoDate(lastOccurrence.day),
    recentDays: {
      firstDate: toIsoDate(startDay),
      states: listDays({ startDay, endDay: today }).map((day) =>
        getHistoryState(record, day, context),
      ),
    },
  };
}
