import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contextArbitrary, recordArbitrary } from '../../../../test/support/arbitraries';
import { buildContext, buildRecord } from '../../../../test/support/builders';
import { isWeeklyHabit } from '../habits';
import { getHabitStatistics } from '../streaks';
import { getCompletionRate, getSuccessPercentage, listWeekdayResults } from './results';

// Records start on Monday 1 June 2026.
test('the completion rate ignores rest days and an unmarked today', () => {
  expect(getCompletionRate(buildRecord({ days: 'ddr.d' }), buildContext('2026-06-06'))).toBe(75);
});

test('the completion rate covers 30 days', () => {
  const record = buildRecord({ days: `..${'d'.repeat(29)}` });

  expect(getCompletionRate(record, buildContext('2026-07-01'))).toBe(97);
});

test('a new habit has no completion rate', () => {
  expect(getCompletionRate(buildRecord(), buildContext('2026-06-01'))).toBeNull();
});

test('the completion rate of a break habit counts clean days', () => {
  const record = buildRecord({ kind: 'break', days: '...s.' });

  expect(getCompletionRate(record, buildContext('2026-06-06'))).toBe(80);
});

test('the completion rate of a weekly habit counts weeks', () => {
  const record = buildRecord({
    scheduleType: 'weeklyCount',
    timesPerWeek: 2,
    days: 'dd..... d...... d',
  });

  expect(getCompletionRate(record, buildContext('2026-06-16'))).toBe(50);
});

test('the completion rate of an archived habit covers its last active days', () => {
  const record = buildRecord({ days: 'd.dd', archivedAt: '2026-06-05' });

  expect(getCompletionRate(record, buildContext('2027-06-01'))).toBe(75);
});

test.each([
  [{ success: 999, failure: 1 }, 99],
  [{ success: 1, failure: 999 }, 1],
  [{ success: 5, failure: 0 }, 100],
  [{ success: 0, failure: 5 }, 0],
])('the success percentage of %o is %i', (counts, expected) => {
  expect(getSuccessPercentage({ ...counts, neutral: 0 })).toBe(expected);
});

test('weekday results start on the first day of the week', () => {
  const record = buildRecord({ days: 'ddddddd dddddd.' });

  const [firstResult] = listWeekdayResults(record, buildContext('2026-06-15', 0));

  expect(firstResult).toMatchObject({ weekday: 0, success: 1, failure: 1 });
});

test('weekday successes sum to the total length of the runs', () => {
  fc.assert(
    fc.property(recordArbitrary, contextArbitrary, (record, context) => {
      fc.pre(!isWeeklyHabit(record.habit));
      const { runLengths } = getHabitStatistics(record, context);

      const results = listWeekdayResults(record, context);

      expect(results.reduce((sum, { success }) => sum + success, 0)).toBe(
        runLengths.reduce((sum, length) => sum + length, 0),
      );
    }),
  );
});
