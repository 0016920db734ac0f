import { readServerConfig } from './config';
import { createServer } from './create-server';
import { describeStartupError } from './startup-error';

/** Longer than an assistant turn of 20 s. A slower backup transfer is cut off. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

async function startServer(): Promise<void> {
  const { host, port } = readServerConfig(process.env);
  const app = await createServer({ environment: process.env });
  const address = await app.listen({ host, port });
  console.log(JSON.stringify({ event: 'listening', address }));

  function stopServer(): void {
    app.log.info({ event: 'shutdown' });
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    void app.close().then(() => process.exit(0));
  }
  process.on('SIGTERM', stopServer);
  process.on('SIGINT', stopServer);

  // Node's default handler prints the message and properties, which can hold a user's content.
  process.on('uncaughtException', (error) => {
    app.log.fatal({ event: 'uncaught_exception', err: error });
    process.exit(1);
  });
}

startServer().catch((error: unknown) => {
  console.error(describeStartupError(error));
  process.exit(1);
});
