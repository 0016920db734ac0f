import type { ChatMessage } from '@habit/core';
import type { LanguageModel } from '../intents/language-model';
import { replyToRemark } from '../replies/remark-replies';
import type { ReplyContext } from '../replies/wording';
import { listRequests } from '../requests/list-requests';
import { parseMessage } from '../requests/parse-message';
import type { ParsedMessage } from '../requests/parsed-message';
import type { UserRequest } from '../requests/user-request';
import { applyAnswer } from './answers';
import type { DialogueState } from './dialogue-state';
import { isUndo, listUndoRequests, resolveFollowUp } from './follow-ups';
import { decideRequest } from './policy';
import { findStatedIntent, isAffirmation, isRefusal } from './short-replies';

export interface Interpretation {
  requests: UserRequest[];
  /** Said first, if no tool is called. */
  remark: string;
}

/** Returns the open requests as `message` leaves them, or null if it changes the subject. */
function interpretAnswer(
  message: ParsedMessage,
  { openRequests }: DialogueState,
  context: ReplyContext,
  model: LanguageModel,
): Interpretation | null {
  const [request, ...laterRequests] = openRequests;
  const decision = request && decideRequest(request, context);
  if (request === undefined || decision?.type !== 'ask') return null;
  const statedIntent = findStatedIntent(message);
  const statesAlternative =
    statedIntent !== undefined &&
    (statedIntent !== 'omitted' || decision.question.subject === 'state');
  if ((isRefusal(message) && !statesAlternative) || isUndo(message)) {
    return { requests: laterRequests, remark: 'Okay, I’ve left that as it is.' };
  }
  const answeredRequests = applyAnswer(request, decision.question.subject, message, context, model);
  if (answeredRequests !== null)
    return { requests: [...answeredRequests, ...laterRequests], remark: '' };
  // "Yes" does not answer "which one?", so the question is asked again.
  const isBareYes = isAffirmation(message) && message.tokens.length === 1;
  return isBareYes ? { requests: openRequests, remark: '' } : null;
}

function interpretUndo(
  messages: readonly ChatMessage[],
  { recentRequests }: DialogueState,
): Interpretation | null {
  const requests = listUndoRequests(messages);
  if (requests.length > 0) return { requests, remark: '' };
  if (recentRequests.some(({ type }) => type === 'add')) {
    return {
      requests,
      remark: 'I can’t remove a habit myself. Tap Undo beside it in this conversation.',
    };
  }
  return null;
}

/** Reads the user's latest message as an answer, a follow-up, new requests or a remark. */
export function interpretMessage(
  text: string,
  messages: readonly ChatMessage[],
  state: DialogueState,
  context: ReplyContext,
  model: LanguageModel,
): Interpretation {
  const message = parseMessage(text, context, model);
  const interpretation =
    interpretAnswer(message, state, context, model) ??
    (isUndo(message) ? interpretUndo(messages, state) : null);
  if (interpretation !== null) return interpretation;
  const requests =
    resolveFollowUp(state.recentRequests, message, messages, context) ??
    listRequests(message, context, model);
  return { requests, remark: requests.length === 0 ? replyToRemark(message, context) : '' };
}
