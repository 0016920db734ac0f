import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getStartOfWeek, getWeekday, parseIsoDate, toDayNumber, toIsoDate } from './day-number';

const dayArbitrary = fc.integer({ min: toDayNumber('1900-01-01'), max: toDayNumber('2199-12-31') });

test('converts every supported day to a date and back', () => {
  fc.assert(fc.property(dayArbitrary, (day) => parseIsoDate(toIsoDate(day)) === day));
});

test('agrees with Date about the weekday', () => {
  fc.assert(
    fc.property(dayArbitrary, (day) => getWeekday(day) === new Date(toIsoDate(day)).getUTCDay()),
  );
});

test('starts a week on weekStart, at most six days earlier', () => {
  fc.assert(
    fc.property(dayArbitrary, fc.constantFrom(0, 1), (day, weekStart) => {
      const startDay = getStartOfWeek(day, weekStart);
      expect(getWeekday(startDay)).toBe(weekStart);
      expect(day - startDay).toBeOneOf([0, 1, 2, 3, 4, 5, 6]);
    }),
  );
});

test.each(['2026-02-29', '2026-04-31', '2026-13-01', '2026-00-10', '2026-6-1', '1899-12-31', ''])(
  'refuses the date "%s"',
  (text) => {
    expect(parseIsoDate(text)).toBeNull();
  },
);

test('accepts a leap day', () => {
  expect(parseIsoDate('2024-02-29')).toBe(toDayNumber('2024-03-01') - 1);
});
