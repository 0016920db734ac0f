import { expect, test } from 'vitest';
import { buildContext, buildRecord } from '../../../../test/support/builders';
import { getDayProgress } from './day-progress';

test.each([
  ['an unmarked daily habit', {}, 1],
  ['a rest day', { days: '.r' }, 0],
  ['a break habit', { kind: 'break' }, 0],
  ['a day that is not due', { scheduleType: 'weekdays', weekdays: [5] }, 0],
  [
    'a weekly habit short of its count',
    { scheduleType: 'weeklyCount', timesPerWeek: 2, days: 'd' },
    1,
  ],
  ['a weekly habit at its count', { scheduleType: 'weeklyCount', timesPerWeek: 1, days: 'd' }, 0],
])('counts what remains today for %s', (_description, options, expected) => {
  expect(getDayProgress([buildRecord(options)], buildContext('2026-06-02')).remainingCount).toBe(
    expected,
  );
});
