import {
  getDayState,
  getMarkViolation,
  replaceMark,
  toIsoDate,
  type DayNumber,
  type DayState,
  type MarkSource,
  type UserData,
} from '@habit/core';
import { getRecord, updateRecord } from './update-record';

export interface MarkChange {
  habitId: string;
  day: DayNumber;
  state: DayState;
  /** Defaults to `tap`. */
  source?: MarkSource;
}

/** Returns `data` itself when the day already has the state. */
function setMark(
  data: UserData,
  { habitId, day, state, source = 'tap' }: MarkChange,
  today: DayNumber,
  updatedAt: number,
): UserData {
  const { habit, marks } = getRecord(data, habitId);
  const violation = getMarkViolation(habit, day, state, today);
  if (violation !== null) {
    throw new RangeError(`cannot set state "${state}" on ${toIsoDate(day)}: ${violation}`);
  }
  if (getDayState(marks, day) === state) return data;
  const mark = state === 'clear' ? null : { state, source, updatedAt };
  return updateRecord(data, habitId, () => ({ marks: replaceMark(marks, day, mark) }));
}

/** Applies the last of `changes` for each day, so a day that ends as it began keeps its timestamp. */
export function setMarks(
  data: UserData,
  changes: readonly MarkChange[],
  today: DayNumber,
  updatedAt: number,
): UserData {
  const lastChanges = new Map(changes.map((change) => [`${change.day}/${change.habitId}`, change]));
  return [...lastChanges.values()].reduce(
    (current, change) => setMark(current, change, today, updatedAt),
    data,
  );
}
