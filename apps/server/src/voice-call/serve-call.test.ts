import { EventEmitter } from 'node:events';
import {
  CALL_HEARTBEAT_INTERVAL_MS,
  CALL_IDLE_TIMEOUT_MS,
  MAX_CALL_DURATION_MS,
} from '@habit/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildChatRequest } from '../../../../test/support/assistant-requests';
import { AUTHENTICATION_TIMEOUT_MS, MAX_FRAMES_PER_HEARTBEAT, serveCall } from './serve-call';

const TURN_REQUEST = { type: 'turnRequest', request: buildChatRequest() };

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** A socket whose peer answers each `ping` while `isResponsive` is true. */
class FakeSocket extends EventEmitter {
  isResponsive = true;
  isClosed = false;
  endReason = undefined;

  emitFrame(frame) {
    this.emit('message', Buffer.from(JSON.stringify(frame)), false);
  }

  send(text) {
    const { type, reason } = JSON.parse(text);
    if (type === 'ping' && this.isResponsive) this.emitFrame({ type: 'pong' });
    if (type === 'end') this.endReason = reason;
  }

  close() {
    this.isClosed = true;
    this.emit('close');
  }

  terminate() {
    this.close();
  }
}

function serveSocket() {
  const socket = new FakeSocket();
  serveCall(socket, {
    authenticate: async () => ({ userId: 'user', sessionId: 'session' }),
    createTurn: async () => ({ text: 'Hello.', toolCalls: [] }),
    logError: vi.fn(),
  });
  return socket;
}

async function serveAuthenticatedSocket() {
  const socket = serveSocket();
  socket.emitFrame({ type: 'authenticate', credential: 'credential' });
  await vi.advanceTimersByTimeAsync(0);
  return socket;
}

test('ends a call that never authenticates', () => {
  const socket = serveSocket();

  vi.advanceTimersByTime(AUTHENTICATION_TIMEOUT_MS);

  expect(socket.endReason).toBe('timeout');
});

test('terminates a socket that misses a heartbeat', async () => {
  const socket = await serveAuthenticatedSocket();
  socket.isResponsive = false;

  vi.advanceTimersByTime(2 * CALL_HEARTBEAT_INTERVAL_MS);

  expect(socket.isClosed).toBe(true);
});

test('ends a call that answers heartbeats but requests no turn', async () => {
  const socket = await serveAuthenticatedSocket();

  vi.advanceTimersByTime(CALL_IDLE_TIMEOUT_MS);

  expect(socket.endReason).toBe('idle');
});

test('ends an active call at the duration limit', async () => {
  const socket = await serveAuthenticatedSocket();

  for (let elapsedMs = 0; elapsedMs < MAX_CALL_DURATION_MS; elapsedMs += 60_000) {
    socket.emitFrame(TURN_REQUEST);
    await vi.advanceTimersByTimeAsync(60_000);
  }

  expect(socket.endReason).toBe('durationLimit');
});

test('refuses a turn request while another is pending', async () => {
  const socket = await serveAuthenticatedSocket();

  socket.emitFrame(TURN_REQUEST);
  socket.emitFrame(TURN_REQUEST);
  await vi.advanceTimersByTimeAsync(0);

  expect(socket.endReason).toBe('invalidFrame');
});

test.each([
  ['frames', (socket) => socket.emitFrame({ type: 'pong' })],
  ['protocol pings', (socket) => socket.emit('ping')],
])('ends a call that sends %s too fast', (_name, emitOne) => {
  const socket = serveSocket();

  for (let count = 0; count <= MAX_FRAMES_PER_HEARTBEAT; count++) emitOne(socket);

  expect(socket.endReason).toBe('busy');
});

test('leaves no timer after the socket closes', async () => {
  const socket = await serveAuthenticatedSocket();

  socket.close();

  expect(vi.getTimerCount()).toBe(0);
});
