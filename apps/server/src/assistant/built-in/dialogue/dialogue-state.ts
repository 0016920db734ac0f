import type { ChatMessage } from '@habit/core';
import * as z from 'zod';
import type { UserContext } from '../requests/parsed-message';
import { userRequestSchema, type UserRequest } from '../requests/user-request';

/** Keeps the serialised state below `MAX_DIALOGUE_STATE_LENGTH`. */
const MAX_OPEN_REQUEST_COUNT = 4;
const MAX_RECENT_REQUEST_COUNT = 12;

const dialogueStateSchema = z.object({
  /** Requests that lack a detail. The latest question is about the first. */
  openRequests: z.array(userRequestSchema).max(MAX_OPEN_REQUEST_COUNT),
  /** The requests behind the latest tool calls, which "and yesterday too" refers to. */
  recentRequests: z.array(userRequestSchema).max(MAX_RECENT_REQUEST_COUNT),
});

export type DialogueState = z.infer<typeof dialogueStateSchema>;

export function createDialogueState(
  openRequests: readonly UserRequest[],
  recentRequests: readonly UserRequest[],
): DialogueState {
  return {
    openRequests: openRequests.slice(0, MAX_OPEN_REQUEST_COUNT),
    recentRequests: recentRequests.slice(-MAX_RECENT_REQUEST_COUNT),
  };
}

/** Reads the state that the app sent back. Invalid state, and requests for removed habits, are dropped. */
export function readDialogueState(
  messages: readonly ChatMessage[],
  { habits }: UserContext,
): DialogueState {
  const message = messages.findLast((candidate) => candidate.role === 'assistant');
  const state = dialogueStateSchema.safeParse(message?.dialogueState).data;
  const isCurrent = (request: UserRequest) =>
    !('habitNames' in request) ||
    request.habitNames.every((name) => habits.some((habit) => habit.name === name));
  return {
    openRequests: state?.openRequests.filter(isCurrent) ?? [],
    recentRequests: state?.recentRequests.filter(isCurrent) ?? [],
  };
}
