import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startSmtpSink } from '../../dev/server/smtp-sink';
import { spawnServer } from '../support/server-process';
import { startTcpProxy } from '../support/tcp-proxy';
import { createTestDatabase } from '../support/test-database';

let database;
let smtpSink;
let onSmtpConnect = (acceptConnection) => acceptConnection();

beforeAll(async () => {
  database = await createTestDatabase();
  smtpSink = await startSmtpSink(() => {}, {
    onConnect: (_session, acceptConnection) => onSmtpConnect(acceptConnection),
  });
});
afterAll(() => Promise.all([database.drop(), smtpSink.close()]));

function spawnServerForTest(overrides = {}) {
  const server = spawnServer({ DATABASE_URL: database.url, SMTP_URL: smtpSink.url, ...overrides });
  onTestFinished(() => void server.child.kill('SIGKILL'));
  return server;
}

test('exits with the name of a missing setting', async () => {
  const { child, exitCode } = spawnServerForTest({ AUTH_SECRET: '' });

  expect(await text(child.stderr)).toContain('AUTH_SECRET: is required');
  expect(await exitCode).toBe(1);
});

test('exits with a reason when PostgreSQL is unreachable', async () => {
  const proxy = await startTcpProxy(database.url, 5432);
  onTestFinished(proxy.close);
  proxy.setMode('refusing');

  const { child, exitCode } = spawnServerForTest({ DATABASE_URL: proxy.url });

  expect(await text(child.stderr)).toContain('database at DATABASE_URL');
  expect(await exitCode).toBe(1);
});

test('allows no cross-origin request', async () => {
  const address = await spawnServerForTest().readAddress();

  const response = await fetch(`${address}/health`, {
    headers: { origin: 'http://localhost:8082' },
  });

  expect(response.status).toBe(200);
  expect(response.headers.has('access-control-allow-origin')).toBe(false);
});

test('finishes a request in progress before exiting on SIGTERM', async () => {
  const { child, exitCode, readAddress } = spawnServerForTest();
  const address = await readAddress();
  onSmtpConnect = (acceptConnection) => {
    child.stdout.once('data', () => acceptConnection());
    child.kill('SIGTERM');
  };

  const response = await fetch(`${address}/v1/auth/codes`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'name@example.com' }),
  });

  expect(response.status).toBe(204);
  expect(await exitCode).toBe(0);
});
