import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevDatabaseUrl,
  queryDatabase,
  replaceDatabaseName,
} from '../../dev/server/database-admin';

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty, uniquely named database on the PostgreSQL server of DATABASE_URL. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `habit_board_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevDatabaseUrl(), databaseName);
  await createDatabaseIfMissing(url).catch((error: unknown) => {
    const message = 'Tests need PostgreSQL: start it, or set DATABASE_URL to a role with CREATEDB';
    throw new Error(message, { cause: error });
  });
  return { url, drop: () => dropDatabase(url) };
}

/** Returns every row of every table as one text. */
export async function dumpDatabase(databaseUrl: string): Promise<string> {
  const [row] = await queryDatabase<{ dump: string }>(
    databaseUrl,
    "select schema_to_xml('public', true, false, '')::text as dump",
  );
  return row?.dump ?? '';
}
