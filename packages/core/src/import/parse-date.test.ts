import { expect, test } from 'vitest';
import { toDayNumber } from '../calendar';
import { parseDate } from './parse-date';

test.each([
  '2026-01-31',
  '2026/1/31',
  '2026年1月31日',
  '20260131',
  '46053',
  '31/01/2026',
  '31.1.26',
  '31 Jan 2026',
  '31-Jan-26',
  'January 31st, 2026',
  'Saturday, 31 January 2026',
  '2026-01-31T23:30:00-05:00',
  '31/01/2026 9:15 PM',
  '2026-01-31 (Sat)',
  '31st of January 2026',
  'January 31, 2026 at 9:15 PM',
  '２０２６０１３１',
])('reads %s', (text) => {
  expect(parseDate(text, 'dayFirst')).toBe(toDayNumber('2026-01-31'));
});

test.each(['', '2026-02-30', '31/01', '31 Foo 2026', '12', 'Infinity', '0001-01-01'])(
  'rejects "%s"',
  (text) => {
    expect(parseDate(text, 'dayFirst')).toBeNull();
  },
);
