import { toDayNumber } from '@habit/core';
import { expect, test } from 'vitest';
import { buildRecord, buildUserData } from '../../../../../test/support/builders';
import { formatRecentDay, formatRecentTimestamp, summarizeData } from './data-summary';

test('counts archived habits and marks of every state', () => {
  const data = buildUserData([
    buildRecord({ name: 'Walk', createdAt: '2026-06-01', days: 'dr.d', archivedAt: '2026-07-01' }),
    buildRecord({ name: 'Sugar', kind: 'break', createdAt: '2026-05-01', days: 's' }),
  ]);

  expect(summarizeData(data)).toEqual({
    habitCount: 2,
    markCount: 4,
    lastMarkDay: toDayNumber('2026-06-04'),
  });
});

test('data without marks has no last mark', () => {
  expect(summarizeData(buildUserData([buildRecord()])).lastMarkDay).toBeNull();
});

test.each([
  ['2027-01-13', 'today'],
  ['2027-01-12', 'yesterday'],
  ['2027-01-02', '2 Jan'],
  ['2027-01-14', '14 Jan'],
  ['2026-12-31', '31 Dec 2026'],
])('on 13 January 2027, formats %s as "%s"', (date, expected) => {
  expect(formatRecentDay(toDayNumber(date), toDayNumber('2027-01-13'))).toBe(expected);
});

test('dates a timestamp in the zone of the phone', () => {
  const clock = {
    getTimestamp: () => Date.parse('2027-01-13T09:00:00Z'),
    getTimeZone: () => 'Asia/Tokyo',
    uses24HourClock: () => true,
  };

  expect(formatRecentTimestamp(Date.parse('2027-01-12T16:00:00Z'), clock)).toBe('today');
});
