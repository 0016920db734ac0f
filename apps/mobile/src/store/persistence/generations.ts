import type { UserData } from '@habit/core';
import * as z from 'zod';
import type { KeyValueStorage } from '../../services/device-services';
import { encodeChanges, encodeEntries } from './encode-entries';
import type { Entries } from './entry-keys';
import { commitChanges, flushJournal, readJournal, type KeyChange } from './journal';

const POINTER_KEY = 'pointer';

const undoCopySchema = z.object({
  generation: z.int(),
  /** The action that set this generation aside. */
  reason: z.enum(['restore', 'import', 'undo']),
  replacedAt: z.number(),
});
const pointerSchema = z.object({ generation: z.int(), undoCopy: undoCopySchema.nullable() });

export type UndoCopy = z.infer<typeof undoCopySchema>;

/** Names the generation of keys that holds the user's data, and the one kept for undo. */
export type Pointer = z.infer<typeof pointerSchema>;

const getPrefix = (generation: number) => `g${generation}/`;

function parseGeneration(key: string): number | null {
  const digits = /^g(\d+)\//.exec(key)?.[1];
  return digits === undefined ? null : Number(digits);
}

function addPrefix(generation: number, changes: readonly KeyChange[]): KeyChange[] {
  return changes.map(([key, value]) => [getPrefix(generation) + key, value]);
}

export function readPointer(storage: KeyValueStorage): Pointer {
  const journalValues = new Map(readJournal(storage));
  const text = journalValues.get(POINTER_KEY) ?? storage.getString(POINTER_KEY);
  if (text === undefined) throw new Error(`storage key "${POINTER_KEY}" is missing`);
  return pointerSchema.parse(JSON.parse(text));
}

/** Returns the committed keys of `generation`, which include those still in the journal. */
export function readGeneration(storage: KeyValueStorage, generation: number): Entries {
  const prefix = getPrefix(generation);
  const entries = new Map<string, string>();
  const storedValues = storage
    .getAllKeys()
    .filter((key) => key.startsWith(prefix))
    .map((key): KeyChange => [key, storage.getString(key) ?? null]);
  const journalValues = readJournal(storage).filter(([key]) => key.startsWith(prefix));
  for (const [key, value] of [...storedValues, ...journalValues]) {
    if (value === null) entries.delete(key.slice(prefix.length));
    else entries.set(key.slice(prefix.length), value);
  }
  return entries;
}

/** Writes `data` and the first pointer to empty storage, atomically. */
export function initializeStorage(storage: KeyValueStorage, data: UserData): Pointer {
  const pointer = { generation: 1, undoCopy: null };
  commitChanges(storage, [
    ...addPrefix(pointer.generation, encodeEntries(data)),
    [POINTER_KEY, JSON.stringify(pointer)],
  ]);
  return pointer;
}

export function updateGeneration(
  storage: KeyValueStorage,
  generation: number,
  previous: UserData,
  next: UserData,
): void {
  commitChanges(storage, addPrefix(generation, encodeChanges(previous, next)));
}

function removeGenerations(storage: KeyValueStorage, isRemoved: (generation: number) => boolean) {
  try {
    for (const key of storage.getAllKeys()) {
      const generation = parseGeneration(key);
      if (generation !== null && isRemoved(generation)) storage.remove(key);
    }
  } catch {
    // No pointer names these keys, and the next pointer switch removes what is left of them.
  }
}

/** Writes `data` under an unused generation, which has no effect until a pointer names it. */
export function writeGeneration(storage: KeyValueStorage, data: UserData): number {
  flushJournal(storage);
  const generation =
    1 + storage.getAllKeys().reduce((max, key) => Math.max(max, parseGeneration(key) ?? 0), 0);
  try {
    for (const [key, value] of encodeEntries(data)) storage.set(getPrefix(generation) + key, value);
  } catch (error) {
    removeGenerations(storage, (other) => other === generation);
    throw error;
  }
  return generation;
}

/** Commits `pointer`, then removes the generations that it does not name. */
export function switchPointer(storage: KeyValueStorage, pointer: Pointer): Pointer {
  commitChanges(storage, [[POINTER_KEY, JSON.stringify(pointer)]]);
  removeGenerations(
    storage,
    (generation) =>
      generation !== pointer.generation && generation !== pointer.undoCopy?.generation,
  );
  return pointer;
}
