import { once } from 'node:events';
import { afterEach, expect, test, vi } from 'vitest';
import * as z from 'zod';
import { createApiClient } from './api-client';

const JSON_HEADERS = { 'content-type': 'application/json; charset=utf-8' };
const countSchema = z.object({ count: z.number() });

function sendRequest(fetch, overrides = {}) {
  const client = createApiClient({ baseUrl: 'https://api.example.com', fetch });
  return client.sendRequest({
    method: 'POST',
    path: '/v1/counts',
    responseSchema: countSchema,
    ...overrides,
  });
}

function rejectOnAbort(_url, { signal }) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('fetch failed')));
  });
}

/** Like expo/fetch on Android, whose `text()` resolves with the part of the body that arrived. */
function createTruncatedResponse(text) {
  return { ok: true, status: 200, headers: new Headers(JSON_HEADERS), text };
}

afterEach(() => vi.useRealTimers());

test('sends the body as JSON with the bearer token', async () => {
  const fetch = vi.fn(async () => Response.json({ count: 1 }));

  await sendRequest(fetch, { body: { name: 'Walk' }, bearerToken: 'token' });

  expect(fetch).toHaveBeenCalledWith(
    'https://api.example.com/v1/counts',
    expect.objectContaining({
      body: '{"name":"Walk"}',
      headers: { 'content-type': 'application/json', authorization: 'Bearer token' },
    }),
  );
});

test('returns the parsed response', async () => {
  expect(await sendRequest(async () => Response.json({ count: 3 }))).toEqual({ count: 3 });
});

test('accepts an empty response for a void schema', async () => {
  const fetch = async () => new Response(null, { status: 204 });

  expect(await sendRequest(fetch, { responseSchema: z.void() })).toBeUndefined();
});

test("rejects a captive portal's page as an invalid response", async () => {
  const fetch = async () => new Response('<html>Sign in to Wi-Fi</html>');

  await expect(sendRequest(fetch, { responseSchema: z.void() })).rejects.toMatchObject({
    kind: 'invalidResponse',
  });
});

test('reports the status, error code and retry delay of an error response', async () => {
  const body = { errorCode: 'rate_limited', message: '' };
  const fetch = async () => Response.json(body, { status: 429, headers: { 'retry-after': '90' } });

  await expect(sendRequest(fetch)).rejects.toMatchObject({
    kind: 'status',
    statusCode: 429,
    errorCode: 'rate_limited',
    retryAfterSeconds: 90,
  });
});

test("reports the status of a proxy's error page", async () => {
  const fetch = async () => new Response('Bad gateway', { status: 502 });

  await expect(sendRequest(fetch)).rejects.toMatchObject({ statusCode: 502, errorCode: undefined });
});

test('reports a network failure as offline', async () => {
  const fetch = () => Promise.reject(new TypeError('Network request failed'));

  await expect(sendRequest(fetch)).rejects.toMatchObject({ kind: 'offline' });
});

test('reports a truncated JSON body as offline', async () => {
  const fetch = async () => createTruncatedResponse(async () => '{"cou');

  await expect(sendRequest(fetch)).rejects.toMatchObject({ kind: 'offline' });
});

test('reports a body that the timeout truncated as a timeout', async () => {
  const fetch = async (_url, { signal }) =>
    createTruncatedResponse(() => once(signal, 'abort').then(() => ''));

  await expect(sendRequest(fetch, { timeoutMs: 1 })).rejects.toMatchObject({ kind: 'timeout' });
});

test('aborts a request after timeoutMs', async () => {
  vi.useFakeTimers();
  const result = sendRequest(rejectOnAbort, { timeoutMs: 500 });

  vi.advanceTimersByTime(500);

  await expect(result).rejects.toMatchObject({ kind: 'timeout' });
});

test("reports the caller's abort as cancelled", async () => {
  const controller = new AbortController();
  const result = sendRequest(rejectOnAbort, { signal: controller.signal });

  controller.abort();

  await expect(result).rejects.toMatchObject({ kind: 'cancelled' });
});
