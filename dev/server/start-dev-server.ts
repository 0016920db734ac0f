import { randomBytes } from 'node:crypto';
import cors from '@fastify/cors';
import { createServer, type ServerDependencies } from '@habit/server/src/create-server';
import type { FastifyInstance } from 'fastify';
import { startProviderStandIns } from '../stand-ins/start-provider-stand-ins';
import { createDatabaseIfMissing } from './database-admin';
import { findFreePort } from './find-free-port';
import { startSmtpSink, type ReceivedMail } from './smtp-sink';

const HOST = '127.0.0.1';
/** Shared by the servers of one process. A restart ends pending codes; sessions survive it. */
const AUTH_SECRET = randomBytes(32).toString('hex');

export interface DevServerOptions extends Partial<Omit<ServerDependencies, 'registerPlugins'>> {
  databaseUrl: string;
  /** Defaults to a free port. */
  port?: number;
  /** The browser origins that CORS allows. */
  previewOrigin?: string | RegExp | string[];
  onMail: (mail: ReceivedMail) => void;
}

/**
 * Starts the production server on loopback, with an SMTP sink and the provider stand-ins, creating
 * the database if it is missing. `environment` overrides any setting.
 */
export async function startDevServer({
  databaseUrl,
  port,
  previewOrigin,
  onMail,
  environment,
  ...dependencies
}: DevServerOptions) {
  await createDatabaseIfMissing(databaseUrl);
  const smtpSink = await startSmtpSink(onMail);
  // The stand-ins need the server's address before it listens, so port 0 cannot be used.
  const serverPort = port || (await findFreePort());
  const url = `http://${HOST}:${serverPort}`;
  const standIns = await startProviderStandIns(url);
  let app: FastifyInstance | undefined;

  async function close(): Promise<void> {
    await app?.close();
    await Promise.all([smtpSink.close(), standIns.close()]);
  }

  function allowPreviewOrigin(instance: FastifyInstance): void {
    instance.register(cors, {
      origin: previewOrigin ?? false,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['retry-after'],
    });
  }

  try {
    app = await createServer({
      ...dependencies,
      registerPlugins: allowPreviewOrigin,
      environment: {
        DATABASE_URL: databaseUrl,
        SMTP_URL: smtpSink.url,
        MAIL_FROM: 'Habit Board <sign-in@example.com>',
        AUTH_SECRET,
        ...standIns.environment,
        ...environment,
      },
    });
    await app.listen({ host: HOST, port: serverPort });
  } catch (error) {
    await close();
    throw error;
  }
  return { url, app, standIns, close };
}
