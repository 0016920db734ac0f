import {
  createDayNumber,
  getDateParts,
  getLastMarkDay,
  hasMarks,
  sliceMarkHistory,
  type HabitRecord,
  type MarkHistory,
  type UserData,
} from '@habit/core';
import {
  getHabitKey,
  getMarksKey,
  getReflectionsKey,
  HABIT_IDS_KEY,
  SETTINGS_KEY,
  VERSION_KEY,
} from './entry-keys';
import type { KeyChange } from './journal';
import { STORAGE_FORMAT_VERSION } from './migrations';

/** Keys mapped to the values that they store, before JSON encoding. */
type Values = Map<string, unknown>;

function splitByYear(marks: MarkHistory): Map<number, MarkHistory> {
  const marksByYear = new Map<number, MarkHistory>();
  const lastDay = getLastMarkDay(marks);
  if (lastDay === null) return marksByYear;
  const lastYear = getDateParts(lastDay).year;
  for (let year = getDateParts(marks.firstDay).year; year <= lastYear; year += 1) {
    const startDay = createDayNumber(year, 1, 1);
    const yearMarks = sliceMarkHistory(marks, startDay, createDayNumber(year, 12, 31));
    if (hasMarks(yearMarks)) marksByYear.set(year, yearMarks);
  }
  return marksByYear;
}

function listRecordValues(record: HabitRecord): Values {
  const { habit, patternReport, reflections } = record;
  const marksByYear = splitByYear(record.marks);
  const values: Values = new Map();
  // `markYears` lets the reader notice a lost key.
  values.set(getHabitKey(habit.id), { habit, patternReport, markYears: [...marksByYear.keys()] });
  values.set(getReflectionsKey(habit.id), reflections);
  for (const [year, marks] of marksByYear) values.set(getMarksKey(habit.id, year), marks);
  return values;
}

/** Returns the values of `data`, leaving out the records that `otherData` shares with it. */
function listValues(data: UserData, otherData: UserData | null): Values {
  const sharedRecords = new Set(otherData?.records);
  return new Map([
    [VERSION_KEY, STORAGE_FORMAT_VERSION],
    [SETTINGS_KEY, data.settings],
    [HABIT_IDS_KEY, data.records.map(({ habit }) => habit.id)],
    ...data.records
      .filter((record) => !sharedRecords.has(record))
      .flatMap((record) => [...listRecordValues(record)]),
  ] as [string, unknown][]);
}

function isMarkHistory(value: unknown): value is MarkHistory {
  return typeof value === 'object' && value !== null && 'codes' in value;
}

function areValuesEqual(left: unknown, right: unknown): boolean {
  if (left === right) return true;
  // `setMarks` changes a timestamp only together with its code, so comparing the codes is enough.
  if (isMarkHistory(left) && isMarkHistory(right)) {
    return left.firstDay === right.firstDay && left.codes === right.codes;
  }
  return JSON.stringify(left) === JSON.stringify(right);
}

export function encodeEntries(data: UserData): [key: string, value: string][] {
  return [...listValues(data, null)].map(([key, value]) => [key, JSON.stringify(value)]);
}

/** Returns the key changes that turn the entries of `previous` into those of `next`. */
export function encodeChanges(previous: UserData, next: UserData): KeyChange[] {
  const previousValues = listValues(previous, next);
  const nextValues = listValues(next, previous);
  const changes: KeyChange[] = [];
  for (const [key, value] of nextValues) {
    if (!areValuesEqual(previousValues.get(key), value)) changes.push([key, JSON.stringify(value)]);
  }
  for (const key of previousValues.keys()) {
    if (!nextValues.has(key)) changes.push([key, null]);
  }
  return changes;
}
