// The server process of `npm run dev`. dev/start.ts sets PORT, PREVIEW_PORT and PHONE_HOST.
import { createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { describeStartupError } from '@habit/server/src/startup-error';
import { createDatabaseIfMissing, getDevDatabaseUrl } from './database-admin';
import { startDevServer } from './start-dev-server';

const RETRY_INTERVAL_MS = 3000;

function printDatabaseHelp(error: unknown): void {
  console.log(`Cannot use PostgreSQL: ${describeStartupError(error)}
Start PostgreSQL (for example \`sudo service postgresql start\` or \`brew services start postgresql\`),
or run again with DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/habit_board.
The Board works meanwhile. Sign-in, the assistant and backups start once PostgreSQL answers.`);
}

async function waitForDatabase(databaseUrl: string): Promise<void> {
  for (let attemptIndex = 0; ; attemptIndex += 1) {
    try {
      return await createDatabaseIfMissing(databaseUrl);
    } catch (error) {
      if (attemptIndex === 0) printDatabaseHelp(error);
      await setTimeout(RETRY_INTERVAL_MS);
    }
  }
}

async function runDevServer(): Promise<void> {
  const port = Number(process.env.PORT);
  const previewPort = process.env.PREVIEW_PORT;
  const phoneHost = process.env.PHONE_HOST;
  const databaseUrl = getDevDatabaseUrl();
  await waitForDatabase(databaseUrl);

  const { url, app } = await startDevServer({
    databaseUrl,
    port,
    previewOrigin: [`http://localhost:${previewPort}`, `http://127.0.0.1:${previewPort}`],
    // An empty variable must not override a development default.
    environment: Object.fromEntries(Object.entries(process.env).filter(([, value]) => value)),
    onMail: ({ recipients, code }) => console.log(`Sign-in code for ${recipients.join()}: ${code}`),
  });
  // A second listener on the phone's network only, rather than one on every interface.
  if (phoneHost !== new URL(url).hostname) {
    createServer((socket) => app.server.emit('connection', socket)).listen(port, phoneHost);
  }
  console.log(`Listening on ${url}`);
}

runDevServer().catch((error: unknown) => {
  console.error(describeStartupError(error));
  process.exit(1);
});
