import { expect, test } from 'vitest';
import { migrateEntries } from './migrations';

const createMigration = (suffix) => (entries) =>
  new Map(entries).set('log', entries.get('log') + suffix);
const migrations = [createMigration(' to 2'), createMigration(' to 3')];

test.each([
  ['1', 'from to 2 to 3'],
  ['2', 'from to 3'],
  ['3', 'from'],
])('runs the migrations after version %s in order', (version, expectedLog) => {
  const entries = new Map(Object.entries({ version, log: 'from' }));

  expect(migrateEntries(entries, migrations).get('log')).toBe(expectedLog);
});
