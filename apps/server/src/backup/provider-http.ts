import { MAX_FILE_BYTES, type ProviderTokens } from '@habit/core';
import * as z from 'zod';
import { BackupError } from './backup-error';

const REQUEST_TIMEOUT_MS = 60_000;
const DEFAULT_RETRY_AFTER_SECONDS = 60;

export const oauthErrorSchema = z.object({ error: z.string() });
const oauthTokensSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string().optional(),
});

export function createUnreachableError(message: string): BackupError {
  return new BackupError('provider_unreachable', message);
}

/** `fetch` with a timeout. It follows no redirect, so a request reaches only the host in `url`. */
export async function fetchFromProvider(url: string | URL, init: RequestInit): Promise<Response> {
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    return await fetch(url, { ...init, redirect: 'manual', signal });
  } catch {
    throw createUnreachableError('The request to the provider failed or timed out');
  }
}

export function createUnexpectedStatusError(status: number): BackupError {
  return createUnreachableError(`The provider responded with status ${status}`);
}

export function createRateLimitError(retryAfterSeconds: number): BackupError {
  return new BackupError(
    'provider_rate_limited',
    'The rate limit of the provider is exhausted',
    retryAfterSeconds > 0 ? Math.ceil(retryAfterSeconds) : DEFAULT_RETRY_AFTER_SECONDS,
  );
}

/** Validates a provider's response. Zod's error is dropped because it can quote `body`. */
export function parseProviderBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw createUnreachableError('The provider sent an unexpected body');
  return result.data;
}

export function parseOauthTokens(body: unknown): ProviderTokens {
  const tokens = parseProviderBody(oauthTokensSchema, body);
  return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token ?? null };
}

/** Resolves with null when the body of `response` is not JSON. */
export function readJsonBody(response: Response): Promise<unknown> {
  return response.json().catch(() => null);
}

export function assertTransferSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new BackupError('file_too_large', `The file exceeds ${MAX_FILE_BYTES} bytes`);
  }
}

/** Reads a download as UTF-8, keeping a byte order mark so that a copy is identical. */
export async function readFileBody(response: Response): Promise<string> {
  try {
    return Buffer.from(await response.arrayBuffer()).toString();
  } catch {
    throw createUnreachableError('The download from the provider was interrupted');
  }
}
