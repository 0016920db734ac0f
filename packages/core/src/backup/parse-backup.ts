import type * as z from 'zod';
import { listWeekdays, toDayNumber, toIsoDate, type DayNumber } from '../calendar';
import {
  createMarkHistory,
  createUniqueName,
  getFirstMarkDay,
  getLeastUsedColor,
  normalizeHabitName,
  sortReflections,
  type HabitColor,
  type HabitRecord,
  type MarkHistory,
  type UserData,
} from '../habits';
import type { Reflection } from '../reflections/reflection';
import {
  BACKUP_SCHEMA_VERSION,
  backupSchema,
  backupVersionSchema,
  type BackupFile,
  type BackupHabit,
} from './backup-schema';
import {
  assertFileSize,
  createUnreadableBackupError,
  FileError,
  formatJsonPath,
} from './file-error';
import { readMarks } from './read-marks';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw createUnreadableBackupError('The file is cut short, or it isn’t a JSON backup.');
  }
}

/** Returns, for example, "habits › 2 › createdAt: must be a real YYYY-MM-DD date". */
function describeFirstIssue(error: z.ZodError): string {
  const [issue] = error.issues;
  return `${formatJsonPath(issue?.path ?? [])}: ${issue?.message}`;
}

/** Unknown keys are ignored, which would silently drop a section such as "Marks". */
function assertSectionCase(keys: readonly string[], sectionNames: readonly string[]): void {
  for (const key of keys) {
    const sectionName = sectionNames.find((name) => name.toLowerCase() === key.toLowerCase());
    if (sectionName !== undefined && sectionName !== key) {
      throw createUnreadableBackupError(`Its “${key}” section must be named “${sectionName}”.`);
    }
  }
}

function validateFile(value: unknown): BackupFile {
  const version = backupVersionSchema.safeParse(value);
  if (!version.success) {
    throw createUnreadableBackupError(
      'It isn’t a backup from this app: its schemaVersion is missing or isn’t a whole number.',
    );
  }
  if (version.data.schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new FileError(
      'Update the app to open this backup',
      'It was saved by a newer version of the app.',
    );
  }
  const file = backupSchema.safeParse(value);
  if (!file.success) throw createUnreadableBackupError(describeFirstIssue(file.error));
  assertSectionCase(Object.keys(value as object), Object.keys(file.data));
  return file.data;
}

function assertUnique(keys: readonly string[], describeDuplicate: (key: string) => string): void {
  const seenKeys = new Set<string>();
  for (const key of keys) {
    if (seenKeys.has(key)) throw createUnreadableBackupError(describeDuplicate(key));
    seenKeys.add(key);
  }
}

function groupByHabitId<Item extends { habitId: string }>(
  items: readonly Item[],
  habits: readonly BackupHabit[],
  itemLabel: string,
): Map<string, Item[]> {
  const itemsByHabitId = new Map<string, Item[]>(habits.map(({ id }) => [id, []]));
  items.forEach((item, index) => {
    const group = itemsByHabitId.get(item.habitId);
    if (group === undefined) {
      throw createUnreadableBackupError(
        `${itemLabel} ${index + 1} belongs to a habit that isn’t in the file.`,
      );
    }
    group.push(item);
  });
  return itemsByHabitId;
}

function readReflections(file: BackupFile): Map<string, Reflection[]> {
  const reflections = file.reflections.map((reflection) => ({
    ...reflection,
    id: reflection.id ?? `${reflection.habitId}-${reflection.date}`,
    createdAt: reflection.createdAt ?? `${reflection.date}T00:00:00.000Z`,
  }));
  assertUnique(
    reflections.map(({ habitId, date }) => date + habitId),
    (key) => `A habit has two reflections for ${key.slice(0, 10)}.`,
  );
  assertUnique(
    reflections.map(({ id }) => id),
    (id) => `Two reflections share the id “${id}”.`,
  );
  return groupByHabitId(reflections, file.habits, 'Reflection');
}

/** The start date defaults to, and moves back to, the earliest mark. */
function resolveStartDay(habit: BackupHabit, marks: MarkHistory, today: DayNumber): DayNumber {
  const firstMarkDay = getFirstMarkDay(marks);
  if (habit.createdAt === undefined) return firstMarkDay ?? today;
  return Math.min(toDayNumber(habit.createdAt), firstMarkDay ?? Infinity);
}

/** A weekdays schedule that lists no day defaults to all seven. */
function resolveWeekdays({ scheduleType, weekdays }: BackupHabit): number[] {
  const isMissing = scheduleType === 'weekdays' && weekdays.length === 0;
  return isMissing ? listWeekdays(0) : [...new Set(weekdays)];
}

function buildRecords(file: BackupFile, today: DayNumber): HabitRecord[] {
  assertUnique(
    file.habits.map(({ id }) => id),
    (id) => `Two habits share the id “${id}”.`,
  );
  const marksByHabitId = readMarks(file.marks, file.habits);
  const reflectionsByHabitId = readReflections(file);
  const reportsByHabitId = groupByHabitId(file.patternReports, file.habits, 'Pattern report');
  const activeNames = new Set<string>();
  const usedColors: HabitColor[] = [];

  const records = file.habits.map((habit, index): HabitRecord => {
    const isActive = habit.archivedAt === null;
    const name = isActive ? createUniqueName(habit.name, activeNames) : habit.name;
    if (isActive) activeNames.add(normalizeHabitName(name));
    const color = habit.color ?? getLeastUsedColor(usedColors);
    usedColors.push(color);
    const marks = createMarkHistory(marksByHabitId.get(habit.id) ?? []);
    return {
      habit: {
        ...habit,
        name,
        color,
        weekdays: resolveWeekdays(habit),
        createdAt: toIsoDate(resolveStartDay(habit, marks, today)),
        sortOrder: habit.sortOrder ?? index,
      },
      marks,
      reflections: sortReflections(reflectionsByHabitId.get(habit.id) ?? []),
      patternReport: reportsByHabitId.get(habit.id)?.at(-1) ?? null,
    };
  });
  return records.sort((left, right) => left.habit.sortOrder - right.habit.sortOrder);
}

/**
 * Reads a backup's JSON `text`, or throws a `FileError` that names the cause.
 *
 * @param today - The start date of a habit that has neither `createdAt` nor a mark.
 */
export function parseBackup(text: string, today: DayNumber): UserData {
  assertFileSize(text.length);
  const file = validateFile(parseJson(text));
  return { records: buildRecords(file, today), settings: file.settings };
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createUnreadableBackupError('The file isn’t UTF-8 text.');
  }
}

/** `parseBackup` for the bytes of a file. */
export function parseBackupFile(bytes: Uint8Array, today: DayNumber): UserData {
  assertFileSize(bytes.length);
  return parseBackup(decodeUtf8(bytes), today);
}
