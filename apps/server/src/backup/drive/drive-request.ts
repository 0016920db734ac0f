import * as z from 'zod';
import type { DriveConfig } from '../backup-config';
import { BackupError } from '../backup-error';
import {
  createRateLimitError,
  createUnexpectedStatusError,
  fetchFromProvider,
  readJsonBody,
} from '../provider-http';

interface DriveRequestOptions {
  method?: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: string;
}

/** Sends a request to `path` on the Drive API. Rejects with a `BackupError` unless it succeeds. */
export type DriveRequest = (path: string, options: DriveRequestOptions) => Promise<Response>;

export const JSON_CONTENT_TYPE = 'application/json; charset=UTF-8';

const RATE_LIMIT_REASONS = ['rateLimitExceeded', 'userRateLimitExceeded', 'dailyLimitExceeded'];

const errorReasonsSchema = z
  .object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) })
  .transform(({ error }) => error.errors.map(({ reason }) => reason))
  .catch([]);

async function createDriveError(response: Response): Promise<BackupError> {
  const { status, headers } = response;
  const reasons = errorReasonsSchema.parse(await readJsonBody(response));
  if (status === 429 || reasons.some((reason) => RATE_LIMIT_REASONS.includes(reason))) {
    return createRateLimitError(Number(headers.get('retry-after')));
  }
  if (reasons.includes('storageQuotaExceeded')) {
    return new BackupError('storage_full', 'The Drive storage quota is exhausted');
  }
  if (reasons.includes('accessNotConfigured')) {
    return new BackupError('provider_misconfigured', 'The Google project has not enabled Drive');
  }
  if (status === 401) return new BackupError('token_rejected', 'Google rejected the access token');
  if (status === 403) return new BackupError('access_denied', 'Drive denied the operation');
  if (status === 404) {
    return new BackupError('version_conflict', 'The file or directory was deleted meanwhile');
  }
  return createUnexpectedStatusError(status);
}

export function createDriveRequest(config: DriveConfig, accessToken: string): DriveRequest {
  return async (path, { query, headers, ...init }) => {
    const url = `${config.apiUrl}${path}?${new URLSearchParams(query).toString()}`;
    const response = await fetchFromProvider(url, {
      ...init,
      headers: { ...headers, authorization: `Bearer ${accessToken}` },
    });
    if (!response.ok) throw await createDriveError(response);
    return response;
  };
}
