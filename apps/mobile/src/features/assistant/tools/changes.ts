import {
  findRecord,
  getMark,
  getMarkViolation,
  hasMarks,
  isArchived,
  toHabitDraft,
  type DayNumber,
  type DayState,
  type Habit,
  type Mark,
} from '@habit/core';
import type { HabitStore } from '../../../store';

interface ChangedDay {
  day: DayNumber;
  previousMark: Mark | null;
}

/** One or more days of a habit that the assistant set to the same state. */
export interface MarksChange {
  type: 'marks';
  /** The habit as it was at the time of the change. */
  habit: Habit;
  state: DayState;
  days: readonly ChangedDay[];
}

/** A committed change, with what is needed to reverse it. */
export type Change = MarksChange | { type: 'habit'; habit: Habit };

/** `partial` and `superseded` mean that some or all of the change was replaced by a later one. */
export type UndoResult = 'undone' | 'partial' | 'superseded' | 'saveFailed';

function changesDay(change: Change, habitId: string, day: DayNumber): boolean {
  return (
    change.type === 'marks' &&
    change.habit.id === habitId &&
    change.days.some((changedDay) => changedDay.day === day)
  );
}

function undoMarks(
  store: HabitStore,
  change: MarksChange,
  laterChanges: readonly Change[],
): UndoResult {
  const { data, today } = store.getState();
  const habitId = change.habit.id;
  const record = findRecord(data, habitId);
  if (record === undefined) return 'superseded';

  const reversals = change.days
    .filter(({ day }) => {
      const mark = getMark(record.marks, day);
      const isUnchanged =
        mark === null
          ? change.state === 'clear'
          : mark.state === change.state && mark.source === 'assistant';
      return isUnchanged && !laterChanges.some((later) => changesDay(later, habitId, day));
    })
    .map(({ day, previousMark }) => {
      const state: DayState = previousMark?.state ?? 'clear';
      return { habitId, day, state, source: previousMark?.source };
    })
    .filter(({ day, state }) => getMarkViolation(record.habit, day, state, today) === null);

  if (reversals.length === 0) return 'superseded';
  if (!store.setMarks(reversals)) return 'saveFailed';
  return reversals.length === change.days.length ? 'undone' : 'partial';
}

function undoAddedHabit(store: HabitStore, habit: Habit): UndoResult {
  const record = findRecord(store.getState().data, habit.id);
  if (record === undefined) return 'undone';
  const isUnchanged =
    !hasMarks(record.marks) &&
    record.reflections.length === 0 &&
    !isArchived(record.habit) &&
    JSON.stringify(toHabitDraft(record.habit)) === JSON.stringify(toHabitDraft(habit));
  if (!isUnchanged) return 'superseded';
  return store.deleteHabit(habit.id) ? 'undone' : 'saveFailed';
}

/**
 * Reverses the parts of `change` that nothing has changed since.
 *
 * @param laterChanges - The assistant's changes after `change` that are still in effect.
 */
export function undoChange(
  store: HabitStore,
  change: Change,
  laterChanges: readonly Change[],
): UndoResult {
  return change.type === 'marks'
    ? undoMarks(store, change, laterChanges)
    : undoAddedHabit(store, change.habit);
}
