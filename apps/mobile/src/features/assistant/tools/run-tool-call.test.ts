import { habitContextSchema, SUMMARY_DAY_COUNT, toolOutcomeSchema } from '@habit/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { recordArbitrary } from '../../../../../../test/support/arbitraries';
import { buildRecord } from '../../../../../../test/support/builders';
import {
  buildMarkCall,
  buildToolCall,
  openTestConversation,
} from '../../../../../../test/support/conversation-harness';

const TODAY = '2026-06-10';
const YOGA = { name: 'Yoga', kind: 'build', scheduleType: 'daily' };

describe('setMark', () => {
  test('stores the mark with the assistant as its source', async () => {
    const { runCalls, getStoredMark } = openTestConversation();

    await runCalls(buildMarkCall(TODAY));

    expect(getStoredMark(TODAY)).toMatchObject({ state: 'done', source: 'assistant' });
  });

  test('reports the previous state and the new streak', async () => {
    const { runCalls } = openTestConversation([buildRecord({ days: 'dddd...ddr' })]);

    const [outcome] = await runCalls(buildMarkCall(TODAY));

    expect(outcome).toMatchObject({ previousState: 'rest', currentStreak: 3, bestRun: 4 });
  });

  test('reports a day that the schedule excludes', async () => {
    const record = buildRecord({ scheduleType: 'weekdays', weekdays: [1] });

    const [outcome] = await openTestConversation([record]).runCalls(buildMarkCall(TODAY));

    expect(outcome).toMatchObject({ type: 'markSet', isDue: false });
  });

  test('ignores the case of the habit name', async () => {
    const [outcome] = await openTestConversation().runCalls(buildMarkCall(TODAY, 'done', 'wALK'));

    expect(outcome).toMatchObject({ type: 'markSet', habitName: 'Walk' });
  });

  test('shows no chip when the day already has the state', async () => {
    const { runCalls, getEntries } = openTestConversation([buildRecord({ days: 'd' })]);

    await runCalls(buildMarkCall('2026-06-01'));

    expect(getEntries().map(({ type }) => type)).toEqual(['user']);
  });
});

test('addHabit stores a habit that starts today', async () => {
  const { runCalls, store } = openTestConversation([]);

  await runCalls(
    buildToolCall('addHabit', { ...YOGA, scheduleType: 'weekdays', weekdays: [4, 2, 4] }),
  );

  expect(store.getState().data.records).toMatchObject([
    { habit: { name: 'Yoga', weekdays: [2, 4], createdAt: TODAY } },
  ]);
});

describe('a call that cannot run', () => {
  const records = [
    buildRecord({ name: 'Walk' }),
    buildRecord({ name: 'Read fiction' }),
    buildRecord({ name: 'Read news', kind: 'break' }),
    buildRecord({ name: 'Swim', archivedAt: '2026-06-05' }),
  ];
  const buildAddCall = (fields) => buildToolCall('addHabit', { ...YOGA, ...fields });

  test.each([
    ['an unknown tool', buildToolCall('deleteHabit', {}), 'name: '],
    ['malformed arguments', buildToolCall('getSummary', null), 'arguments: '],
    ['an impossible date', buildMarkCall('2026-02-30'), 'arguments.date: must be a real'],
    ['a future date', buildMarkCall('2026-06-11'), 'hasn’t happened yet'],
    ['a date before the start', buildMarkCall('2026-05-31'), 'Walk starts on 1 June 2026'],
    ['a slip on a build habit', buildMarkCall(TODAY, 'slip'), 'You’re building Walk'],
    ['done on a break habit', buildMarkCall(TODAY, 'done', 'Read news'), 'You’re breaking'],
    ['an ambiguous name', buildMarkCall(TODAY, 'rest', 'Read'), 'Read fiction or Read news?'],
    ['a partial name', buildMarkCall(TODAY, 'done', 'fiction'), 'Did you mean Read fiction?'],
    ['an unknown name', buildMarkCall(TODAY, 'done', 'Row'), 'a habit called Row'],
    ['an archived habit', buildMarkCall(TODAY, 'done', 'Swim'), 'Swim is archived'],
    ['a duplicate name', buildAddCall({ name: 'walk' }), 'already have a habit'],
    ['a schedule without weekdays', buildAddCall({ scheduleType: 'weekdays' }), 'at least one day'],
    ['a schedule without a count', buildAddCall({ scheduleType: 'weeklyCount' }), 'How many times'],
  ])('returns %s as text and changes nothing', async (_label, call, expectedText) => {
    const { runCalls, store } = openTestConversation(records);
    const { data } = store.getState();

    const [outcome] = await runCalls(call);

    expect(outcome).toEqual({ type: 'failure', text: expect.stringContaining(expectedText) });
    expect(store.getState().data).toBe(data);
  });

  test.each([buildMarkCall(TODAY), buildAddCall({})])(
    'shows no chip when $name cannot be saved',
    async (call) => {
      const { runCalls, dataStorage, getEntries } = openTestConversation();
      dataStorage.remainingWriteCount = 0;

      const [outcome] = await runCalls(call);

      expect(outcome).toEqual({ type: 'failure', text: expect.stringContaining('couldn’t save') });
      expect(getEntries().map(({ type }) => type)).toEqual(['user']);
    },
  );
});

describe('getSummary', () => {
  async function getSummaries(...records) {
    const [outcome] = await openTestConversation(records).runCalls(buildToolCall('getSummary', {}));
    return outcome.habits;
  }

  test('gives the day states of a build habit', async () => {
    const [summary] = await getSummaries(buildRecord({ createdAt: '2026-06-07', days: 'd.r' }));

    expect(summary.recentDays).toEqual({
      firstDate: '2026-06-07',
      states: ['done', 'miss', 'rest', 'clear'],
    });
  });

  test('calls the past unmarked days of a break habit clean', async () => {
    const [summary] = await getSummaries(
      buildRecord({ kind: 'break', createdAt: '2026-06-08', days: 's' }),
    );

    expect(summary.recentDays.states).toEqual(['slip', 'clean', 'clear']);
  });

  test('gives the last occurrence although it precedes the recent days', async () => {
    const [summary] = await getSummaries(buildRecord({ createdAt: '2025-01-01', days: 'ddr' }));

    expect(summary.recentDays.states).toHaveLength(SUMMARY_DAY_COUNT);
    expect(summary.lastOccurrenceDate).toBe('2025-01-02');
  });

  test('ignores a mark dated after today', async () => {
    const [summary] = await getSummaries(buildRecord({ createdAt: TODAY, days: 'dd' }));

    expect(summary).toMatchObject({ doneCount: 1, lastOccurrenceDate: TODAY });
  });

  test('leaves out archived habits', async () => {
    expect(await getSummaries(buildRecord({ archivedAt: '2026-06-05' }))).toEqual([]);
  });

  test('satisfies the protocol for any habit, as does the habit context', async () => {
    await fc.assert(
      fc.asyncProperty(recordArbitrary, async (record) => {
        const { runCalls, conversation } = openTestConversation([record]);

        const [outcome] = await runCalls(buildToolCall('getSummary', {}));

        expect(toolOutcomeSchema.safeParse(outcome).error).toBeUndefined();
        expect(habitContextSchema.safeParse(conversation.getHabitContext()).error).toBeUndefined();
      }),
    );
  });
});

describe('writeReport', () => {
  const url = 'https://example.com/report.md';

  test.each([
    [{ status: 'written', url }, { type: 'reportWritten' }, { type: 'report', url }],
    [{ status: 'notLinked' }, { type: 'failure' }, { type: 'linkPrompt', target: 'drive' }],
    [{ status: 'failed', message: 'No.' }, { type: 'failure', text: 'No.' }, { type: 'user' }],
  ])('reports the status $status', async (result, expectedOutcome, expectedEntry) => {
    const { runCalls, writeReport, getEntries } = openTestConversation();
    writeReport.mockResolvedValue(result);

    const [outcome] = await runCalls(buildToolCall('writeReport', { target: 'drive' }));

    expect(outcome).toMatchObject(expectedOutcome);
    expect(getEntries().at(-1)).toMatchObject(expectedEntry);
  });
});
