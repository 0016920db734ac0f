import { afterAll, beforeAll, expect, test } from 'vitest';
import { receiveCode, verifyCode } from '../../../test/support/sign-in-requests';
import { createUniqueEmail, startTestServer } from '../../../test/support/test-server';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function postText(path, body, contentType = 'application/json') {
  return fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': contentType },
    body,
  });
}

test.each([
  ['malformed JSON', () => postText('/v1/auth/codes', '{'), 400, 'invalid_request'],
  [
    'an unknown content type',
    () => postText('/v1/auth/codes', 'x', 'text/csv'),
    415,
    'invalid_request',
  ],
  ['a malformed URL', () => postText('/v1/%zz', '{}'), 400, 'invalid_request'],
  [
    'a body over 16 KiB',
    () => postText('/v1/auth/codes', ' '.repeat(16_385)),
    413,
    'body_too_large',
  ],
  ['an unknown route', () => postText('/v1/unknown', '{}'), 404, 'route_not_found'],
])(
  'responds to %s with the shared error body',
  async (_description, sendRequest, status, errorCode) => {
    const response = await sendRequest();

    expect(response.status).toBe(status);
    expect(await response.json()).toEqual({ errorCode, message: expect.any(String) });
  },
);

test('logs no code, token or email address', async () => {
  const email = createUniqueEmail();
  const code = await receiveCode(server, email);
  const { sessionToken } = await (await verifyCode(server, email, code)).json();
  await verifyCode(server, email, code);
  await postText(`/v1/auth/codes?email=${email}`, `{"email": ${email}`);
  await server.sendRequest('GET', `/${email}/${sessionToken}`);
  await server.sendRequest('DELETE', '/v1/account', { sessionToken });

  expect(server.getLogText()).toContain('"route":"/v1/auth/sessions"');
  expect(server.getLogText()).not.toMatch(new RegExp(`\\b${code}\\b|${sessionToken}|${email}`));
});
