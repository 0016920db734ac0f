import { expect, test } from 'vitest';
import { buildContext, buildHabit } from '../../../../../../test/support/builders';
import { formatChange } from './format-change';

const context = buildContext('2024-06-12');

test.each([
  ['Marked Walk done today', 'done', [0]],
  ['Marked Walk done Sun 9 Jun', 'done', [3]],
  ['Cleared Walk Sun 9 Jun', 'clear', [3]],
  ['Marked Walk rest Sun 9 Jun and today', 'rest', [0, 3]],
  ['Marked Walk done Sun 9 Jun to Tue 11 Jun', 'done', [3, 2, 1]],
  ['Marked Walk done on 3 days, Fri 7 Jun to Tue 11 Jun', 'done', [5, 3, 1]],
])('formats "%s"', (expectedText, state, dayOffsets) => {
  const days = dayOffsets.map((offset) => ({ day: context.today - offset, previousMark: null }));

  expect(formatChange({ type: 'marks', habit: buildHabit(), state, days }, context)).toBe(
    expectedText,
  );
});

test('formats an added habit with its schedule', () => {
  const habit = buildHabit({ name: 'Gym', scheduleType: 'weeklyCount', timesPerWeek: 3 });

  expect(formatChange({ type: 'habit', habit }, context)).toBe('Added Gym · 3 times a week');
});
