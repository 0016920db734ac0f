import { errorResponseSchema } from '@habit/core';
import type * as z from 'zod';

const DEFAULT_TIMEOUT_MS = 15_000;

/** `offline` means that no complete response arrived: the network or the server is down. */
type ApiErrorKind = 'offline' | 'timeout' | 'cancelled' | 'status' | 'invalidResponse';

interface ApiErrorDetails {
  statusCode?: number;
  errorCode?: string;
  retryAfterSeconds?: number;
}

/** A failed request. It never holds a request or response body. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly statusCode: number | undefined;
  /** Undefined when the body is not the server's, such as a proxy's error page. */
  readonly errorCode: string | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(kind: ApiErrorKind, details: ApiErrorDetails = {}) {
    super(`API request failed: ${[kind, details.statusCode, details.errorCode].join(' ').trim()}`);
    this.kind = kind;
    this.statusCode = details.statusCode;
    this.errorCode = details.errorCode;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'DELETE';
  /** Starts with a slash. */
  path: string;
  body?: unknown;
  /** The account's session token, or a backup provider's access token. */
  bearerToken?: string;
  /** Covers the whole exchange, the response body included. */
  timeoutMs?: number;
  signal?: AbortSignal;
  /** `z.void()` for a response without a body. */
  responseSchema: z.ZodType<Result>;
}

export interface ApiClient {
  /** The server's address, without a trailing slash. */
  baseUrl: string;
  /** Sends one request, without retrying. Rejects with `ApiError`. */
  sendRequest<Result>(request: ApiRequest<Result>): Promise<Result>;
}

interface ApiClientOptions {
  /** Without a trailing slash, as `parseServerUrl` returns it. */
  baseUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
}

/**
 * Returns `text` itself when it is not JSON, which no response schema accepts. Throws when
 * `response` declares JSON, because `text` was then truncated.
 */
function parseBody(response: Response, text: string): unknown {
  if (text === '') return undefined;
  try {
    return JSON.parse(text);
  } catch (error) {
    if (response.headers.get('content-type')?.startsWith('application/json')) throw error;
    return text;
  }
}

function createStatusError(response: Response, body: unknown): ApiError {
  return new ApiError('status', {
    statusCode: response.status,
    errorCode: errorResponseSchema.safeParse(body).data?.errorCode,
    retryAfterSeconds: Number(response.headers.get('retry-after')) || undefined,
  });
}

/** Creates the HTTP client that every backend service of the app uses. */
export function createApiClient({ baseUrl, fetch }: ApiClientOptions): ApiClient {
  async function fetchResponse(request: ApiRequest<unknown>) {
    const { method, path, body, bearerToken, timeoutMs = DEFAULT_TIMEOUT_MS, signal } = request;
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(baseUrl + path, {
        method,
        body: JSON.stringify(body),
        headers: {
          ...(body !== undefined && { 'content-type': 'application/json' }),
          ...(bearerToken !== undefined && { authorization: `Bearer ${bearerToken}` }),
        },
        signal: controller.signal,
      });
      // On Android, `text()` resolves with a partial body after an abort or a lost connection.
      const text = await response.text();
      if (controller.signal.aborted) throw new Error('the request was aborted during its body');
      return { response, body: parseBody(response, text) };
    } catch {
      // expo/fetch rejects an aborted request like any other, so the signals give the reason.
      if (signal?.aborted) throw new ApiError('cancelled');
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'offline');
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return {
    baseUrl,
    async sendRequest(request) {
      const { response, body } = await fetchResponse(request);
      if (!response.ok) throw createStatusError(response, body);

      const result = request.responseSchema.safeParse(body);
      if (!result.success) throw new ApiError('invalidResponse', { statusCode: response.status });
      return result.data;
    },
  };
}
