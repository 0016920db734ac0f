import { findRecord, type HabitRecord, type UserData } from '@habit/core';

export function getRecord(data: UserData, habitId: string): HabitRecord {
  const record = findRecord(data, habitId);
  if (record === undefined) throw new RangeError(`habitId "${habitId}" matches no habit`);
  return record;
}

/** Returns `data` with one record replaced. The other records keep their identity. */
export function updateRecord(
  data: UserData,
  habitId: string,
  getFields: (record: HabitRecord) => Partial<HabitRecord>,
): UserData {
  const target = getRecord(data, habitId);
  const updated = { ...target, ...getFields(target) };
  return { ...data, records: data.records.map((record) => (record === target ? updated : record)) };
}
