import type { ChatMessage } from '@habit/core';
import type { ChatSession } from '../assistant/conversation/chat-session';
import type { Conversation } from '../assistant/conversation/conversation';
import type { CallConnection } from './call-connection';

export interface ExchangeDependencies {
  conversation: Conversation;
  chatSession: ChatSession;
}

/** An earlier exchange can outlast its screen, for example while it writes a report. */
function waitUntilIdle({ state }: ChatSession): Promise<void> {
  return new Promise((resolve) => {
    if (!state.getState().isAwaitingReply) return resolve();
    const unsubscribe = state.subscribe(({ isAwaitingReply }) => {
      if (isAwaitingReply) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Runs the chat's tool loop for `utterance` over `connection`. If the connection ends, the chat
 * can resume the exchange at the failed request, so no change is lost or repeated.
 *
 * @returns The text to speak, or null when the exchange failed.
 */
export async function runCallExchange(
  { conversation, chatSession }: ExchangeDependencies,
  connection: CallConnection,
  utterance: string,
): Promise<string | null> {
  const replyTexts: string[] = [];
  async function chat(messages: ChatMessage[]) {
    const habitContext = conversation.getHabitContext();
    const turn = await connection.requestTurn({ messages, habitContext });
    replyTexts.push(turn.text);
    return turn;
  }

  await waitUntilIdle(chatSession);
  await chatSession.sendMessage({ chat }, utterance);
  return chatSession.state.getState().error === null ? replyTexts.join(' ').trim() : null;
}
