import {
  applyImport,
  EMPTY_USER_DATA,
  listMarks,
  planImport,
  readImportFile,
  toDayNumber,
  toIsoDate,
  type DateOrder,
  type HabitRecord,
  type UserData,
} from '@habit/core';

interface ImportOptions {
  data?: UserData;
  today?: string;
  dateOrder?: DateOrder;
}

/** Reads, plans and applies `bytes`. `record` is the first habit of the result. */
export async function importFile(bytes: Uint8Array, options: ImportOptions = {}) {
  const { data = EMPTY_USER_DATA, today: todayDate = '2026-06-30', dateOrder } = options;
  const today = toDayNumber(todayDate);
  const file = await readImportFile(bytes, { today, dateOrder });
  const plan = planImport(data, file, { today, timestamp: Date.parse(todayDate) });
  const importedData = applyImport(data, plan.habits);
  return {
    plan,
    data: importedData,
    record: importedData.records[0],
    names: importedData.records.map(({ habit }) => habit.name),
    notices: [plan, ...plan.habits].flatMap(({ notices }) => notices.map(({ text }) => text)),
  };
}

export function getStatesByDate({ marks }: HabitRecord): Record<string, string> {
  return Object.fromEntries(listMarks(marks).map(({ day, state }) => [toIsoDate(day), state]));
}
