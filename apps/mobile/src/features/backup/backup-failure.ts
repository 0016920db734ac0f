import {
  backupErrorCodeSchema,
  FileError,
  formatCount,
  MAX_FILE_MEGABYTES,
  type BackupErrorCode,
  type BackupProvider,
} from '@habit/core';
import { ApiError } from '../../services/api-client';
import { PROVIDER_NAMES } from './backup-labels';
import { getErrorCode, isConnectionError } from './target/backup-error';

/** A failure in the user's words. */
export interface BackupFailure {
  title: string;
  detail: string;
  /** What resolves it. Omitted when that is a step outside the app, which `detail` describes. */
  remedy?: 'wait' | 'relink' | 'chooseRepository' | 'chooseDirectory';
}

export const OFFLINE_FAILURE: BackupFailure = {
  title: 'You’re offline',
  detail: 'Connect to the internet, then try again.',
  remedy: 'wait',
};

function formatRetryAdvice(error: unknown): string {
  const seconds = error instanceof ApiError ? error.retryAfterSeconds : undefined;
  return `Try again in ${formatCount(Math.ceil((seconds ?? 60) / 60), 'minute')}.`;
}

function getFailuresByCode(name: string, error: unknown): Record<BackupErrorCode, BackupFailure> {
  return {
    provider_not_configured: {
      title: `${name} is unavailable`,
      detail: 'It isn’t set up on the app’s server. You can still export a copy from Settings.',
    },
    provider_misconfigured: {
      title: `${name} turned the app away`,
      detail: 'The app’s server isn’t set up correctly for it. Try again later.',
    },
    provider_unreachable: {
      title: `${name} isn’t responding`,
      detail: 'Your habits are safe on this phone. Try again in a little while.',
      remedy: 'wait',
    },
    provider_rate_limited: {
      title: `${name} is limiting requests`,
      detail: formatRetryAdvice(error),
      remedy: 'wait',
    },
    authorization_denied: {
      title: 'Access wasn’t granted',
      detail: `To keep backups in ${name}, try again and approve the request.`,
    },
    authorization_expired: {
      title: 'The request expired',
      detail: 'Try again to start a new one.',
    },
    token_rejected: {
      title: `${name} access has ended`,
      detail: 'Link it again to carry on. Your backup is still there.',
      remedy: 'relink',
    },
    access_denied: {
      title: `${name} refused access`,
      detail: 'Check that the app is still allowed to change your files, then link it again.',
      remedy: 'relink',
    },
    repository_not_found: {
      title: 'Can’t find the repository',
      detail: 'It may have been renamed or deleted, or the app may have lost access to it.',
      remedy: 'chooseRepository',
    },
    repository_public: {
      title: 'This repository is public',
      detail: 'Nothing was written, as anyone could read it. Make it private, or choose another.',
      remedy: 'chooseRepository',
    },
    repository_read_only: {
      title: 'This repository is read-only',
      detail: 'It’s archived, or you can no longer write to it.',
      remedy: 'chooseRepository',
    },
    path_conflict: {
      title: 'Something else has that name',
      detail: 'The folder holds another item where the file should go.',
      remedy: 'chooseDirectory',
    },
    version_conflict: {
      title: 'The file changed while saving',
      detail: 'Another device may be writing to it. Try again in a moment.',
      remedy: 'wait',
    },
    write_rejected: {
      title: `${name} refused the change`,
      detail: 'A rule may protect the default branch, or a file may have the folder’s name.',
      remedy: 'chooseRepository',
    },
    storage_full: {
      title: `Your ${name} is full`,
      detail: 'Free up some space there, then try again.',
    },
    file_too_large: {
      title: 'File too large',
      detail: `Backups can be up to ${MAX_FILE_MEGABYTES} MB.`,
    },
  };
}

/** Describes a failure that did not come from a provider. */
export function describeRequestFailure(error: unknown): BackupFailure {
  if (isConnectionError(error)) {
    return {
      title: 'Can’t reach the server',
      detail: 'Check your connection, then try again.',
      remedy: 'wait',
    };
  }
  if (getErrorCode(error) === 'rate_limited') {
    return { title: 'Too many requests for now', detail: formatRetryAdvice(error), remedy: 'wait' };
  }
  return {
    title: error instanceof ApiError ? 'The server had a problem' : 'Something went wrong',
    detail: 'Your habits are safe on this phone. Try again in a little while.',
    remedy: 'wait',
  };
}

export function describeFailure(error: unknown, provider: BackupProvider): BackupFailure {
  if (error instanceof FileError) return { title: error.title, detail: error.detail };
  const failuresByCode = getFailuresByCode(PROVIDER_NAMES[provider], error);
  if (getErrorCode(error) === 'body_too_large') return failuresByCode.file_too_large;
  const errorCode = backupErrorCodeSchema.safeParse(getErrorCode(error));
  return errorCode.success ? failuresByCode[errorCode.data] : describeRequestFailure(error);
}
