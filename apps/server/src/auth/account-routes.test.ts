import { MILLISECONDS_PER_DAY } from '@habit/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signOut } from '../../../../test/support/sign-in-requests';
import { startTestServer } from '../../../../test/support/test-server';

let server;
let currentTimeMs = Date.now();

beforeAll(async () => {
  server = await startTestServer({ getCurrentTime: () => new Date(currentTimeMs) });
});
afterAll(() => server.close());

function deleteAccount(sessionToken) {
  return server.sendRequest('DELETE', '/v1/account', { sessionToken });
}

test.each([undefined, 'unknown-token'])('refuses the bearer token %s', async (sessionToken) => {
  const response = await deleteAccount(sessionToken);

  expect(response.status).toBe(401);
  expect(await response.json()).toMatchObject({ errorCode: 'invalid_session' });
});

test('revokes the session on sign-out', async () => {
  const { sessionToken } = await server.signIn();
  await signOut(server, sessionToken);

  expect((await deleteAccount(sessionToken)).status).toBe(401);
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
  currentTimeMs += ageDays * MILLISECONDS_PER_DAY;

  expect((await signOut(server, sessionToken)).status).toBe(expectedStatus);
});

test("keeps other users' sessions when an account is deleted", async () => {
  const otherSession = await server.signIn();

  await deleteAccount((await server.signIn()).sessionToken);

  expect((await signOut(server, otherSession.sessionToken)).status).toBe(204);
});
