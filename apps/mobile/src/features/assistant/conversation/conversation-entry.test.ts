import { toHabitDraft } from '@habit/core';
import { expect, test } from 'vitest';
import { buildHabit } from '../../../../../../test/support/builders';
import { openTestConversation } from '../../../../../../test/support/conversation-harness';
import { listCurrentReplies } from './conversation-entry';

const REPLIES = ['Yes', 'No'];
const SWIM_DRAFT = toHabitDraft(buildHabit({ name: 'Swim' }));

/** Applies `changeStore` while a question about Walk is open, and returns the replies on offer. */
async function listRepliesAfter(changeStore) {
  const { conversation, store, getEntries } = openTestConversation();
  await conversation.applyTurn({ text: 'Mark Walk?', toolCalls: [], suggestedReplies: REPLIES });
  changeStore(store);
  return listCurrentReplies(getEntries().at(-1), store.getState().data);
}

test.each([
  ['renamed', (store) => store.updateHabit('walk', SWIM_DRAFT)],
  ['archived', (store) => store.archiveHabit('walk')],
  ['deleted', (store) => store.deleteHabit('walk')],
])('suggests no replies after a habit is %s', async (_description, changeStore) => {
  expect(await listRepliesAfter(changeStore)).toEqual([]);
});

test('keeps the suggested replies after a habit is added', async () => {
  expect(await listRepliesAfter((store) => store.addHabit(SWIM_DRAFT))).toEqual(REPLIES);
});
