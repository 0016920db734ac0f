import { FileError } from '../backup';
import { getDayRange } from '../calendar';
import type { ImportedHabit } from './imported-habit';

const MAX_HABIT_COUNT = 1000;
/** A history takes memory for every day between its first and last marks, marked or not. */
const MAX_SPANNED_DAY_COUNT = 5_000_000;

export function assertHabitCount(habitCount: number): void {
  if (habitCount > MAX_HABIT_COUNT) {
    throw new FileError('Too many habits', `A file can hold up to ${MAX_HABIT_COUNT} habits.`);
  }
}

export function assertHistorySize(habits: readonly ImportedHabit[]): void {
  const spannedDayCount = habits.reduce((total, { statesByDay }) => {
    const range = getDayRange(statesByDay.keys());
    return range === null ? total : total + range.endDay - range.startDay + 1;
  }, 0);
  if (spannedDayCount > MAX_SPANNED_DAY_COUNT) {
    throw new FileError(
      'Too much history',
      'The habits in this file span too many years. Check it for mistyped dates.',
    );
  }
}
