import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { DatabaseSchema } from './schema';

export type Database = Kysely<DatabaseSchema>;

const CONNECTION_TIMEOUT_MS = 3000;
const CHECKOUT_TIMEOUT_MS = 3000;

/** Socket errors, and the SQLSTATE classes for connection, login, resource and shutdown errors. */
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONN\w+|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|EPIPE|ETIMEDOUT|(08|28|3D|53|57)\w{3})$/;
/** pg raises these without a code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

export function isDatabaseUnavailableError(error: Error & { code?: string }): boolean {
  return (
    UNAVAILABLE_CODE_PATTERN.test(error.code ?? '') ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}

/** Creates a pool that survives lost connections: it discards them and reconnects on demand. */
export function createPool(databaseUrl: string, poolSize: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An "error" event without a listener ends the process. The affected query rejects separately.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

/**
 * Closes any connection that stays checked out for `CHECKOUT_TIMEOUT_MS`, which rejects its query.
 * pg's `query_timeout` would return the unresponsive connection to the pool instead.
 */
export function enforceCheckoutTimeout(pool: pg.Pool): void {
  const timersByClient = new WeakMap<pg.PoolClient, ReturnType<typeof setTimeout>>();
  pool.on('acquire', (client) => {
    timersByClient.set(
      client,
      setTimeout(() => void client.end(), CHECKOUT_TIMEOUT_MS),
    );
  });
  pool.on('release', (_error, client) => clearTimeout(timersByClient.get(client)));
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
