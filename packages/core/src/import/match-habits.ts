import { createUniqueName, isArchived, normalizeHabitName, type HabitRecord } from '../habits';
import { sanitizeName, type ImportedHabit } from './imported-habit';

/** An imported habit with its identity in the app. */
export interface HabitMatch {
  habit: ImportedHabit;
  /** Valid, and distinct from the names of the file's other habits. */
  name: string;
  id: string;
  /** The stored habit that it adds to, or null when it is new. */
  record: HabitRecord | null;
}

const HASH_MULTIPLIER = 257;
/** The largest prime below 2^44, so that a product with the multiplier stays an exact integer. */
const HASH_MODULUS = 2 ** 44 - 17;

/** Derives an id from `name`, so that a second import finds the habit even after a rename. */
function deriveHabitId(name: string): string {
  let hash = 0;
  for (const character of normalizeHabitName(name)) {
    hash = (hash * HASH_MULTIPLIER + (character.codePointAt(0) ?? 0)) % HASH_MODULUS;
  }
  return `imported-${hash.toString(36)}`;
}

function identifyHabits(
  habits: readonly ImportedHabit[],
  recordsById: ReadonlyMap<string, HabitRecord>,
): HabitMatch[] {
  const takenNames = new Set<string>();
  const takenIds = new Set<string>();
  return habits.map((habit) => {
    // In this app's own files, an archived habit may share its name with another.
    const canShareName = habit.id !== null && habit.isArchived;
    const name = createUniqueName(
      sanitizeName(habit.name) || 'Untitled habit',
      canShareName ? new Set() : takenNames,
    );
    if (!canShareName) takenNames.add(normalizeHabitName(name));

    const isUsable = (id: string) =>
      !takenIds.has(id) && (recordsById.get(id)?.habit.kind ?? habit.kind) === habit.kind;
    let id = habit.id ?? deriveHabitId(name);
    while (!isUsable(id)) id += '-2';
    takenIds.add(id);
    return { habit, name, id, record: recordsById.get(id) ?? null };
  });
}

/**
 * Pairs each of `habits` with a stored habit of the same kind: by id, else by name. A stored habit
 * is paired at most once, and preferably active with active and archived with archived.
 */
export function matchHabits(
  habits: readonly ImportedHabit[],
  records: readonly HabitRecord[],
): HabitMatch[] {
  const matches = identifyHabits(
    habits,
    new Map(records.map((record) => [record.habit.id, record])),
  );
  const pairedRecords = new Set(matches.map(({ record }) => record));

  for (const requiresSameStatus of [true, false]) {
    for (const match of matches.filter(({ record }) => record === null)) {
      const name = normalizeHabitName(match.name);
      match.record =
        records.find(
          (record) =>
            !pairedRecords.has(record) &&
            record.habit.kind === match.habit.kind &&
            (!requiresSameStatus || isArchived(record.habit) === match.habit.isArchived) &&
            normalizeHabitName(record.habit.name) === name,
        ) ?? null;
      pairedRecords.add(match.record);
    }
  }
  return matches;
}
