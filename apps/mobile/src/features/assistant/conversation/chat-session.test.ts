import { MAX_TOOL_ROUND_COUNT } from '@habit/core';
import { expect, test, vi } from 'vitest';
import {
  buildMarkCall,
  buildToolCall,
  openTestConversation,
} from '../../../../../../test/support/conversation-harness';
import { ChatSession } from './chat-session';

const TODAY = '2026-06-10';
const REPLY = { text: 'Done.', toolCalls: [] };
const MARK_TURN = { text: '', toolCalls: [buildMarkCall(TODAY)] };

function openSession() {
  const harness = openTestConversation();
  const service = { chat: vi.fn().mockResolvedValue(REPLY) };
  return { ...harness, service, session: new ChatSession(harness.conversation) };
}

test('returns tool results to the model and shows its reply', async () => {
  const { session, service, getEntries } = openSession();
  service.chat.mockResolvedValueOnce(MARK_TURN);

  await session.sendMessage(service, 'I walked');

  expect(service.chat.mock.lastCall[0].at(-1)).toMatchObject({
    results: [{ toolCallId: MARK_TURN.toolCalls[0].id, outcome: { type: 'markSet' } }],
  });
  expect(getEntries().map(({ type }) => type)).toEqual(['user', 'change', 'assistant']);
});

test('sends the dialogue state back with the next message', async () => {
  const { session, service } = openSession();
  service.chat.mockResolvedValueOnce({ ...REPLY, dialogueState: { slot: 'habit' } });

  await session.sendMessage(service, 'I read');
  await session.sendMessage(service, 'The fiction one');

  expect(service.chat.mock.lastCall[0][1].dialogueState).toEqual({ slot: 'habit' });
});

test('resumes after the tool calls when the reply to them failed', async () => {
  const { session, service, getEntries } = openSession();
  service.chat.mockResolvedValueOnce(MARK_TURN).mockRejectedValueOnce(new Error('offline'));
  await session.sendMessage(service, 'I walked');

  await session.continueExchange(service);

  expect(service.chat.mock.lastCall[0].at(-1).role).toBe('tool');
  expect(getEntries().map(({ type }) => type)).toEqual(['user', 'change', 'assistant']);
});

test('stops a server that never ends the tool loop', async () => {
  const { session, service } = openSession();
  service.chat.mockImplementation(async () => ({
    text: '',
    toolCalls: [buildToolCall('getSummary', {})],
  }));

  await session.sendMessage(service, 'How was my week?');

  expect(service.chat).toHaveBeenCalledTimes(MAX_TOOL_ROUND_COUNT + 1);
  expect(session.state.getState().error).toBeInstanceOf(Error);
});

test('runs one exchange at a time', async () => {
  const { session, service } = openSession();

  await Promise.all([session.sendMessage(service, 'Yes'), session.sendMessage(service, 'Yes')]);

  expect(service.chat).toHaveBeenCalledTimes(1);
});

test('runs no tool call that arrives after cancellation', async () => {
  const { session, service, getStoredMark } = openSession();
  service.chat.mockResolvedValueOnce(MARK_TURN);

  const exchange = session.sendMessage(service, 'I walked');
  session.cancelExchange();
  await exchange;

  expect(getStoredMark(TODAY)).toBeNull();
});
