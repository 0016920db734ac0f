import type { BackupErrorCode } from '@habit/core';
import { HttpError } from '../http/http-error';

const STATUS_CODES: Record<BackupErrorCode, number> = {
  authorization_denied: 403,
  authorization_expired: 410,
  token_rejected: 401,
  access_denied: 403,
  repository_not_found: 404,
  repository_public: 403,
  repository_read_only: 403,
  path_conflict: 409,
  version_conflict: 409,
  write_rejected: 422,
  storage_full: 403,
  file_too_large: 413,
  provider_rate_limited: 429,
  provider_not_configured: 404,
  provider_misconfigured: 502,
  provider_unreachable: 502,
};

/** A failed provider operation. `message` must hold no token, path or content. */
export class BackupError extends HttpError {
  override name = 'BackupError';

  constructor(errorCode: BackupErrorCode, message: string, retryAfterSeconds?: number) {
    super(STATUS_CODES[errorCode], errorCode, message, { retryAfterSeconds });
  }
}

export function createVersionConflictError(): BackupError {
  return new BackupError('version_conflict', 'The remote file does not have body.expectedVersion');
}
