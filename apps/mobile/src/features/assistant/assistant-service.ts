import {
  analysisResponseSchema,
  ASSISTANT_TIMEOUT_MS,
  assistantTurnSchema,
  MAX_ANALYSIS_REFLECTION_COUNT,
  type AnalysisRequest,
  type ChatRequest,
  type Habit,
  type Reflection,
} from '@habit/core';
import { useMemo } from 'react';
import type * as z from 'zod';
import { ApiError, useApiClient } from '../../services';
import { useAccount } from '../account/use-account';
import {
  openCallConnection,
  type CallConnection,
  type CallConnectionOptions,
} from '../voice-call/call-connection';
import { useConversation } from './conversation-provider';
import type { ChatService } from './conversation/chat-session';
import { toScheduleOutline } from './tools/habit-context';

/** `chat` and `analyse` send one request, never retry, and reject with `ApiError`. */
export interface AssistantService extends ChatService {
  /** Opens the connection that carries a voice call's turns. */
  startCall(options: CallConnectionOptions): CallConnection;
  /** Returns a paragraph about `reflections`, which are sorted oldest first. */
  analyse(reflections: readonly Reflection[], habit: Habit): Promise<string>;
}

export function useAssistantService(): AssistantService {
  const apiClient = useApiClient();
  const conversation = useConversation();
  const { sessionToken, reportExpiredSession } = useAccount();

  return useMemo(() => {
    async function postRequest<Result>(
      path: string,
      body: ChatRequest | AnalysisRequest,
      responseSchema: z.ZodType<Result>,
      signal?: AbortSignal,
    ): Promise<Result> {
      try {
        return await apiClient.sendRequest({
          method: 'POST',
          path,
          body,
          responseSchema,
          signal,
          bearerToken: sessionToken ?? undefined,
          timeoutMs: ASSISTANT_TIMEOUT_MS,
        });
      } catch (error) {
        if (error instanceof ApiError && error.statusCode === 401) reportExpiredSession();
        throw error;
      }
    }

    return {
      chat(messages, signal) {
        const body = { messages, habitContext: conversation.getHabitContext() };
        return postRequest('/v1/assistant/chat', body, assistantTurnSchema, signal);
      },
      startCall: ({ onReady, onEnd }) =>
        openCallConnection(apiClient, sessionToken ?? undefined, {
          onReady,
          onEnd(reason) {
            if (reason === 'invalidSession') reportExpiredSession();
            onEnd(reason);
          },
        }),
      async analyse(reflections, habit) {
        const body = {
          habit: toScheduleOutline(habit),
          reflections: reflections
            .slice(-MAX_ANALYSIS_REFLECTION_COUNT)
            .map(({ date, tags, note }) => ({ date, tags, note })),
        };
        return (await postRequest('/v1/assistant/analyses', body, analysisResponseSchema)).text;
      },
    };
  }, [apiClient, conversation, sessionToken, reportExpiredSession]);
}
