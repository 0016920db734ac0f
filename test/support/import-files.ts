import { strToU8, zipSync } from 'fflate';

export const HABITBULL_HEADER =
  'HabitName,HabitDescription,HabitCategory,CalendarDate,Value,CommentText';
export const STREAKS_HEADER =
  'task_id,title,entry_type,entry_date,entry_timestamp,page,display_order';
/** Habits.csv from Loop 2.3.1. */
export const LOOP_HABITS_HEADER =
  'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?';

export function buildTextFile(...lines: string[]): Uint8Array {
  return strToU8(lines.map((line) => `${line}\n`).join(''));
}

export function buildZip(linesByPath: Record<string, string[]>): Uint8Array {
  const entries = Object.entries(linesByPath).map(([path, lines]) => [
    path,
    buildTextFile(...lines),
  ]);
  return zipSync(Object.fromEntries(entries), { mtime: '2026-06-01T12:00:00' });
}

export function buildHabitKitFile({ habit = {}, completions = [], intervals = [] }): Uint8Array {
  return buildTextFile(
    JSON.stringify({
      habits: [{ id: 'a', name: 'Walk', color: 'green', archived: false, orderIndex: 0, ...habit }],
      completions: completions.map((completion) => ({
        habitId: 'a',
        timezoneOffsetInMinutes: 0,
        amountOfCompletions: 1,
        ...completion,
      })),
      intervals: intervals.map((interval) => ({ habitId: 'a', type: 'day', ...interval })),
      reminders: [],
    }),
  );
}
