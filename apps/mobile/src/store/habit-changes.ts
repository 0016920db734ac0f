import {
  createHabitDraftSchema,
  createHabitRecord,
  getNextSortOrder,
  habitNameSchema,
  isNameTaken,
  toIsoDate,
  type DayNumber,
  type Habit,
  type HabitDraft,
  type UserData,
} from '@habit/core';
import { getRecord, updateRecord } from './update-record';

function updateHabitFields(data: UserData, habitId: string, fields: Partial<Habit>): UserData {
  return updateRecord(data, habitId, ({ habit }) => ({ habit: { ...habit, ...fields } }));
}

export function addHabit(
  data: UserData,
  id: string,
  draft: HabitDraft,
  today: DayNumber,
): UserData {
  const habit: Habit = {
    id,
    ...createHabitDraftSchema(data, today).parse(draft),
    archivedAt: null,
    archivedPeriods: [],
    sortOrder: getNextSortOrder(data),
  };
  return { ...data, records: [...data.records, createHabitRecord(habit)] };
}

export function updateHabit(
  data: UserData,
  habitId: string,
  draft: HabitDraft,
  today: DayNumber,
): UserData {
  const fields = createHabitDraftSchema(data, today, habitId).parse(draft);
  return updateHabitFields(data, habitId, fields);
}

export function archiveHabit(data: UserData, habitId: string, today: DayNumber): UserData {
  const archivedAt = getRecord(data, habitId).habit.archivedAt ?? toIsoDate(today);
  return updateHabitFields(data, habitId, { archivedAt });
}

/** Records the archived days as a period, so that the run resumes where it stopped. */
export function unarchiveHabit(
  data: UserData,
  habitId: string,
  today: DayNumber,
  newName?: string,
): UserData {
  const { habit } = getRecord(data, habitId);
  if (habit.archivedAt === null) return data;
  const name = habitNameSchema.parse(newName ?? habit.name);
  const habits = data.records.map((record) => record.habit);
  if (isNameTaken(name, habits)) throw new RangeError('name belongs to an active habit');

  const period = { startDate: habit.archivedAt, endDate: toIsoDate(today - 1) };
  const isPeriodEmpty = period.endDate < period.startDate;
  const archivedPeriods = isPeriodEmpty
    ? habit.archivedPeriods
    : [...habit.archivedPeriods, period];
  return updateHabitFields(data, habitId, { name, archivedAt: null, archivedPeriods });
}

export function deleteHabit(data: UserData, habitId: string): UserData {
  return { ...data, records: data.records.filter(({ habit }) => habit.id !== habitId) };
}

/** Puts `habitIds` first, in the order given, followed by the remaining habits. */
export function reorderHabits(data: UserData, habitIds: readonly string[]): UserData {
  const orderedRecords = new Set([...habitIds.map((id) => getRecord(data, id)), ...data.records]);
  const records = [...orderedRecords].map((record, sortOrder) =>
    record.habit.sortOrder === sortOrder
      ? record
      : { ...record, habit: { ...record.habit, sortOrder } },
  );
  return { ...data, records };
}
