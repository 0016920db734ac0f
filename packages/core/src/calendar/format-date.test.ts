import { expect, test } from 'vitest';
import { toDayNumber } from './day-number';
import { formatDayRange, formatShortDay } from './format-date';

const today = toDayNumber('2027-01-13');

test.each([
  ['2027-01-07', '7 – 13 January'],
  ['2026-12-31', '31 Dec – 6 Jan'],
  ['2026-12-17', '17 – 23 December 2026'],
])('formats the week from %s as "%s"', (startDate, expected) => {
  const startDay = toDayNumber(startDate);

  expect(formatDayRange({ startDay, endDay: startDay + 6 }, today)).toBe(expected);
});

test('names the year of a day in another year', () => {
  expect(formatShortDay(toDayNumber('2026-12-24'), today)).toBe('Thu 24 Dec 2026');
});
