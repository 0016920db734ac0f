import {
  assistantTurnSchema,
  chatRequestSchema,
  getShortWeekdayName,
  getWeekday,
  toDayNumber,
  type AssistantTurn,
  type HabitRecord,
} from '@habit/core';
import type { AssistantChannel } from '../../apps/server/src/assistant/assistant-model';
import { createBuiltInModel } from '../../apps/server/src/assistant/built-in/built-in-model';
import { buildRecord } from './builders';
import { openTestConversation } from './conversation-harness';

const DEFAULT_RECORDS = [
  buildRecord({ name: 'Walk' }),
  buildRecord({ name: 'Gym' }),
  buildRecord({ name: 'Piano practice' }),
  buildRecord({ name: 'Guitar practice' }),
  buildRecord({ name: 'No alcohol', kind: 'break' }),
];

function describeCall({ name, arguments: toolArguments }): string {
  const { habitName, state, date } = toolArguments;
  if (name !== 'setMark') return [name, ...Object.values(toolArguments)].join(' ');
  const weekday = getShortWeekdayName(getWeekday(toDayNumber(date)));
  return `${habitName} ${state} ${weekday} ${Number(date.slice(8))}`;
}

/** Connects the built-in model to the app's real tools and store, on Wednesday 10 June 2026. */
export function openDialogue(
  records: HabitRecord[] = DEFAULT_RECORDS,
  channel: AssistantChannel = 'chat',
) {
  const model = createBuiltInModel();
  const harness = openTestConversation(records);
  const { conversation } = harness;

  /** Sends each of `texts`, and returns the last one's calls ("Walk done Mon 8") and final turn. */
  async function sendMessages(...texts: string[]) {
    let calls: string[] = [];
    let turn: AssistantTurn;
    for (const text of texts) {
      conversation.addUserMessage(text);
      calls = [];
      do {
        const body = {
          messages: conversation.getMessages(),
          habitContext: conversation.getHabitContext(),
        };
        const request = chatRequestSchema.parse(JSON.parse(JSON.stringify(body)));
        const { signal } = new AbortController();
        turn = assistantTurnSchema.parse(await model.createTurn({ ...request, channel, signal }));
        calls.push(...turn.toolCalls.map(describeCall));
        await conversation.applyTurn(turn);
      } while (turn.toolCalls.length > 0);
    }
    return { calls, text: turn.text, suggestedReplies: turn.suggestedReplies };
  }

  return { ...harness, sendMessages };
}
