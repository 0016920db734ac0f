import fc from 'fast-check';
import { expect, test } from 'vitest';
import { countToolRounds, selectRecentMessages } from './assistant-conversation';
import { chatRequestSchema, MAX_MESSAGE_COUNT } from './assistant-messages';

const USER = { role: 'user', text: 'Hello' };
const ASSISTANT = { role: 'assistant', text: 'Hi', toolCalls: [] };
const TOOL = {
  role: 'tool',
  results: [{ toolCallId: 'call-1', outcome: { type: 'failure', text: 'No.' } }],
};

function buildExchange(toolRoundCount) {
  return [USER, ...Array(toolRoundCount).fill([ASSISTANT, TOOL]).flat(), ASSISTANT];
}

test('counts only the tool rounds after the latest user message', () => {
  expect(countToolRounds([...buildExchange(3), USER, ASSISTANT, TOOL])).toBe(1);
});

test('keeps a short conversation whole', () => {
  const messages = [...buildExchange(1), USER];

  expect(selectRecentMessages(messages)).toEqual(messages);
});

test('drops the oldest exchanges of a long conversation', () => {
  const messages = [...Array(50).fill(buildExchange(0)).flat(), USER];

  expect(selectRecentMessages(messages)).toHaveLength(MAX_MESSAGE_COUNT - 1);
});

test('drops an earlier exchange that is too large', () => {
  const messages = [USER, { ...ASSISTANT, text: 'x'.repeat(100_000) }, USER];

  expect(selectRecentMessages(messages)).toEqual([USER]);
});

test('selects valid request messages from any conversation', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(4), { maxLength: 40, size: 'max' }), (toolRoundCounts) => {
      const messages = selectRecentMessages([...toolRoundCounts.flatMap(buildExchange), USER]);

      expect(chatRequestSchema.shape.messages.safeParse(messages).error).toBeUndefined();
    }),
  );
});
