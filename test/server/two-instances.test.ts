import { afterAll, beforeAll, expect, test } from 'vitest';
import { queryDatabase } from '../../dev/server/database-admin';
import {
  getWrongCode,
  receiveCode,
  repeatRequest,
  requestCode,
  signOut,
  verifyCode,
} from '../support/sign-in-requests';
import { createTestDatabase } from '../support/test-database';
import { createUniqueEmail, startTestServer } from '../support/test-server';

let database;
let instances;

beforeAll(async () => {
  database = await createTestDatabase();
  instances = await Promise.all([0, 1].map(() => startTestServer({ databaseUrl: database.url })));
});

afterAll(async () => {
  await Promise.all(instances.map((instance) => instance.close()));
  await database.drop();
});

function verifyConcurrently(count, email, code) {
  return Promise.all(
    Array.from({ length: count }, (_, index) => verifyCode(instances[index % 2], email, code)),
  );
}

test('applies a migration once when both instances start together', async () => {
  const statement = "select name from kysely_migration where name like '0001-%'";

  expect(await queryDatabase(database.url, statement)).toHaveLength(1);
});

test('verifies a code from one instance on the other', async () => {
  const email = createUniqueEmail();
  const code = await receiveCode(instances[0], email);

  expect((await verifyCode(instances[1], email, code)).status).toBe(201);
});

test('yields exactly one session for concurrent verifications', async () => {
  const email = createUniqueEmail();

  const responses = await verifyConcurrently(12, email, await receiveCode(instances[0], email));

  expect(responses.map(({ status }) => status).sort()).toEqual([201, ...Array(11).fill(401)]);
});

test('counts concurrent wrong attempts on both instances against one code', async () => {
  const email = createUniqueEmail();
  const code = await receiveCode(instances[0], email);

  await verifyConcurrently(5, email, getWrongCode(code));

  expect((await verifyCode(instances[0], email, code)).status).toBe(401);
});

test('shares the limit of codes per address', async () => {
  const email = createUniqueEmail();
  await repeatRequest(5, () => requestCode(instances[0], email));

  expect((await requestCode(instances[1], email)).status).toBe(429);
});

test('revokes a session on both instances', async () => {
  const { sessionToken } = await instances[0].signIn();
  await signOut(instances[1], sessionToken);

  expect((await signOut(instances[0], sessionToken)).status).toBe(401);
});
