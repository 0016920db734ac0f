import { MILLISECONDS_PER_MINUTE } from '@habit/core';
import { expect, test } from 'vitest';
import { formatElapsedTime } from './backup-labels';

test.each([
  [-5, 'just now'],
  [0.9, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [24 * 60, '1 day ago'],
  [72 * 60, '3 days ago'],
])('formats %d minutes as "%s"', (minutes, expected) => {
  expect(formatElapsedTime(minutes * MILLISECONDS_PER_MINUTE)).toBe(expected);
});
