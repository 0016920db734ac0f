import {
  ASSISTANT_TIMEOUT_MS,
  CALL_CONNECT_TIMEOUT_MS,
  CALL_HEARTBEAT_INTERVAL_MS,
} from '@habit/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildChatRequest } from '../../../../../test/support/assistant-requests';
import { createFakeCallServer } from '../../../../../test/support/fake-call-server';
import { createApiClient } from '../../services/api-client';
import { HEARTBEAT_TIMEOUT_MS, openCallConnection } from './call-connection';

let server;
let onEnd;

beforeEach(() => {
  vi.useFakeTimers();
  server = createFakeCallServer();
  onEnd = vi.fn();
  vi.stubGlobal('WebSocket', server.WebSocket);
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

async function openConnection(fetch = server.fetch) {
  const apiClient = createApiClient({ baseUrl: 'https://server.test', fetch });
  const connection = openCallConnection(apiClient, 'session-token', { onReady: vi.fn(), onEnd });
  await vi.advanceTimersByTimeAsync(0);
  return connection;
}

async function openAcceptedConnection() {
  const connection = await openConnection();
  server.acceptCall();
  return connection;
}

test('sends the credential in the first frame and not in the URL', async () => {
  await openAcceptedConnection();

  expect(server.sockets[0].url).toBe('wss://server.test/v1/calls/socket');
  expect(server.sockets[0].sentFrames).toEqual([{ type: 'authenticate', credential: 'secret' }]);
});

test.each([
  [401, 'invalidSession'],
  [429, 'busy'],
  [503, 'unavailable'],
])('ends after a credential response of %d with reason %s', async (status, reason) => {
  await openConnection(async () => new Response('{}', { status }));

  expect(onEnd).toHaveBeenCalledExactlyOnceWith(reason);
});

test('ends as unreachable when the credential request gets no response', async () => {
  await openConnection(() => Promise.reject(new TypeError('Network request failed')));

  expect(onEnd).toHaveBeenCalledExactlyOnceWith('unreachable');
});

test('ends as unreachable when the socket closes before it opens', async () => {
  await openConnection();

  server.dropConnection();

  expect(onEnd).toHaveBeenCalledExactlyOnceWith('unreachable');
});

test('times out when the server is not ready within the connect timeout', async () => {
  await openConnection();

  vi.advanceTimersByTime(CALL_CONNECT_TIMEOUT_MS);

  expect(onEnd).toHaveBeenCalledExactlyOnceWith('connectTimeout');
});

test('opens no socket when closed during the credential request', async () => {
  let resolveResponse;
  const connection = await openConnection(
    () => new Promise((resolve) => (resolveResponse = resolve)),
  );

  connection.close();
  resolveResponse(await server.fetch());
  await vi.advanceTimersByTimeAsync(0);

  expect(server.sockets).toEqual([]);
});

test('stays open while it receives and answers heartbeats', async () => {
  await openAcceptedConnection();

  for (let count = 0; count < 5; count++) {
    vi.advanceTimersByTime(CALL_HEARTBEAT_INTERVAL_MS);
    server.sendFrame({ type: 'ping' });
  }

  expect(server.sockets[0].sentFrames.slice(1)).toEqual(Array(5).fill({ type: 'pong' }));
  expect(onEnd).not.toHaveBeenCalled();
});

test('ends as disconnected when heartbeats stop', async () => {
  await openAcceptedConnection();

  vi.advanceTimersByTime(HEARTBEAT_TIMEOUT_MS);

  expect(onEnd).toHaveBeenCalledExactlyOnceWith('disconnected');
});

test('rejects a turn that exceeds the timeout', async () => {
  const turn = (await openAcceptedConnection()).requestTurn(buildChatRequest());

  vi.advanceTimersByTime(ASSISTANT_TIMEOUT_MS);

  await expect(turn).rejects.toMatchObject({ kind: 'timeout' });
});

test('rejects a pending turn with status 429 when the server is busy', async () => {
  const turn = (await openAcceptedConnection()).requestTurn(buildChatRequest());

  server.sendFrame({ type: 'end', reason: 'busy' });

  await expect(turn).rejects.toMatchObject({ statusCode: 429 });
});

test('keeps the reason of an end frame when the socket then closes', async () => {
  await openAcceptedConnection();

  server.sendFrame({ type: 'end', reason: 'durationLimit' });
  server.dropConnection();

  expect(onEnd).toHaveBeenCalledExactlyOnceWith('durationLimit');
});

test('ends on a malformed server frame', async () => {
  await openAcceptedConnection();

  server.sendFrame({ type: 'turn', turn: null });

  expect(onEnd).toHaveBeenCalledExactlyOnceWith('invalidFrame');
});
