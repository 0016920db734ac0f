import { expect, test } from 'vitest';
import { createOperationQueue } from './operation-queue';

test('starts an operation after the previous one has finished', async () => {
  const enqueueOperation = createOperationQueue();
  const events = [];

  enqueueOperation(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    events.push('first');
  });
  await enqueueOperation(() => events.push('second'));

  expect(events).toEqual(['first', 'second']);
});

test('runs an operation after one that rejected', async () => {
  const enqueueOperation = createOperationQueue();
  await expect(enqueueOperation(() => Promise.reject(new Error('failed')))).rejects.toThrow();

  expect(await enqueueOperation(() => 'result')).toBe('result');
});
