import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from '../../../services/api-client';
import { waitForDeviceApproval } from './wait-for-device-approval';

const CODE = { deviceCode: 'device', intervalSeconds: 5, expiresInSeconds: 900 };
const TOKENS = { accessToken: 'access', refreshToken: null };

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

/** Answers each poll with the next of `responses`, and as pending after the last. */
async function runPolling(responses, signal = new AbortController().signal) {
  const pollSeconds = [];
  async function pollDeviceCode() {
    pollSeconds.push(Date.now() / 1000);
    const response = responses.shift() ?? { status: 'pending' };
    if (response instanceof Error) throw response;
    return response;
  }
  const outcome = waitForDeviceApproval({ pollDeviceCode }, CODE, signal).catch((error) => error);
  await vi.runAllTimersAsync();
  return { outcome: await outcome, pollSeconds };
}

test('polls at the interval until the user approves', async () => {
  const result = await runPolling([
    { status: 'pending' },
    { status: 'authorized', tokens: TOKENS },
  ]);

  expect(result).toEqual({ outcome: TOKENS, pollSeconds: [5, 10] });
});

test('keeps the longer interval after slow_down', async () => {
  const { pollSeconds } = await runPolling([{ status: 'slowDown', intervalSeconds: 10 }]);

  expect(pollSeconds.slice(0, 3)).toEqual([5, 15, 25]);
});

test('continues after a lost connection', async () => {
  const responses = [new ApiError('offline'), { status: 'authorized', tokens: TOKENS }];

  expect((await runPolling(responses)).outcome).toEqual(TOKENS);
});

test('stops when the user denies access', async () => {
  const denial = new ApiError('status', { errorCode: 'authorization_denied' });

  expect(await runPolling([denial])).toEqual({ outcome: denial, pollSeconds: [5] });
});

test('stops when the code expires', async () => {
  expect((await runPolling([])).outcome.errorCode).toBe('authorization_expired');
});

test('sends no poll after the signal aborts', async () => {
  expect(await runPolling([], AbortSignal.abort())).toEqual({ outcome: null, pollSeconds: [] });
});
