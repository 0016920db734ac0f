import * as z from 'zod';
import type { KeyValueStorage } from '../../services/device-services';

/** A key with its new value, or null to remove it. */
export type KeyChange = [key: string, value: string | null];

export const JOURNAL_KEY = 'journal';

const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

function applyChanges(storage: KeyValueStorage, changes: readonly KeyChange[]): void {
  for (const [key, value] of changes) {
    if (value === null) storage.remove(key);
    else storage.set(key, value);
  }
}

/** Returns the changes that are committed but may not have reached their own keys. */
export function readJournal(storage: KeyValueStorage): KeyChange[] {
  const text = storage.getString(JOURNAL_KEY);
  return text === undefined ? [] : journalSchema.parse(JSON.parse(text));
}

export function flushJournal(storage: KeyValueStorage): void {
  const changes = readJournal(storage);
  if (changes.length === 0) return;
  applyChanges(storage, changes);
  storage.remove(JOURNAL_KEY);
}

/** Commits all of `changes`, or throws and commits none. */
export function commitChanges(storage: KeyValueStorage, changes: readonly KeyChange[]): void {
  flushJournal(storage);
  if (changes.length <= 1) {
    applyChanges(storage, changes);
    return;
  }
  storage.set(JOURNAL_KEY, JSON.stringify(changes));
  try {
    flushJournal(storage);
  } catch {
    // The journal write was the commit: reads include the journal, and the next commit flushes it.
  }
}
