import { MILLISECONDS_PER_DAY, parseIsoDate, type DayNumber } from '../calendar';
import { getPrimaryState, type Mark } from '../habits';
import type { BackupHabit } from './backup-schema';
import { createUnreadableBackupError } from './file-error';

/** Returns the day number of a date value, or null. Each distinct date is parsed once. */
function createDateParser(): (value: unknown) => DayNumber | null {
  const daysByDate = new Map<string, DayNumber | null>();
  return (value) => {
    if (typeof value !== 'string') return null;
    let day = daysByDate.get(value);
    if (day === undefined) {
      day = parseIsoDate(value);
      daysByDate.set(value, day);
    }
    return day;
  };
}

function parseTimestamp(value: unknown, day: DayNumber): number {
  if (value === undefined || value === null) return day * MILLISECONDS_PER_DAY;
  return typeof value === 'string' ? Date.parse(value) : NaN;
}

function quoteValue(value: unknown): string {
  return JSON.stringify(value ?? null).slice(0, 40);
}

function createMarkError(index: number, problem: string) {
  return createUnreadableBackupError(`Mark ${index + 1} ${problem}.`);
}

/** Validates the file's `marks` and groups them by habit id. A repeated mark counts once. */
export function readMarks(
  values: readonly unknown[],
  habits: readonly BackupHabit[],
): Map<string, Mark[]> {
  const parseDate = createDateParser();
  const groups = new Map<unknown, { habit: BackupHabit; marksByDay: Map<DayNumber, Mark> }>(
    habits.map((habit) => [habit.id, { habit, marksByDay: new Map() }]),
  );

  values.forEach((value, index) => {
    const fields = (value ?? {}) as Record<string, unknown>;
    const group = groups.get(fields.habitId);
    if (group === undefined) {
      throw createMarkError(index, 'belongs to a habit that isn’t in the file');
    }
    const { habit, marksByDay } = group;

    const day = parseDate(fields.date);
    if (day === null) {
      throw createMarkError(index, `has an impossible date, ${quoteValue(fields.date)}`);
    }
    const state = fields.state === 'rest' ? 'rest' : getPrimaryState(habit.kind);
    if (fields.state !== state) {
      const habitLabel = `“${habit.name}”, a habit to ${habit.kind}`;
      throw createMarkError(
        index,
        `is ${quoteValue(fields.state)}, which doesn’t fit ${habitLabel}`,
      );
    }
    const source = fields.source ?? 'tap';
    if (source !== 'tap' && source !== 'assistant') {
      throw createMarkError(index, `has an unknown source, ${quoteValue(source)}`);
    }
    const updatedAt = parseTimestamp(fields.updatedAt, day);
    if (Number.isNaN(updatedAt)) {
      throw createMarkError(index, `has an impossible time, ${quoteValue(fields.updatedAt)}`);
    }
    const earlierMark = marksByDay.get(day);
    if (earlierMark !== undefined && earlierMark.state !== state) {
      throw createMarkError(index, `contradicts another mark of “${habit.name}” on the same day`);
    }
    marksByDay.set(day, { day, state, source, updatedAt });
  });

  return new Map(
    [...groups.values()].map(({ habit, marksByDay }) => [habit.id, [...marksByDay.values()]]),
  );
}
