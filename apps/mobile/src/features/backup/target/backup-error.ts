import type { BackupErrorCode } from '@habit/core';
import { ApiError } from '../../../services/api-client';

/** A failure that the app detects itself, with the code that the server uses for the same cause. */
export class BackupError extends Error {
  override name = 'BackupError';

  constructor(
    readonly errorCode: BackupErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError || error instanceof BackupError ? error.errorCode : undefined;
}

export function hasErrorCode(error: unknown, errorCode: BackupErrorCode): boolean {
  return getErrorCode(error) === errorCode;
}

/** True when the server sent no response, so a write may or may not have happened. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.kind === 'offline' || error.kind === 'timeout');
}
