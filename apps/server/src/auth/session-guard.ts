import type { FastifyRequest } from 'fastify';
import type { Clock } from '../clock';
import type { Database } from '../database/database';
import { HttpError } from '../http/http-error';
import { hashToken } from './secrets';

export interface RequestSession {
  sessionId: string;
  userId: string;
}

/** An `onRequest` hook that responds 401 `invalid_session` unless the bearer token is live. */
export type SessionGuard = (request: FastifyRequest) => Promise<void>;

const sessionsByRequest = new WeakMap<FastifyRequest, RequestSession>();

export function createSessionGuard(database: Database, getCurrentTime: Clock): SessionGuard {
  function findSession(sessionToken: string): Promise<RequestSession | undefined> {
    return database
      .selectFrom('sessions')
      .select(['id as sessionId', 'user_id as userId'])
      .where('token_hash', '=', hashToken(sessionToken))
      .where('expires_at', '>', getCurrentTime())
      .executeTakeFirst();
  }

  return async function requireSession(request) {
    const sessionToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const session = sessionToken && (await findSession(sessionToken));
    if (!session) {
      const message = 'The bearer token is missing, expired or revoked';
      throw new HttpError(401, 'invalid_session', message);
    }
    sessionsByRequest.set(request, session);
  };
}

/** Returns the session that the route's `SessionGuard` found for `request`. */
export function getSession(request: FastifyRequest): RequestSession {
  const session = sessionsByRequest.get(request);
  if (!session) throw new Error('getSession requires a route with onRequest: requireSession');
  return session;
}
