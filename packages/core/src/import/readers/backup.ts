import { parseBackup } from '../../backup';
import { toDayNumber, type DayNumber } from '../../calendar';
import { listMarks, type HabitRecord } from '../../habits';
import {
  createImportedHabit,
  createOmission,
  type ImportedHabit,
  type ImportFile,
} from '../imported-habit';

function convertRecord({ habit, marks, reflections }: HabitRecord): ImportedHabit {
  const { id, name, kind, color, scheduleType, weekdays, timesPerWeek, archivedAt } = habit;
  return createImportedHabit({
    id,
    name,
    kind,
    color,
    schedule: { scheduleType, weekdays, timesPerWeek },
    startDay: toDayNumber(habit.createdAt),
    isArchived: archivedAt !== null,
    archivedDay: archivedAt === null ? null : toDayNumber(archivedAt),
    archivedPeriods: habit.archivedPeriods,
    statesByDay: new Map(listMarks(marks).map(({ day, state }) => [day, state])),
    reflectionsByDay: new Map(
      reflections.map(({ date, tags, note, dismissed }) => [
        toDayNumber(date),
        { tags, note, dismissed },
      ]),
    ),
  });
}

/** Reads this app's backup as habits to add, where a restore would replace everything. */
export function readBackupJson(text: string, today: DayNumber): ImportFile {
  const backupData = parseBackup(text, today);
  return {
    format: 'backup',
    backupData,
    habits: backupData.records.map(convertRecord),
    notices: [createOmission('The backup’s settings and pattern reports are left out.')],
  };
}
