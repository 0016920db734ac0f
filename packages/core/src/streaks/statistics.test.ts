import { describe, expect, test } from 'vitest';
import { buildContext, buildRecord } from '../../../../test/support/builders';
import { getHabitStatistics } from './statistics';

// `buildRecord` starts a habit on Monday 1 June 2026.
const getStatistics = (options, today, weekStart?) =>
  getHabitStatistics(buildRecord(options), buildContext(today, weekStart));

describe('a build habit', () => {
  test('neither counts nor breaks on an unmarked today', () => {
    expect(getStatistics({ days: 'dd' }, '2026-06-03').currentStreak).toBe(2);
  });

  test('breaks on an unmarked past day', () => {
    expect(getStatistics({ days: 'dd' }, '2026-06-04').currentStreak).toBe(0);
  });

  test('skips rest days', () => {
    expect(getStatistics({ days: 'rrrdrrr' }, '2026-06-07').currentStreak).toBe(1);
  });

  test('ignores a mark dated after today', () => {
    expect(getStatistics({ days: 'ddd' }, '2026-06-02').currentStreak).toBe(2);
  });

  test('ignores a mark on a day that is not due', () => {
    const options = { scheduleType: 'weekdays', weekdays: [2, 4], days: 'dddd' };

    expect(getStatistics(options, '2026-06-08').currentStreak).toBe(2);
  });

  test('keeps its streak while archived', () => {
    expect(
      getStatistics({ days: 'dd', archivedAt: '2026-06-03' }, '2026-09-01').currentStreak,
    ).toBe(2);
  });

  test('resumes its run after an archived period', () => {
    const archivedPeriods = [{ startDate: '2026-06-03', endDate: '2026-06-05' }];

    expect(getStatistics({ days: 'dd...d', archivedPeriods }, '2026-06-06').runLengths).toEqual([
      3,
    ]);
  });

  test('reports the best run, restarts and trend of its runs', () => {
    const days = [2, 3, 2, 5, 6, 7].map((length) => 'd'.repeat(length)).join('.');

    expect(getStatistics({ days }, '2026-06-30')).toMatchObject({
      bestRun: 7,
      restartCount: 5,
      trend: 'longer',
    });
  });
});

describe('a break habit', () => {
  test('counts the clean days since the last slip, without today', () => {
    expect(getStatistics({ kind: 'break', days: '......s' }, '2026-06-11').currentStreak).toBe(3);
  });

  test('has no streak after a slip today', () => {
    expect(getStatistics({ kind: 'break', days: '...s' }, '2026-06-04').currentStreak).toBe(0);
  });

  test('treats a weekly count as daily', () => {
    const options = { kind: 'break', scheduleType: 'weeklyCount' };

    expect(getStatistics(options, '2026-06-04')).toMatchObject({ currentStreak: 3, unit: 'day' });
  });
});

describe('a twice-a-week habit', () => {
  const getWeeklyStatistics = (options, today, weekStart?) =>
    getStatistics({ scheduleType: 'weeklyCount', timesPerWeek: 2, ...options }, today, weekStart);

  test.each([
    [0, 1],
    [1, 0],
  ])('done on Sunday and Monday, with weekStart %i, has a streak of %i', (weekStart, expected) => {
    expect(getWeeklyStatistics({ days: '......dd' }, '2026-06-09', weekStart).currentStreak).toBe(
      expected,
    );
  });

  test('does not break in an unfinished week', () => {
    expect(getWeeklyStatistics({ days: 'dd.....' }, '2026-06-14').currentStreak).toBe(1);
  });

  test('breaks after a week with too few days', () => {
    expect(getWeeklyStatistics({ days: 'dd..... d' }, '2026-06-15').currentStreak).toBe(0);
  });

  test('skips a week in which rest makes up the count', () => {
    expect(getWeeklyStatistics({ days: 'dd..... dr..... dd' }, '2026-06-16').runLengths).toEqual([
      2,
    ]);
  });

  test('skips a week with an archived day', () => {
    const archivedPeriods = [{ startDate: '2026-06-10', endDate: '2026-06-10' }];

    expect(getWeeklyStatistics({ days: 'dd', archivedPeriods }, '2026-06-15').currentStreak).toBe(
      1,
    );
  });
});
