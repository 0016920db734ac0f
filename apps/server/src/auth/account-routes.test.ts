import { afterAll, beforeAll, expect, test } from 'vitest';
import { queryDatabase } from '../../../../dev/server/database-admin';
import {
  getWrongCode,
  receiveCode,
  signOut,
  startServerForTest,
  verifyCode,
} from '../../../../test/support/sign-in-requests';
import { startTestServer } from '../../../../test/support/test-server';

const DAY_MS = 86_400_000;

let server;
let currentTimeMs = Date.now();

beforeAll(async () => {
  server = await startTestServer({ getCurrentTime: () => new Date(currentTimeMs) });
});
afterAll(() => server.close());

function deleteAccount(instance, sessionToken) {
  return instance.sendRequest('DELETE', '/v1/account', { sessionToken });
}

/** Leaves a row about one user in every table. */
async function populateTables(instance) {
  const { sessionToken, user } = await instance.signIn();
  await verifyCode(instance, user.email, getWrongCode(await receiveCode(instance, user.email)));
  await queryDatabase(
    instance.databaseUrl,
    `insert into call_credentials (credential_hash, user_id, session_id, expires_at)
     select 'hash', user_id, id, expires_at from sessions`,
  );
  return sessionToken;
}

async function listRows({ databaseUrl }) {
  const rows = await queryDatabase(
    databaseUrl,
    `select 'user' as label from users
     union all select 'session' from sessions
     union all select 'code' from sign_in_codes
     union all select 'credential' from call_credentials
     union all select split_part(key, ':', 1) from rate_limits`,
  );
  return rows.map(({ label }) => label).sort();
}

test.each([undefined, 'unknown-token'])('refuses the bearer token %s', async (sessionToken) => {
  const response = await deleteAccount(server, sessionToken);

  expect(response.status).toBe(401);
  expect(await response.json()).toMatchObject({ errorCode: 'invalid_session' });
});

test('revokes the session on sign-out', async () => {
  const { sessionToken } = await server.signIn();
  await signOut(server, sessionToken);

  expect((await deleteAccount(server, sessionToken)).status).toBe(401);
});

test("keeps the user's other sessions on sign-out", async () => {
  const firstSession = await server.signIn();
  const secondSession = await server.signIn(firstSession.user.email);
  await signOut(server, firstSession.sessionToken);

  expect((await signOut(server, secondSession.sessionToken)).status).toBe(204);
});

test.each([
  [89, 204],
  [90, 401],
])('responds to a session aged %i days with %i', async (ageDays, expectedStatus) => {
  const { sessionToken } = await server.signIn();
  currentTimeMs += ageDays * DAY_MS;

  expect((await signOut(server, sessionToken)).status).toBe(expectedStatus);
});

test('deletes every row about the user with the account', async () => {
  const instance = await startServerForTest();

  await deleteAccount(instance, await populateTables(instance));

  expect(await listRows(instance)).toEqual(['attempts-per-client', 'codes-per-client']);
});

test("keeps other users' sessions when an account is deleted", async () => {
  const otherSession = await server.signIn();

  await deleteAccount(server, (await server.signIn()).sessionToken);

  expect((await signOut(server, otherSession.sessionToken)).status).toBe(204);
});

test('purges expired rows and keeps the user', async () => {
  const instance = await startServerForTest();
  await populateTables(instance);

  await startServerForTest({
    databaseUrl: instance.databaseUrl,
    getCurrentTime: () => new Date(Date.now() + 91 * DAY_MS),
  });

  expect(await listRows(instance)).toEqual(['user']);
});

test('keeps unexpired rows during a purge', async () => {
  const instance = await startServerForTest();
  await populateTables(instance);
  const expectedRows = await listRows(instance);

  await startServerForTest({ databaseUrl: instance.databaseUrl });

  expect(await listRows(instance)).toEqual(expectedRows);
});
