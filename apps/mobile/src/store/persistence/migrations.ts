import { VERSION_KEY, type Entries } from './entry-keys';

type Migration = (entries: Entries) => Entries;

/** The migration at index `n` converts format version `n + 1` to `n + 2`. Append only. */
const MIGRATIONS: readonly Migration[] = [];

export const STORAGE_FORMAT_VERSION = MIGRATIONS.length + 1;

export class NewerFormatError extends Error {}

export function getFormatVersion(entries: Entries): number {
  const version = Number(entries.get(VERSION_KEY));
  if (!Number.isInteger(version) || version < 1) {
    throw new Error(`storage key "${VERSION_KEY}" is not a positive integer`);
  }
  return version;
}

/** Returns `entries` in the current format. */
export function migrateEntries(entries: Entries, migrations = MIGRATIONS): Entries {
  const version = getFormatVersion(entries);
  if (version > migrations.length + 1) {
    throw new NewerFormatError(`storage format version ${version} is newer than this app's`);
  }
  return migrations.slice(version - 1).reduce((current, migrate) => migrate(current), entries);
}
