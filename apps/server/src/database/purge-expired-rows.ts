import type { FastifyInstance } from 'fastify';
import type { Clock } from '../clock';
import type { Database } from './database';

const PURGE_INTERVAL_MS = 10 * 60 * 1000;
const EXPIRING_TABLES = ['sign_in_codes', 'call_credentials', 'sessions'] as const;

async function purgeExpiredRows(database: Database, currentTime: Date): Promise<void> {
  for (const table of EXPIRING_TABLES) {
    await database.deleteFrom(table).where('expires_at', '<=', currentTime).execute();
  }
  await database
    .deleteFrom('rate_limits')
    .where('expire', '<=', String(currentTime.getTime()))
    .execute();
}

/** Deletes expired rows when `app` starts and every `PURGE_INTERVAL_MS` until it closes. */
export function schedulePurge(app: FastifyInstance, database: Database, getCurrentTime: Clock) {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function runPurge(): Promise<void> {
    return purgeExpiredRows(database, getCurrentTime()).catch((error: unknown) => {
      app.log.error({ event: 'purge_failed', err: error });
    });
  }

  app.addHook('onReady', async () => {
    await runPurge();
    timer = setInterval(() => void runPurge(), PURGE_INTERVAL_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
