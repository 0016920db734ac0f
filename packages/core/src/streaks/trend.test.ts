import { expect, test } from 'vitest';
import { getTrend } from './trend';

test.each([
  [[], 'notEnoughHistory'],
  [[5], 'notEnoughHistory'],
  [[10, 11], 'steady'],
  [[10, 9], 'steady'],
  [[100, 111], 'longer'],
  [[100, 89], 'shorter'],
  [[2, 1, 5], 'longer'],
  [[900, 4, 4, 4, 4, 4, 4], 'steady'],
])('runs of %j are %s', (runLengths, expected) => {
  expect(getTrend(runLengths)).toBe(expected);
});
