import type { FastifyReply, FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** The only fields that reach the log. Their values must be constants or numbers. */
const ALLOWED_FIELDS = ['event', 'err', 'method', 'route', 'statusCode', 'durationMs'];
const ERROR_CODE_PATTERN = /^[A-Z\d_]{1,48}$/;

function selectAllowedFields(entry: unknown): Record<string, unknown> {
  if (entry instanceof Error) return { err: entry };
  if (typeof entry !== 'object' || entry === null) return {};
  return Object.fromEntries(Object.entries(entry).filter(([key]) => ALLOWED_FIELDS.includes(key)));
}

/** Keeps the class, code and stack frames of `error`. Its message can quote input, so is dropped. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const { message, stack = '' } = error;
  const code = 'code' in error ? String(error.code) : '';
  const messageIndex = stack.indexOf(message);
  const trace = messageIndex === -1 ? '' : stack.slice(messageIndex + message.length);
  return {
    type: error.constructor.name,
    code: ERROR_CODE_PATTERN.test(code) ? code : undefined,
    message: '',
    stack: trace.match(/^ +at .*$/gm)?.join('\n') ?? '',
  };
}

/**
 * Builds logger options that write only `ALLOWED_FIELDS`. Free-text messages are discarded, since
 * libraries put URLs and input in them: log `{ event: 'name' }` instead.
 */
export function createLoggerOptions(
  level: string,
  stream: LogStream,
): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    serializers: { err: serializeError },
    hooks: {
      logMethod([entry]: unknown[], writeEntry) {
        const fields = selectAllowedFields(entry);
        // Without a message argument, pino would use the message of `err`.
        if (Object.keys(fields).length > 0) writeEntry.call(this, fields, '');
      },
    },
  };
}

/** Logs a finished request by its route pattern, never its URL. */
export async function logResponse(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info({
    event: 'request',
    method: request.method,
    route: request.routeOptions.url,
    statusCode: reply.statusCode,
    durationMs: Math.round(reply.elapsedTime),
  });
}
