import type { ErrorResponse } from '@habit/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailableError } from '../database/database';
import { HttpError } from './http-error';

function toHttpError(error: FastifyError): HttpError {
  if (error instanceof HttpError) return error;
  if (error.validation) return new HttpError(400, 'invalid_request', error.message);
  if (error.statusCode === 413) {
    return new HttpError(413, 'body_too_large', "The body exceeds the route's size limit");
  }
  if (error.statusCode !== undefined && error.statusCode >= 400 && error.statusCode < 500) {
    return new HttpError(error.statusCode, 'invalid_request', 'The URL or body is malformed');
  }
  if (isDatabaseUnavailableError(error)) {
    return new HttpError(503, 'database_unavailable', 'PostgreSQL is unreachable', {
      cause: error,
    });
  }
  return new HttpError(500, 'internal_error', 'The request failed unexpectedly', { cause: error });
}

/** Responds to any thrown `error` with the shared error body, and logs server-side failures. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, errorCode, message, retryAfterSeconds, cause } = toHttpError(error);
  if (statusCode >= 500) request.log.error({ event: errorCode, err: cause ?? error });
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.code(statusCode).send({ errorCode, message } satisfies ErrorResponse);
}

export function handleUnknownRoute(): never {
  throw new HttpError(404, 'route_not_found', 'No route matches the method and path');
}
