import { expect, test } from 'vitest';
import { toIsoDate } from './day-number';
import { getToday } from './today';

test.each([
  ['2026-06-01T15:30Z', 'UTC', 0, '2026-06-01'],
  ['2026-06-01T15:30Z', 'Asia/Tokyo', 0, '2026-06-02'],
  ['2026-06-01T18:15Z', 'Asia/Kathmandu', 0, '2026-06-02'],
  ['2026-06-02T06:59Z', 'America/Los_Angeles', 0, '2026-06-01'],
  ['2026-06-02T00:00Z', 'UTC', 3, '2026-06-01'],
  ['2026-06-02T02:59Z', 'UTC', 3, '2026-06-01'],
  ['2026-06-02T03:00Z', 'UTC', 3, '2026-06-02'],
  // London's clocks go from 01:00 to 02:00 on this date.
  ['2026-03-29T01:00Z', 'Europe/London', 2, '2026-03-29'],
])('at %s in %s, with the day starting at %i, today is %s', (time, timeZone, hour, expected) => {
  expect(toIsoDate(getToday(Date.parse(time), timeZone, hour))).toBe(expected);
});
