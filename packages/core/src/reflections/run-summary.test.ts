import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildRecord } from '../../../../test/support/builders';
import { toDayNumber } from '../calendar';
import { computeHabitStatistics } from '../streaks';
import { findEndedRunIndex, formatRunMessage, formatTrendExplanation } from './run-summary';

const START_DAY = toDayNumber('2026-06-01');

/** Returns the statistics of ended runs of `lengths`, followed by `currentStreak` done days. */
function buildStatistics(lengths, currentStreak = 0) {
  const days =
    lengths.map((length) => `${'d'.repeat(length)}.`).join('') + 'd'.repeat(currentStreak);
  return computeHabitStatistics(buildRecord({ days }), {
    today: START_DAY + days.length,
    weekStart: 1,
  });
}

test('the first miss after a run ended it', () => {
  expect(findEndedRunIndex(buildStatistics([2, 0]), START_DAY + 2)).toBe(0);
});

test('a second consecutive miss ended no run', () => {
  expect(findEndedRunIndex(buildStatistics([2, 0]), START_DAY + 3)).toBeNull();
});

test.each([
  [[2, 3, 9], 'Every restart has gone further than the last.'],
  [[4], 'That was your first run, and it still counts.'],
  [[3, 2, 9], 'That’s your best run yet.'],
  [[9, 2, 9], 'That matches your best run.'],
  [[9, 2, 5], 'That’s 3 days further than the run before.'],
  [[9, 5, 2], 'A miss doesn’t undo your best of 9 days.'],
])('the message after runs of %j is "%s"', (lengths, expected) => {
  expect(formatRunMessage(buildStatistics(lengths), lengths.length - 1)).toBe(expected);
});

test('the message mentions a run that has started since', () => {
  expect(formatRunMessage(buildStatistics([2, 3, 9], 2), 2)).toBe(
    'That’s your best run yet. You’re already 2 days into a new one.',
  );
});

test('"Every restart" is claimed only when each run is longer than the one before', () => {
  const lengthsArbitrary = fc.array(fc.integer({ min: 1, max: 6 }), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(lengthsArbitrary, fc.nat(8), (lengths, currentStreak) => {
      const statistics = buildStatistics(lengths, currentStreak);
      const distinctAscendingLengths = [...new Set(statistics.runLengths)].sort();
      const isTrue = distinctAscendingLengths.join() === statistics.runLengths.join();

      const message = formatRunMessage(statistics, lengths.length - 1);

      expect(message.includes('Every restart')).toBe(isTrue && statistics.restartCount >= 2);
    }),
  );
});

test.each([
  [[2, 3, 2, 5, 6, 7], 'Your last three runs average 6 days, up from 2.3.'],
  [[8, 2, 3], 'Your last two runs average 2.5 days, down from 8.'],
  [[1, 1], 'Your latest run is 1 day, about the same as before.'],
])('the trend of runs %j is explained as "%s"', (lengths, expected) => {
  expect(formatTrendExplanation(buildStatistics(lengths))).toBe(expected);
});

test('a shorter trend is provisional while a run is in progress', () => {
  expect(formatTrendExplanation(buildStatistics([5], 1))).toBe(
    'Your latest run is 1 day so far, down from 5.',
  );
});
