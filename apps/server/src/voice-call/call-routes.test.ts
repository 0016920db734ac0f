import { once } from 'node:events';
import { CALL_CREDENTIALS_PATH, MAX_ASSISTANT_REQUEST_BYTES } from '@habit/core';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import {
  openCall,
  openCallSocket,
  requestCallCredential,
  requestCallTurn,
} from '../../../../dev/tools/call-transport';
import { buildChatRequest, buildToolRound } from '../../../../test/support/assistant-requests';
import { signOut, startServerForTest } from '../../../../test/support/sign-in-requests';
import { startTestServer } from '../../../../test/support/test-server';
import { AssistantModelError } from '../assistant/assistant-model';

const RATE_LIMIT = 8;
const TURN = { text: 'Hello.', toolCalls: [] };
const TURN_REQUEST = { type: 'turnRequest', request: buildChatRequest() };

const createTurn = vi.fn();
let server;
let sessionToken;
let currentTime;

beforeAll(async () => {
  currentTime = Date.now();
  server = await startTestServer({
    assistantModel: { createTurn },
    environment: { ASSISTANT_RATE_LIMIT: String(RATE_LIMIT) },
    getCurrentTime: () => new Date(currentTime),
  });
});
afterAll(() => server.close());
beforeEach(async () => {
  createTurn.mockReset().mockResolvedValue(TURN);
  ({ sessionToken } = await server.signIn());
});

const issueCredential = () => requestCallCredential(server.url, sessionToken);
const buildEndFrame = (reason) => ({ type: 'end', reason });

async function authenticateSocket(credential, serverUrl = server.url) {
  const call = await openCallSocket(serverUrl);
  return call.exchangeFrame({ type: 'authenticate', credential });
}

test('refuses a credential request without a session', async () => {
  const response = await server.sendRequest('POST', CALL_CREDENTIALS_PATH);

  expect(response.status).toBe(401);
});

test('accepts a credential 59 seconds after it was issued', async () => {
  const credential = await issueCredential();
  currentTime += 59_000;

  expect(await authenticateSocket(credential)).toEqual({ type: 'ready' });
});

test('refuses a credential 60 seconds after it was issued', async () => {
  const credential = await issueCredential();
  currentTime += 60_000;

  expect(await authenticateSocket(credential)).toEqual(buildEndFrame('invalidCredential'));
});

test('accepts a credential once among concurrent sockets', async () => {
  const credential = await issueCredential();

  const frames = await Promise.all([1, 2, 3].map(() => authenticateSocket(credential)));

  expect(frames.map(({ type }) => type).sort()).toEqual(['end', 'end', 'ready']);
});

test('refuses a session token in place of a credential', async () => {
  expect(await authenticateSocket(sessionToken)).toEqual(buildEndFrame('invalidCredential'));
});

test('accepts a credential that another instance issued', async () => {
  const otherServer = await startServerForTest({ databaseUrl: server.databaseUrl });

  const frame = await authenticateSocket(await issueCredential(), otherServer.url);

  expect(frame).toEqual({ type: 'ready' });
});

test('ends a call at the first turn after sign-out', async () => {
  const call = await openCall(server.url, sessionToken);
  await signOut(server, sessionToken);

  expect(await call.exchangeFrame(TURN_REQUEST)).toEqual(buildEndFrame('invalidSession'));
});

test('refuses a turn request before authentication', async () => {
  const call = await openCallSocket(server.url);

  expect(await call.exchangeFrame(TURN_REQUEST)).toEqual(buildEndFrame('invalidFrame'));
});

test('passes the conversation and tool results to the model on the call channel', async () => {
  const request = buildChatRequest([{ role: 'user', text: 'how am i doing' }, ...buildToolRound()]);

  await requestCallTurn(server.url, sessionToken, request);

  expect(createTurn).toHaveBeenCalledWith(expect.objectContaining({ ...request, channel: 'call' }));
});

test.each([
  ['text that is not JSON', '{"type":', 'invalidFrame'],
  ['an unknown type', '{"type":"audio"}', 'invalidFrame'],
  ['a request without messages', '{"type":"turnRequest","request":{}}', 'invalidFrame'],
  ['binary data', Buffer.from('{"type":"pong"}'), 'invalidFrame'],
  ['a second credential', '{"type":"authenticate","credential":"x"}', 'invalidFrame'],
  ['too many bytes', ' '.repeat(MAX_ASSISTANT_REQUEST_BYTES + 1), 'frameTooLarge'],
])('ends only the call that sends %s', async (_name, data, reason) => {
  const call = await openCall(server.url, sessionToken);
  const otherCall = await openCall(server.url, sessionToken);

  call.socket.send(data);

  expect(await call.receiveFrame()).toEqual(buildEndFrame(reason));
  expect(await otherCall.requestTurn(buildChatRequest())).toEqual(TURN);
});

test('closes only the socket that exceeds the payload limit', async () => {
  const call = await openCall(server.url, sessionToken);
  const otherCall = await openCall(server.url, sessionToken);

  call.socket.send(' '.repeat(2 * MAX_ASSISTANT_REQUEST_BYTES + 1));
  await new Promise((resolve) => call.socket.on('close', resolve));

  expect(await otherCall.requestTurn(buildChatRequest())).toEqual(TURN);
});

test('ends a call as busy when its user exceeds the rate limit', async () => {
  const call = await openCall(server.url, sessionToken);
  for (let count = 1; count < RATE_LIMIT; count++) await call.requestTurn(buildChatRequest());

  expect(await call.exchangeFrame(TURN_REQUEST)).toEqual(buildEndFrame('busy'));
});

test('refuses a credential with 429 when the user exceeds the rate limit', async () => {
  for (let count = 0; count < RATE_LIMIT; count++) await issueCredential();

  await expect(issueCredential()).rejects.toThrow('429');
});

test.each(['busy', 'timeout', 'unavailable'])('reports the model failure %s', async (reason) => {
  createTurn.mockRejectedValue(new AssistantModelError(reason, 'The model failed'));
  const call = await openCall(server.url, sessionToken);

  expect(await call.exchangeFrame(TURN_REQUEST)).toEqual(buildEndFrame(reason));
});

test('aborts the model request when the socket drops', async () => {
  createTurn.mockImplementation(({ signal }) => once(signal, 'abort').then(() => TURN));
  const call = await openCall(server.url, sessionToken);
  call.socket.send(JSON.stringify(TURN_REQUEST));
  await vi.waitUntil(() => createTurn.mock.lastCall, 10_000);

  call.socket.terminate();

  await expect(createTurn.mock.results[0].value).resolves.toEqual(TURN);
});

test('keeps credentials and content out of the log and the database', async () => {
  createTurn.mockRejectedValue(new Error('Cannot parse "private words"'));
  const unusedCredential = await issueCredential();
  const credential = await issueCredential();
  const call = await openCallSocket(server.url);
  await call.exchangeFrame({ type: 'authenticate', credential });
  await call.exchangeFrame({ type: 'turnRequest', request: buildChatRequest('private words') });

  const storedText = server.getLogText() + (await server.dumpDatabase());

  expect(storedText).toContain('call_failed');
  for (const secret of [unusedCredential, credential, 'private words']) {
    expect(storedText).not.toContain(secret);
  }
});
