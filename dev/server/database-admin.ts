import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/habit_board';
const CONNECTION_TIMEOUT_MS = 10_000;
const UNDEFINED_DATABASE_SQLSTATE = '3D000';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns `databaseUrl` with its database replaced by `databaseName`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs one `statement` on a connection of its own and returns the rows. */
export async function queryDatabase<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query<Row>(statement)).rows;
  } finally {
    await client.end();
  }
}

function getQuotedDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURI(new URL(databaseUrl).pathname.slice(1)));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await queryDatabase(databaseUrl, 'select 1');
  } catch (error) {
    const isMissing =
      error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_SQLSTATE;
    if (!isMissing) throw error;
    const statement = `create database ${getQuotedDatabaseName(databaseUrl)}`;
    await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), statement);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const statement = `drop database ${getQuotedDatabaseName(databaseUrl)} with (force)`;
  await queryDatabase(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}
