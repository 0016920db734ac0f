import { CALL_CREDENTIALS_PATH, CALL_SOCKET_PATH, callCredentialSchema } from '@habit/core';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { AssistantModelError } from '../assistant/assistant-model';
import type { AssistantRouteDependencies } from '../assistant/assistant-route-dependencies';
import { requestTurn } from '../assistant/request-turn';
import { getSession } from '../auth/session-guard';
import { HttpError } from '../http/http-error';
import type { CallCredentials } from './call-credentials';
import { CallEndError } from './call-end-error';
import { serveCall, type CallHandlers } from './serve-call';

interface CallRouteDependencies extends AssistantRouteDependencies {
  credentials: CallCredentials;
}

/** Registers the credential route and the call socket. Neither stores conversation content. */
export const registerCallRoutes: FastifyPluginAsyncZod<CallRouteDependencies> = async (
  app,
  { assistantConfig, assistantModel, credentials, requireSession, createRateLimiter },
) => {
  /** Counts a user's credentials and turns together, over all calls and instances. */
  const rateLimiter = createRateLimiter({
    name: 'call',
    maxRequests: assistantConfig.maxRequestsPerMinute,
    windowSeconds: 60,
  });

  const handlers: CallHandlers = {
    async authenticate(credential) {
      const session = await credentials.redeemCredential(credential);
      if (session === undefined) throw new CallEndError('invalidCredential');
      return session;
    },
    async createTurn(session, request, signal) {
      if (!(await credentials.isSessionActive(session))) throw new CallEndError('invalidSession');
      try {
        await rateLimiter.consume(session.userId);
        return await requestTurn(assistantModel, { ...request, channel: 'call', signal });
      } catch (error) {
        if (error instanceof HttpError && error.statusCode === 429) throw new CallEndError('busy');
        if (!(error instanceof AssistantModelError)) throw error;
        if (!signal.aborted) app.log.warn({ event: `model_${error.reason}` });
        throw new CallEndError(error.reason);
      }
    },
    logError: (error) => app.log.error({ event: 'call_failed', err: error }),
  };

  app.post(
    CALL_CREDENTIALS_PATH,
    { onRequest: requireSession, schema: { response: { 201: callCredentialSchema } } },
    async (request, reply) => {
      const session = getSession(request);
      await rateLimiter.consume(session.userId);
      return reply.code(201).send({ credential: await credentials.issueCredential(session) });
    },
  );

  app.get(CALL_SOCKET_PATH, { websocket: true }, (socket) => serveCall(socket, handlers));
};
