import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { startSmtpSink } from '../../../../dev/server/smtp-sink';
import {
  getWrongCode,
  receiveCode,
  repeatRequest,
  requestCode,
  startServerForTest,
  verifyCode,
} from '../../../../test/support/sign-in-requests';
import { createUniqueEmail, startTestServer } from '../../../../test/support/test-server';

const MINUTE_MS = 60_000;

let server;
let email;
let currentTimeMs = Date.now();

beforeAll(async () => {
  server = await startTestServer({ getCurrentTime: () => new Date(currentTimeMs) });
});
afterAll(() => server.close());
beforeEach(() => {
  email = createUniqueEmail();
});

async function submitWrongCodes(count, code) {
  await repeatRequest(count, () => verifyCode(server, email, getWrongCode(code)));
}

test('exchanges the emailed code for a session', async () => {
  const response = await verifyCode(server, email, await receiveCode(server, email));

  expect(response.status).toBe(201);
  expect(await response.json()).toEqual({
    sessionToken: expect.stringMatching(/^[\w-]{43}$/),
    user: { id: expect.any(String), email },
  });
});

test('sends the code in both the text and the HTML part', async () => {
  const code = await receiveCode(server, email);

  expect(server.mails.at(-1).message).toMatchObject({
    text: expect.stringContaining(code),
    html: expect.stringContaining(code),
  });
});

test('responds alike for a new and a known address', async () => {
  const { user } = await server.signIn();

  const responses = [await requestCode(server, email), await requestCode(server, user.email)];

  expect(responses.map(({ status }) => status)).toEqual([204, 204]);
});

test('returns the same user for another spelling of the address', async () => {
  const { user } = await server.signIn(email);

  const response = await verifyCode(
    server,
    ` ${email.toUpperCase()} `,
    await receiveCode(server, email),
  );

  expect((await response.json()).user).toEqual(user);
});

test.each([
  ['a missing domain', 'name'],
  ['two addresses', 'one@example.com,two@example.com'],
  ['a line break', 'one@example.com\r\nBcc: two@example.com'],
  ['more than 254 characters', `${'a'.repeat(250)}@example.com`],
])('refuses an email with %s', async (_description, invalidEmail) => {
  const response = await requestCode(server, invalidEmail);

  expect(response.status).toBe(400);
  expect(await response.json()).toMatchObject({ errorCode: 'invalid_request' });
});

test('reports a mailbox that the SMTP server rejects', async () => {
  const rejectingSink = await startSmtpSink(() => {}, {
    onRcptTo: (_address, _session, finish) => finish(new Error('5.1.1 No such user')),
  });
  const instance = await startServerForTest({
    databaseUrl: server.databaseUrl,
    environment: { SMTP_URL: rejectingSink.url },
  });

  const response = await requestCode(instance, email);
  await rejectingSink.close();

  expect(await response.json()).toMatchObject({ errorCode: 'undeliverable_email' });
});

test('refuses a wrong code', async () => {
  const response = await verifyCode(server, email, getWrongCode(await receiveCode(server, email)));

  expect(response.status).toBe(401);
  expect(await response.json()).toMatchObject({ errorCode: 'invalid_code' });
});

test("refuses another address's code", async () => {
  const code = await receiveCode(server, createUniqueEmail());

  expect((await verifyCode(server, email, code)).status).toBe(401);
});

test('refuses a used code', async () => {
  const code = await receiveCode(server, email);
  await verifyCode(server, email, code);

  expect((await verifyCode(server, email, code)).status).toBe(401);
});

test.each([
  [10 * MINUTE_MS - 1, 201],
  [10 * MINUTE_MS, 401],
])('responds to a code aged %i ms with %i', async (ageMs, expectedStatus) => {
  const code = await receiveCode(server, email);
  currentTimeMs += ageMs;

  expect((await verifyCode(server, email, code)).status).toBe(expectedStatus);
});

test.each([
  [4, 201],
  [5, 401],
])('responds to the right code after %i wrong attempts with %i', async (count, expectedStatus) => {
  const code = await receiveCode(server, email);
  await submitWrongCodes(count, code);

  expect((await verifyCode(server, email, code)).status).toBe(expectedStatus);
});

test('ends the previous code on a resend', async () => {
  const previousCode = await receiveCode(server, email);
  await requestCode(server, email);

  expect((await verifyCode(server, email, previousCode)).status).toBe(401);
});

test('accepts a new code after the previous one ran out of attempts', async () => {
  await submitWrongCodes(5, await receiveCode(server, email));

  expect((await verifyCode(server, email, await receiveCode(server, email))).status).toBe(201);
});

test('keeps counting the attempts of an address across resends', async () => {
  await repeatRequest(4, async () => submitWrongCodes(5, await receiveCode(server, email)));

  expect((await verifyCode(server, email, await receiveCode(server, email))).status).toBe(429);
});

test("resets an address's attempt count on a successful sign-in", async () => {
  await submitWrongCodes(19, '000000');
  await server.signIn(email);

  expect((await verifyCode(server, email, await receiveCode(server, email))).status).toBe(201);
});

test('refuses a sixth code in an hour, with the time to wait', async () => {
  await repeatRequest(5, () => requestCode(server, email));

  const response = await requestCode(server, email);

  expect(response.status).toBe(429);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('stores neither a pending code nor its address', async () => {
  const code = await receiveCode(server, email);

  expect(await server.dumpDatabase()).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
});

test('stores no session token', async () => {
  const { sessionToken } = await server.signIn();

  expect(await server.dumpDatabase()).not.toContain(sessionToken);
});

test.each([
  ['ignores X-Forwarded-For by default', '', 429],
  ['takes the client from X-Forwarded-For behind a trusted proxy', '127.0.0.1', 204],
])('%s', async (_description, trustedProxies, expectedStatus) => {
  const instance = await startServerForTest({
    environment: { SIGN_IN_CLIENT_LIMIT: '1', TRUSTED_PROXIES: trustedProxies },
  });
  await requestCode(instance, email, { 'x-forwarded-for': '192.0.2.1' });

  const response = await requestCode(instance, createUniqueEmail(), {
    'x-forwarded-for': '192.0.2.2',
  });

  expect(response.status).toBe(expectedStatus);
});

test("limits one client's attempts across addresses", async () => {
  const instance = await startServerForTest({ environment: { SIGN_IN_CLIENT_LIMIT: '1' } });
  await verifyCode(instance, email, '000000');

  expect((await verifyCode(instance, createUniqueEmail(), '000000')).status).toBe(429);
});
