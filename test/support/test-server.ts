import { randomUUID } from 'node:crypto';
import { accountSessionSchema, type AccountSession } from '@habit/core';
import type { ReceivedMail } from '../../dev/server/smtp-sink';
import { startDevServer, type DevServerOptions } from '../../dev/server/start-dev-server';
import { createTestDatabase, dumpDatabase } from './test-database';

export type TestServerOptions = Partial<Omit<DevServerOptions, 'onMail' | 'logStream'>>;
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

interface TestRequestOptions {
  body?: unknown;
  sessionToken?: string;
  headers?: Record<string, string>;
}

export function createUniqueEmail(): string {
  return `user-${randomUUID()}@example.com`;
}

/**
 * Starts a listening server with an SMTP sink. It gets a database of its own, which `close` drops,
 * unless `databaseUrl` names one to share.
 */
export async function startTestServer({ databaseUrl, ...options }: TestServerOptions = {}) {
  const database = databaseUrl ? { url: databaseUrl, drop: () => {} } : await createTestDatabase();
  const mails: ReceivedMail[] = [];
  const logLines: string[] = [];
  const server = await startDevServer({
    ...options,
    databaseUrl: database.url,
    // Every test client is 127.0.0.1, so the default limit per client would end a long test file.
    environment: { SIGN_IN_CLIENT_LIMIT: '1000000', ...options.environment },
    logStream: { write: (line) => logLines.push(line) },
    onMail: (mail) => mails.push(mail),
  }).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });

  function sendRequest(
    method: string,
    path: string,
    { body, sessionToken, headers }: TestRequestOptions = {},
  ): Promise<Response> {
    return fetch(server.url + path, {
      method,
      body: JSON.stringify(body),
      headers: {
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...(sessionToken !== undefined && { authorization: `Bearer ${sessionToken}` }),
        ...headers,
      },
    });
  }

  /** Returns the code in the newest message that the sink received for `email`. */
  function getLatestCode(email: string): string {
    const code = mails.findLast(({ recipients }) => recipients.includes(email))?.code;
    if (code === undefined) throw new Error(`The SMTP sink received no code for ${email}`);
    return code;
  }

  async function signIn(email = createUniqueEmail()): Promise<AccountSession> {
    await sendRequest('POST', '/v1/auth/codes', { body: { email } });
    const body = { email, code: getLatestCode(email) };
    const response = await sendRequest('POST', '/v1/auth/sessions', { body });
    return accountSessionSchema.parse(await response.json());
  }

  return {
    ...server,
    databaseUrl: database.url,
    mails,
    sendRequest,
    getLatestCode,
    signIn,
    getLogText: () => logLines.join(''),
    dumpDatabase: () => dumpDatabase(database.url),
    async close(): Promise<void> {
      await server.close();
      await database.drop();
    },
  };
}
