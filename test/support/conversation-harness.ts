import { getMark, toDayNumber, type HabitRecord } from '@habit/core';
import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { Conversation } from '../../apps/mobile/src/features/assistant/conversation/conversation';
import { buildRecord, buildUserData } from './builders';
import { openTestStore } from './store-harness';

export function buildToolCall(name: string, toolArguments: unknown) {
  return { id: randomUUID(), name, arguments: toolArguments };
}

export function buildMarkCall(date: string, state = 'done', habitName = 'Walk') {
  return buildToolCall('setMark', { habitName, date, state });
}

/** Opens a conversation on a real store on 10 June 2026. The default habit is Walk, unmarked. */
export function openTestConversation(records: HabitRecord[] = [buildRecord()]) {
  const { store, dataStorage } = openTestStore(buildUserData(records), '2026-06-10');
  const writeReport = vi.fn();
  const conversation = new Conversation({ store, writeReport });
  return {
    store,
    dataStorage,
    writeReport,
    conversation,
    getEntries: () => conversation.entries.getState(),
    /** Returns the first habit's mark on `date`. */
    getStoredMark: (date: string) =>
      getMark(store.getState().data.records[0].marks, toDayNumber(date)),
    /** Runs one exchange with `toolCalls`, and returns their outcomes. */
    async runCalls(...toolCalls: ReturnType<typeof buildToolCall>[]) {
      conversation.addUserMessage('Hello');
      const results = await conversation.applyTurn({ text: '', toolCalls });
      return results.map(({ outcome }) => outcome);
    },
  };
}
