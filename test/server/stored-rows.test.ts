import { MILLISECONDS_PER_DAY } from '@habit/core';
import { expect, test } from 'vitest';
import { queryDatabase } from '../../dev/server/database-admin';
import {
  getWrongCode,
  receiveCode,
  startServerForTest,
  verifyCode,
} from '../support/sign-in-requests';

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

test('deletes every row about the user with the account', async () => {
  const instance = await startServerForTest();
  const sessionToken = await populateTables(instance);

  await instance.sendRequest('DELETE', '/v1/account', { sessionToken });

  expect(await listRows(instance)).toEqual(['attempts-per-client', 'codes-per-client']);
});

test('purges expired rows and keeps the user', async () => {
  const instance = await startServerForTest();
  await populateTables(instance);

  await startServerForTest({
    databaseUrl: instance.databaseUrl,
    getCurrentTime: () => new Date(Date.now() + 91 * MILLISECONDS_PER_DAY),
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
