import { Migrator, type Migration } from 'kysely';
import { createDatabase, createPool } from './database';
import { createAccounts } from './migrations/0001-create-accounts';

/** Applied in key order. A released migration never changes: add another. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-create-accounts': createAccounts,
};

/**
 * Applies the pending migrations. Kysely holds an advisory lock meanwhile, so instances may start
 * together. The pool is separate because a migration may outlast the request pool's timeout.
 */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const database = createDatabase(createPool(databaseUrl, 1));
  const migrator = new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  await database.destroy();
  if (error) throw new Error('Migrating the database at DATABASE_URL failed', { cause: error });
}
