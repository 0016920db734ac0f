import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createProgressListener } from './repaint';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('shows progress only once the repaint interval has passed', async () => {
  const showProgress = vi.fn();
  const onProgress = createProgressListener(showProgress, new AbortController().signal);

  await onProgress(0.1);
  vi.advanceTimersByTime(50);
  await Promise.all([onProgress(0.2), vi.runAllTimersAsync()]);

  expect(showProgress.mock.calls).toEqual([[0.2]]);
});

test('rejects once the signal is aborted', async () => {
  const onProgress = createProgressListener(vi.fn(), AbortSignal.abort());

  await expect(onProgress(0.1)).rejects.toThrow('aborted');
});
