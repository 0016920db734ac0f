import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startSmtpSink } from '../../dev/server/smtp-sink';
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

function spawnServer(overrides = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'apps/server/src/main.ts'], {
    env: {
      DATABASE_URL: database.url,
      SMTP_URL: smtpSink.url,
      MAIL_FROM: 'sign-in@example.com',
      AUTH_SECRET: 's'.repeat(32),
      PORT: '0',
      ...overrides,
    },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return { child, exitCode: once(child, 'exit').then(([exitCode]) => exitCode) };
}

async function readAddress(child) {
  const [line] = await once(child.stdout, 'data');
  return JSON.parse(line).address;
}

test('exits with the name of a missing setting', async () => {
  const { child, exitCode } = spawnServer({ AUTH_SECRET: '' });

  expect(await text(child.stderr)).toContain('AUTH_SECRET: is required');
  expect(await exitCode).toBe(1);
});

test('exits with a reason when PostgreSQL is unreachable', async () => {
  const proxy = await startTcpProxy(database.url, 5432);
  onTestFinished(proxy.close);
  proxy.setMode('refusing');

  const { child, exitCode } = spawnServer({ DATABASE_URL: proxy.url });

  expect(await text(child.stderr)).toContain('database at DATABASE_URL');
  expect(await exitCode).toBe(1);
});

test('allows no cross-origin request', async () => {
  const address = await readAddress(spawnServer().child);

  const response = await fetch(`${address}/health`, {
    headers: { origin: 'http://localhost:8082' },
  });

  expect(response.status).toBe(200);
  expect(response.headers.has('access-control-allow-origin')).toBe(false);
});

test('finishes a request in progress before exiting on SIGTERM', async () => {
  const { child, exitCode } = spawnServer();
  const address = await readAddress(child);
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
