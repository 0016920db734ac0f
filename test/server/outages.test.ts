import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { startSmtpSink } from '../../dev/server/smtp-sink';
import { repeatRequest, requestCode, verifyCode } from '../support/sign-in-requests';
import { startTcpProxy } from '../support/tcp-proxy';
import { createTestDatabase } from '../support/test-database';
import { createUniqueEmail, startTestServer } from '../support/test-server';

let database;
let smtpSink;
let proxies;
let server;
let latestCode;

beforeAll(async () => {
  database = await createTestDatabase();
  smtpSink = await startSmtpSink(({ code }) => (latestCode = code));
  proxies = {
    PostgreSQL: await startTcpProxy(database.url, 5432),
    SMTP: await startTcpProxy(smtpSink.url),
  };
  server = await startTestServer({
    databaseUrl: proxies.PostgreSQL.url,
    // With one connection, recovery fails if the pool keeps a broken one.
    environment: { SMTP_URL: proxies.SMTP.url, DATABASE_POOL_SIZE: '1' },
  });
});

afterEach(() => {
  proxies.PostgreSQL.setMode('forwarding');
  proxies.SMTP.setMode('forwarding');
});

afterAll(async () => {
  await server.close();
  await Promise.all([proxies.PostgreSQL.close(), proxies.SMTP.close(), smtpSink.close()]);
  await database.drop();
});

describe.each([
  ['PostgreSQL', 'refusing', 'database_unavailable'],
  ['PostgreSQL', 'unresponsive', 'database_unavailable'],
  ['SMTP', 'refusing', 'mail_unavailable'],
  ['SMTP', 'unresponsive', 'mail_unavailable'],
])('with %s %s', (service, mode, expectedErrorCode) => {
  test(`responds 503 ${expectedErrorCode}, then recovers without a restart`, async () => {
    const email = createUniqueEmail();
    proxies[service].setMode(mode);
    const failedResponse = await requestCode(server, email);
    proxies[service].setMode('forwarding');
    const recoveredResponse = await requestCode(server, email);

    expect(failedResponse.status).toBe(503);
    expect(await failedResponse.json()).toMatchObject({ errorCode: expectedErrorCode });
    expect(recoveredResponse.status).toBe(204);
  });
});

test.each(['refusing', 'unresponsive'])(
  'fails /health only while PostgreSQL is %s',
  async (mode) => {
    const getHealthStatus = async () => (await server.sendRequest('GET', '/health')).status;
    const statuses = [await getHealthStatus()];

    proxies.PostgreSQL.setMode(mode);
    statuses.push(await getHealthStatus());
    proxies.PostgreSQL.setMode('forwarding');
    statuses.push(await getHealthStatus());

    expect(statuses).toEqual([200, 503, 200]);
  },
);

test('does not report a session as invalid while PostgreSQL is down', async () => {
  proxies.PostgreSQL.setMode('refusing');

  const response = await server.sendRequest('DELETE', '/v1/account', { sessionToken: 'token' });

  expect(response.status).toBe(503);
});

test("does not count unsent codes against the address's limit", async () => {
  const email = createUniqueEmail();
  proxies.SMTP.setMode('refusing');
  await repeatRequest(5, () => requestCode(server, email));
  proxies.SMTP.setMode('forwarding');

  expect((await requestCode(server, email)).status).toBe(204);
});

test('keeps the previous code when a resend fails', async () => {
  const email = createUniqueEmail();
  await requestCode(server, email);
  proxies.SMTP.setMode('refusing');
  await requestCode(server, email);

  expect((await verifyCode(server, email, latestCode)).status).toBe(201);
});
