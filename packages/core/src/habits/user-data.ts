import type { PatternReport, Reflection } from '../reflections/reflection';
import { isArchived, type Habit } from './habit';
import { EMPTY_MARK_HISTORY, type MarkHistory } from './mark-history';
import { DEFAULT_SETTINGS, type Settings } from './settings';

/** A habit with everything recorded about it. Immutable, so identity shows a change. */
export interface HabitRecord {
  readonly habit: Habit;
  readonly marks: MarkHistory;
  /** Sorted by date, oldest first. */
  readonly reflections: readonly Reflection[];
  readonly patternReport: PatternReport | null;
}

/** Everything that a backup holds. */
export interface UserData {
  /** Sorted by `habit.sortOrder`, archived habits included. */
  readonly records: readonly HabitRecord[];
  readonly settings: Settings;
}

export const EMPTY_USER_DATA: UserData = { records: [], settings: DEFAULT_SETTINGS };

export function createHabitRecord(habit: Habit, marks = EMPTY_MARK_HISTORY): HabitRecord {
  return { habit, marks, reflections: [], patternReport: null };
}

export function findRecord(data: UserData, habitId: string): HabitRecord | undefined {
  return data.records.find(({ habit }) => habit.id === habitId);
}

export function listActiveRecords(data: UserData): HabitRecord[] {
  return data.records.filter(({ habit }) => !isArchived(habit));
}

export function listArchivedRecords(data: UserData): HabitRecord[] {
  return data.records.filter(({ habit }) => isArchived(habit));
}

export function getNextSortOrder(data: UserData): number {
  return (data.records.at(-1)?.habit.sortOrder ?? -1) + 1;
}

export function sortReflections(reflections: readonly Reflection[]): Reflection[] {
  return [...reflections].sort((left, right) => (left.date < right.date ? -1 : 1));
}
