import { expect, test } from 'vitest';
import { buildHabitKitFile } from '../../../../../test/support/import-files';
import { getStatesByDate, importFile } from '../../../../../test/support/import-steps';

const importHabitKit = (content) => importFile(buildHabitKitFile(content));

test.each([
  ['2026-04-30T22:00:00.000Z', 120, '2026-05-01'],
  ['2026-04-30 22:00:00Z', 120, '2026-05-01'],
  ['2026-01-02T03:00:00.000Z', -180, '2026-01-02'],
  ['2026-01-02T02:59:59.123456Z', -180, '2026-01-01'],
])('dates %s with offset %i on %s', async (date, timezoneOffsetInMinutes, expectedDate) => {
  const { record } = await importHabitKit({ completions: [{ date, timezoneOffsetInMinutes }] });
  expect(getStatesByDate(record)).toEqual({ [expectedDate]: 'done' });
});

test('leaves a completion with amount 0 unmarked', async () => {
  const { record } = await importHabitKit({
    completions: [{ date: '2026-06-01T00:00:00Z', amountOfCompletions: 0 }],
  });
  expect(getStatesByDate(record)).toEqual({});
});

test('compares each amount with the goal in force on its day', async () => {
  const { record } = await importHabitKit({
    intervals: [
      { startDate: '2026-06-02T00:00:00Z', requiredNumberOfCompletionsPerDay: 3 },
      { startDate: '2026-05-01T00:00:00Z', requiredNumberOfCompletionsPerDay: 2 },
    ],
    completions: [
      { date: '2026-06-01T00:00:00Z', amountOfCompletions: 2 },
      { date: '2026-06-02T00:00:00Z', amountOfCompletions: 2 },
      { date: '2026-06-03T00:00:00Z', amountOfCompletions: 3 },
    ],
  });
  expect(getStatesByDate(record)).toEqual({ '2026-06-01': 'done', '2026-06-03': 'done' });
});

test.each([
  ['week', 3, 3],
  ['month', 10, 2],
])(
  'converts a %s goal of %i to %i a week',
  async (type, requiredNumberOfCompletions, timesPerWeek) => {
    const { record } = await importHabitKit({ intervals: [{ type, requiredNumberOfCompletions }] });
    expect(record.habit).toMatchObject({ scheduleType: 'weeklyCount', timesPerWeek });
  },
);

test('imports the completions of an inverse habit as slips', async () => {
  const { record } = await importHabitKit({
    habit: { isInverse: true },
    completions: [{ date: '2026-06-10T00:00:00Z' }],
  });
  expect(getStatesByDate(record)).toEqual({ '2026-06-10': 'slip' });
});

test('starts an inverse habit when it was created, before its first slip', async () => {
  const { record } = await importHabitKit({
    habit: { isInverse: true, createdAt: '2026-06-01T09:00:00Z' },
    completions: [{ date: '2026-06-10T00:00:00Z' }],
  });
  expect(record.habit.createdAt).toBe('2026-06-01');
});

test('reports completions whose habit is not in the file', async () => {
  const { notices } = await importHabitKit({
    completions: [{ habitId: 'deleted', date: '2026-06-01T00:00:00Z' }],
  });
  expect(notices).toContain('Left out: 1 completion of habits that aren’t in the file.');
});

test('refuses an impossible date, naming its path', async () => {
  await expect(importHabitKit({ completions: [{ date: '2026-02-30T00:00:00Z' }] })).rejects.toThrow(
    'completions › 1 › date',
  );
});

test('refuses a file that is cut short', async () => {
  await expect(importFile(buildHabitKitFile({}).slice(0, -5))).rejects.toThrow('cut short');
});
