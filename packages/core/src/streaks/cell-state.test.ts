import { expect, test } from 'vitest';
import { buildContext, buildRecord } from '../../../../test/support/builders';
import { listDays, toDayNumber } from '../calendar';
import { getCellState } from './cell-state';

/** Returns the states of Monday 1 to Sunday 7 June 2026. */
function getFirstWeek(options, today) {
  const record = buildRecord(options);
  const week = { startDay: toDayNumber('2026-06-01'), endDay: toDayNumber('2026-06-07') };
  return listDays(week)
    .map((day) => getCellState(record, day, buildContext(today)))
    .join(' ');
}

test('a daily habit is due from its start until today', () => {
  expect(getFirstWeek({ createdAt: '2026-06-02', days: 'dr..d' }, '2026-06-05')).toBe(
    'notDue done rest miss clear notDue notDue',
  );
});

test('a mark on an unscheduled day is shown', () => {
  const options = { scheduleType: 'weekdays', weekdays: [2, 4], days: 'dd' };

  expect(getFirstWeek(options, '2026-06-07')).toBe('done done notDue miss notDue notDue notDue');
});

test('a break habit’s unmarked days are clear', () => {
  expect(getFirstWeek({ kind: 'break', days: '.s' }, '2026-06-07')).toBe(
    'clear slip clear clear clear clear clear',
  );
});

test('a failed week has its miss on the last day', () => {
  const options = { scheduleType: 'weeklyCount', timesPerWeek: 2, days: 'd' };

  expect(getFirstWeek(options, '2026-06-08')).toBe('done clear clear clear clear clear miss');
});
