import { getStartOfWeek } from '../calendar';
import { isWeeklyHabit, type HabitRecord } from '../habits';
import type { CalendarContext } from './calendar-context';
import { getCellState } from './cell-state';
import { getWeekResult } from './weeks';

export interface DayProgress {
  doneCount: number;
  remainingCount: number;
}

/** Returns the number of done days so far in the week that contains today. */
export function countDoneThisWeek(record: HabitRecord, context: CalendarContext): number {
  const { today, weekStart } = context;
  return getWeekResult(record, getStartOfWeek(today, weekStart), today).doneCount;
}

function isRemainingToday(record: HabitRecord, context: CalendarContext): boolean {
  const { habit } = record;
  if (habit.kind === 'break' || getCellState(record, context.today, context) !== 'clear') {
    return false;
  }
  return !isWeeklyHabit(habit) || countDoneThisWeek(record, context) < habit.timesPerWeek;
}

/** Counts today's build habits. Break habits, and weekly habits that met their count, need no tap. */
export function getDayProgress(
  records: readonly HabitRecord[],
  context: CalendarContext,
): DayProgress {
  return {
    doneCount: records.filter((record) => getCellState(record, context.today, context) === 'done')
      .length,
    remainingCount: records.filter((record) => isRemainingToday(record, context)).length,
  };
}
