import { toDayNumber, toHabitDraft } from '@habit/core';
import { describe, expect, test } from 'vitest';
import { buildRecord } from '../../../../../../test/support/builders';
import {
  buildMarkCall,
  buildToolCall,
  openTestConversation,
} from '../../../../../../test/support/conversation-harness';

const MONDAY = '2026-06-08';
const TUESDAY = '2026-06-09';

/** Runs `calls` in one turn, and adds `undo`, which undoes the last entry that they produced. */
async function applyCalls(calls, harness = openTestConversation()) {
  await harness.runCalls(...calls);
  const entryId = harness.getEntries().at(-1).id;
  return { ...harness, undo: () => harness.conversation.undoEntry(entryId) };
}

function tapDay(store, date, state) {
  store.setMarks([{ habitId: 'walk', day: toDayNumber(date), state }]);
}

test('the habit context holds only names, kinds and schedules of active habits', () => {
  const { conversation } = openTestConversation([
    buildRecord({ name: 'Walk', weekdays: [1], days: 'ddd' }),
    buildRecord({ name: 'Gym', scheduleType: 'weeklyCount', timesPerWeek: 3 }),
    buildRecord({ name: 'Swim', archivedAt: '2026-06-05' }),
  ]);

  expect(conversation.getHabitContext()).toEqual({
    today: '2026-06-10',
    weekStart: 1,
    habits: [
      { name: 'Walk', kind: 'build', scheduleType: 'daily' },
      { name: 'Gym', kind: 'build', scheduleType: 'weeklyCount', timesPerWeek: 3 },
    ],
  });
});

test('a repeated tool call id returns the first outcome and does not run again', async () => {
  const { runCalls, store, getStoredMark } = openTestConversation();
  const call = buildMarkCall(MONDAY);
  const firstOutcomes = await runCalls(call);
  tapDay(store, MONDAY, 'rest');

  expect(await runCalls(call)).toEqual(firstOutcomes);
  expect(getStoredMark(MONDAY).state).toBe('rest');
});

test('several days of one habit and state share a chip', async () => {
  const { getEntries } = await applyCalls([buildMarkCall(MONDAY), buildMarkCall(TUESDAY)]);

  expect(getEntries().map(({ type }) => type)).toEqual(['user', 'change']);
});

test('different states get a chip each', async () => {
  const { getEntries } = await applyCalls([buildMarkCall(MONDAY), buildMarkCall(TUESDAY, 'rest')]);

  expect(getEntries().map(({ type }) => type)).toEqual(['user', 'change', 'change']);
});

test('an unanswered message stays in the transcript and leaves the history', () => {
  const { conversation, getEntries } = openTestConversation();

  conversation.addUserMessage('First');
  conversation.addUserMessage('Second');

  expect(getEntries()[0]).toMatchObject({ text: 'First', isUnanswered: true });
  expect(conversation.getMessages()).toEqual([{ role: 'user', text: 'Second' }]);
});

test('a slow tool call does not add its result to a newer exchange', async () => {
  const { conversation, runCalls, writeReport } = openTestConversation();
  writeReport.mockResolvedValue({ status: 'notLinked' });

  const run = runCalls(buildToolCall('writeReport', { target: 'github' }));
  conversation.addUserMessage('Second');
  await run;

  expect(conversation.getMessages()).toEqual([{ role: 'user', text: 'Second' }]);
});

describe('undoing a mark', () => {
  test('restores the previous state and source', async () => {
    const harness = openTestConversation([buildRecord({ createdAt: MONDAY, days: 'r' })]);
    const { undo, getStoredMark } = await applyCalls([buildMarkCall(MONDAY)], harness);

    undo();

    expect(getStoredMark(MONDAY)).toMatchObject({ state: 'rest', source: 'tap' });
  });

  test('keeps a later tap, even one that returns to the same state', async () => {
    const { undo, store, getStoredMark } = await applyCalls([buildMarkCall(MONDAY)]);
    ['rest', 'clear', 'done'].forEach((state) => tapDay(store, MONDAY, state));

    expect(undo()).toBe('superseded');
    expect(getStoredMark(MONDAY).state).toBe('done');
  });

  test('keeps a later assistant change that returns to the same state', async () => {
    const { undo, runCalls } = await applyCalls([buildMarkCall(MONDAY)]);
    await runCalls(buildMarkCall(MONDAY, 'clear'), buildMarkCall(MONDAY));

    expect(undo()).toBe('superseded');
  });

  test('works again once the later change has been undone', async () => {
    const first = await applyCalls([buildMarkCall(MONDAY)]);
    const second = await applyCalls([buildMarkCall(MONDAY, 'rest')], first);

    second.undo();
    first.undo();

    expect(first.getStoredMark(MONDAY)).toBeNull();
  });

  test('reverses only the unchanged days of a shared chip', async () => {
    const calls = [buildMarkCall(MONDAY), buildMarkCall(TUESDAY)];
    const { undo, store, getStoredMark } = await applyCalls(calls);
    tapDay(store, TUESDAY, 'rest');

    expect(undo()).toBe('partial');
    expect([getStoredMark(MONDAY), getStoredMark(TUESDAY).state]).toEqual([null, 'rest']);
  });

  test.each(['archiveHabit', 'deleteHabit'])('does nothing after %s', async (action) => {
    const { undo, store } = await applyCalls([buildMarkCall(MONDAY)]);
    store[action]('walk');

    expect(undo()).toBe('superseded');
  });

  test('stays available when the save fails', async () => {
    const { undo, dataStorage, getEntries } = await applyCalls([buildMarkCall(MONDAY)]);
    dataStorage.remainingWriteCount = 0;

    expect(undo()).toBe('saveFailed');
    expect(getEntries().at(-1).isUndone).toBe(false);
  });
});

describe('undoing an added habit', () => {
  function addYoga() {
    const call = buildToolCall('addHabit', { name: 'Yoga', kind: 'build', scheduleType: 'daily' });
    return applyCalls([call], openTestConversation([]));
  }

  test('deletes it', async () => {
    const { undo, store } = await addYoga();

    undo();

    expect(store.getState().data.records).toEqual([]);
  });

  test('keeps it once it has a mark', async () => {
    const { undo, runCalls } = await addYoga();
    await runCalls(buildMarkCall('2026-06-10', 'done', 'Yoga'));

    expect(undo()).toBe('superseded');
  });

  test('keeps it once it has been edited', async () => {
    const { undo, store } = await addYoga();
    const [{ habit }] = store.getState().data.records;
    store.updateHabit(habit.id, { ...toHabitDraft(habit), name: 'Pilates' });

    expect(undo()).toBe('superseded');
  });
});
