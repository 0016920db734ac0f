import { MAX_MESSAGE_COUNT, type ChatMessage } from './assistant-messages';

/** The JSON length of history that a request carries, unless the current exchange is longer. */
const MAX_HISTORY_LENGTH = 64_000;

/** Returns the latest user message and everything after it. */
function getCurrentExchange(messages: readonly ChatMessage[]): ChatMessage[] {
  const startIndex = messages.map(({ role }) => role).lastIndexOf('user');
  return messages.slice(Math.max(startIndex, 0));
}

/** Counts the tool messages since the latest user message. */
export function countToolRounds(messages: readonly ChatMessage[]): number {
  return getCurrentExchange(messages).filter(({ role }) => role === 'tool').length;
}

/** Returns the current exchange, preceded by as many whole exchanges as fit in a request. */
export function selectRecentMessages(messages: readonly ChatMessage[]): ChatMessage[] {
  let selection = getCurrentExchange(messages);
  while (selection.length < messages.length) {
    const previousExchange = getCurrentExchange(messages.slice(0, -selection.length));
    const candidate = [...previousExchange, ...selection];
    const isWithinLimits =
      candidate.length <= MAX_MESSAGE_COUNT &&
      JSON.stringify(candidate).length <= MAX_HISTORY_LENGTH;
    if (!isWithinLimits) break;
    selection = candidate;
  }
  return selection;
}
