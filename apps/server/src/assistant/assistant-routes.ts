import {
  analysisRequestSchema,
  analysisResponseSchema,
  assistantTurnSchema,
  chatRequestSchema,
  MAX_ASSISTANT_REQUEST_BYTES,
} from '@habit/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getSession } from '../auth/session-guard';
import { HttpError } from '../http/http-error';
import { AssistantModelError } from './assistant-model';
import type { AssistantRouteDependencies } from './assistant-route-dependencies';
import { describeMissPatterns } from './miss-patterns/describe-miss-patterns';
import { requestTurn } from './request-turn';

const STATUS_CODES_BY_REASON = { busy: 429, unavailable: 502, timeout: 504 } as const;

/** Aborts when the response closes, so that an LLM stops working for a client that has left. */
function createDisconnectSignal(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.once('close', () => controller.abort());
  return controller.signal;
}

/** Registers the chat and analysis routes. Neither stores anything but a rate-limit counter. */
export const registerAssistantRoutes: FastifyPluginAsyncZod<AssistantRouteDependencies> = async (
  app,
  { assistantConfig, assistantModel, requireSession, createRateLimiter },
) => {
  const rateLimiter = createRateLimiter({
    name: 'assistant',
    maxRequests: assistantConfig.maxRequestsPerMinute,
    windowSeconds: 60,
  });
  const enforceRateLimit = (request: FastifyRequest) =>
    rateLimiter.consume(getSession(request).userId);
  const routeOptions = {
    onRequest: [requireSession, enforceRateLimit],
    bodyLimit: MAX_ASSISTANT_REQUEST_BYTES,
  };

  app.post(
    '/v1/assistant/chat',
    {
      ...routeOptions,
      schema: { body: chatRequestSchema, response: { 200: assistantTurnSchema } },
    },
    async ({ body }, reply) => {
      const signal = createDisconnectSignal(reply);
      try {
        return await requestTurn(assistantModel, { ...body, channel: 'chat', signal });
      } catch (error) {
        if (!(error instanceof AssistantModelError)) throw error;
        // A disconnect aborts the LLM request, which must not be logged as an outage.
        if (signal.aborted) throw new HttpError(499, 'client_closed', 'The client disconnected');
        const { reason, message } = error;
        throw new HttpError(STATUS_CODES_BY_REASON[reason], `model_${reason}`, message);
      }
    },
  );

  app.post(
    '/v1/assistant/analyses',
    {
      ...routeOptions,
      schema: { body: analysisRequestSchema, response: { 200: analysisResponseSchema } },
    },
    async ({ body }) => ({ text: describeMissPatterns(body) }),
  );
};
