import type { DayNumber } from '../calendar';
import { getStartDay, isArchived, type Habit } from './habit';
import { isStateAllowed, type DayState } from './mark-history';

export type MarkViolation = 'archived' | 'future' | 'beforeStart' | 'wrongKind';

/** Returns why `day` cannot be set to `state`, or null when it can. */
export function getMarkViolation(
  habit: Habit,
  day: DayNumber,
  state: DayState,
  today: DayNumber,
): MarkViolation | null {
  if (isArchived(habit)) return 'archived';
  if (day > today) return 'future';
  if (day < getStartDay(habit)) return 'beforeStart';
  return isStateAllowed(habit.kind, state) ? null : 'wrongKind';
}

export function isDayEditable(habit: Habit, day: DayNumber, today: DayNumber): boolean {
  return getMarkViolation(habit, day, 'clear', today) === null;
}
