import { getDayRange, toIsoDate, type DayNumber, type DayRange } from '../calendar';
import { DAILY_SCHEDULE } from '../export/csv-format';
import {
  createHabitRecord,
  createMarkHistory,
  createUniqueName,
  formatCount,
  getDayState,
  getLeastUsedColor,
  getNextSortOrder,
  getStartDay,
  isArchived,
  listActiveRecords,
  listMarks,
  normalizeHabitName,
  sortReflections,
  type Habit,
  type HabitRecord,
  type Mark,
  type UserData,
} from '../habits';
import type { Reflection } from '../reflections';
import {
  listConflictNotices,
  listDayNotices,
  listFileNotices,
  listMergeNotices,
  listNewHabitNotices,
} from './import-notices';
import {
  createOmission,
  type ImportedHabit,
  type ImportFile,
  type ImportFormat,
  type ImportNotice,
} from './imported-habit';
import { matchHabits, type HabitMatch } from './match-habits';

/** What importing one habit of the file would do. */
export interface HabitPlan {
  action: 'create' | 'merge' | 'none';
  /** The habit as it would be stored. */
  record: HabitRecord;
  addedMarkCount: number;
  addedReflectionCount: number;
  /** The first and last added marks, or null when there are none. */
  addedRange: DayRange | null;
  notices: ImportNotice[];
}

export interface ImportPlan {
  format: ImportFormat;
  habits: HabitPlan[];
  notices: ImportNotice[];
}

export interface ImportTime {
  today: DayNumber;
  /** Milliseconds since the epoch. It becomes the time of each added mark and reflection. */
  timestamp: number;
}

const NO_ADDITIONS = { addedMarkCount: 0, addedReflectionCount: 0, addedRange: null };

function listMissingMarks(imported: ImportedHabit, record: HabitRecord, timestamp: number): Mark[] {
  const marks: Mark[] = [];
  imported.statesByDay.forEach((state, day) => {
    if (getDayState(record.marks, day) === 'clear') {
      marks.push({ day, state, source: 'tap', updatedAt: timestamp });
    }
  });
  return marks;
}

function listMissingReflections(
  imported: ImportedHabit,
  { habit, reflections }: HabitRecord,
  timestamp: number,
): Reflection[] {
  const storedDates = new Set(reflections.map(({ date }) => date));
  const createdAt = new Date(timestamp).toISOString();
  return [...imported.reflectionsByDay]
    .map(([day, answer]) => {
      const date = toIsoDate(day);
      return { ...answer, id: `${habit.id}-${date}`, habitId: habit.id, date, createdAt };
    })
    .filter(({ date }) => !storedDates.has(date));
}

/** Adds the days that `record` lacks, and moves its start date back to the earliest of them. */
function addHistory(imported: ImportedHabit, record: HabitRecord, timestamp: number) {
  const marks = listMissingMarks(imported, record, timestamp);
  const reflections = listMissingReflections(imported, record, timestamp);
  const addedRange = getDayRange(marks.map(({ day }) => day));
  const startDay = Math.min(getStartDay(record.habit), addedRange?.startDay ?? Infinity);
  return {
    record: {
      ...record,
      habit: { ...record.habit, createdAt: toIsoDate(startDay) },
      marks: createMarkHistory(listMarks(record.marks).concat(marks)),
      reflections: sortReflections([...record.reflections, ...reflections]),
    },
    addedMarkCount: marks.length,
    addedReflectionCount: reflections.length,
    addedRange,
  };
}

function planMerge(imported: ImportedHabit, record: HabitRecord, time: ImportTime): HabitPlan {
  const additions = addHistory(imported, record, time.timestamp);
  if (additions.addedMarkCount + additions.addedReflectionCount === 0) {
    return {
      ...NO_ADDITIONS,
      action: 'none',
      record,
      notices: listConflictNotices(imported, record),
    };
  }
  if (isArchived(record.habit)) {
    const days = formatCount(additions.addedMarkCount || additions.addedReflectionCount, 'day');
    const notice = createOmission(
      `It is in your Archive. To add ${days} to it, restore it and import again.`,
    );
    return { ...NO_ADDITIONS, action: 'none', record, notices: [notice] };
  }
  const notices = [
    ...listMergeNotices(imported, record.habit, additions.record.habit),
    ...listDayNotices(imported, time.today),
    ...listConflictNotices(imported, record),
  ];
  return { ...additions, action: 'merge', notices };
}

/** A file without the date of archiving gets the day after the last mark, so the last run stands. */
function resolveArchivedAt(imported: ImportedHabit, today: DayNumber): Habit['archivedAt'] {
  if (!imported.isArchived) return null;
  const lastMarkDay = getDayRange(imported.statesByDay.keys())?.endDay ?? today;
  return toIsoDate(imported.archivedDay ?? Math.min(lastMarkDay + 1, today));
}

function planCreation(
  { habit: imported, id }: HabitMatch,
  assignedFields: Pick<Habit, 'name' | 'color' | 'sortOrder'>,
  { today, timestamp }: ImportTime,
): HabitPlan {
  const habit: Habit = {
    id,
    ...assignedFields,
    kind: imported.kind,
    ...(imported.schedule ?? DAILY_SCHEDULE),
    createdAt: toIsoDate(Math.min(imported.startDay ?? today, today)),
    archivedAt: resolveArchivedAt(imported, today),
    archivedPeriods: imported.archivedPeriods,
  };
  return {
    ...addHistory(imported, createHabitRecord(habit), timestamp),
    action: 'create',
    notices: [...listNewHabitNotices(imported, habit), ...listDayNotices(imported, today)],
  };
}

/** Works out what importing `file` adds to `data`. Nothing that `data` holds is overwritten. */
export function planImport(data: UserData, file: ImportFile, time: ImportTime): ImportPlan {
  const activeHabits = listActiveRecords(data).map(({ habit }) => habit);
  const takenNames = new Set(activeHabits.map(({ name }) => normalizeHabitName(name)));
  const usedColors = activeHabits.map(({ color }) => color);

  const habits = matchHabits(file.habits, data.records).map((match, index) => {
    if (match.record !== null) return planMerge(match.habit, match.record, time);
    const isActive = !match.habit.isArchived;
    const name = isActive ? createUniqueName(match.name, takenNames) : match.name;
    if (isActive) takenNames.add(normalizeHabitName(name));
    const color = match.habit.color ?? getLeastUsedColor(usedColors);
    usedColors.push(color);
    return planCreation(match, { name, color, sortOrder: getNextSortOrder(data) + index }, time);
  });
  return { format: file.format, habits, notices: listFileNotices(file) };
}

/** Returns `data` with `habitPlans` carried out. They must have been planned against this `data`. */
export function applyImport(data: UserData, habitPlans: readonly HabitPlan[]): UserData {
  const recordsById = new Map(data.records.map((record) => [record.habit.id, record]));
  for (const { record } of habitPlans) recordsById.set(record.habit.id, record);
  return { ...data, records: [...recordsById.values()] };
}
