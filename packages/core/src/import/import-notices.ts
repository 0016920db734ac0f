import { formatDay, toDayNumber, type DayNumber } from '../calendar';
import { formatScheduleCell } from '../export/csv-format';
import { formatCount, getDayState, type Habit, type HabitRecord } from '../habits';
import { quoteText } from './import-errors';
import {
  createConversion,
  createOmission,
  sanitizeName,
  type AmountTarget,
  type ImportedHabit,
  type ImportFile,
  type ImportNotice,
} from './imported-habit';

/** A notice whose condition does not hold is `false`. */
function compactNotices(notices: readonly (ImportNotice | false)[]): ImportNotice[] {
  return notices.filter((notice) => notice !== false);
}

function describeTarget(target: AmountTarget): string {
  if (target.type === 'aboveZero') return 'Any amount above 0';
  const bound = target.type === 'atLeast' ? 'At least' : 'At most';
  return `${bound} ${target.value} ${target.unit}`.trim();
}

export function listFileNotices({ habits, notices }: ImportFile): ImportNotice[] {
  return compactNotices([
    habits.some(({ schedule }) => schedule === null) &&
      createConversion(
        'This file has no schedules, so new habits are daily. You can edit them later.',
      ),
    habits.some(({ startDay }) => startDay === null) &&
      createConversion('New habits start on their first marked day.'),
    habits.some(({ id, color }) => id === null && color !== null) &&
      createConversion('Colours become the nearest ones here.'),
    ...notices,
  ]);
}

/** Describes how the file's days became marks. */
export function listDayNotices(habit: ImportedHabit, today: DayNumber): ImportNotice[] {
  const { amountTarget, missedTargetCount, repeatedRowCount, noteCount } = habit;
  const futureDayCount = [...habit.statesByDay.keys()].filter((day) => day > today).length;
  const hasSkippedDays = habit.id === null && [...habit.statesByDay.values()].includes('rest');
  const markLabel = habit.kind === 'build' ? 'done' : 'a slip';
  return compactNotices([
    amountTarget !== null &&
      createConversion(`${describeTarget(amountTarget)} counts as ${markLabel}.`),
    hasSkippedDays && createConversion('Skipped days become rest days.'),
    repeatedRowCount > 0 &&
      createConversion(`Counted once: ${formatCount(repeatedRowCount, 'repeated row')}.`),
    futureDayCount > 0 &&
      createConversion(`Kept for later: ${formatCount(futureDayCount, 'day')} after today.`),
    ...habit.notices,
    amountTarget !== null && createOmission('Left out: the amounts themselves.'),
    missedTargetCount > 0 &&
      createOmission(`Left out: ${formatCount(missedTargetCount, 'day')} that missed the target.`),
    noteCount > 0 && createOmission(`Left out: ${formatCount(noteCount, 'note')}.`),
  ]);
}

export function listNewHabitNotices(imported: ImportedHabit, habit: Habit): ImportNotice[] {
  const fileName = sanitizeName(imported.name);
  const renameReason = fileName.startsWith(habit.name)
    ? `Shortened from “${fileName.slice(0, 200)}”.`
    : `Renamed, as another habit is called ${quoteText(fileName)}.`;
  return compactNotices([
    fileName !== habit.name &&
      createConversion(fileName === '' ? 'It has no name in the file.' : renameReason),
    imported.scheduleConversion !== null && createConversion(imported.scheduleConversion),
    imported.isArchived && createConversion('It was archived, so it goes to your Archive.'),
  ]);
}

/** Describes what adding `imported` to the stored `habit` keeps and changes. */
export function listMergeNotices(
  imported: ImportedHabit,
  habit: Habit,
  mergedHabit: Habit,
): ImportNotice[] {
  const hasOtherSchedule =
    imported.schedule !== null &&
    formatScheduleCell(imported.schedule) !== formatScheduleCell(habit);
  const startDate = formatDay(toDayNumber(mergedHabit.createdAt), 'd MMM yyyy');
  return compactNotices([
    createConversion(`Adds to your habit ${quoteText(habit.name)}.`),
    mergedHabit.createdAt !== habit.createdAt &&
      createConversion(`Its start date moves back to ${startDate}.`),
    hasOtherSchedule && createOmission('It keeps your schedule, not the one in the file.'),
  ]);
}

export function listConflictNotices(imported: ImportedHabit, record: HabitRecord): ImportNotice[] {
  const conflictCount = [...imported.statesByDay].filter(([day, state]) => {
    const storedState = getDayState(record.marks, day);
    return storedState !== 'clear' && storedState !== state;
  }).length;
  if (conflictCount === 0) return [];
  const days = formatCount(conflictCount, 'day');
  return [createOmission(`Left out: ${days} that you marked differently here.`)];
}
