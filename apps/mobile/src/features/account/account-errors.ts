import { formatCount } from '@habit/core';
import { ApiError } from '../../services/api-client';

export interface ErrorDescription {
  title: string;
  message: string;
}

export const OFFLINE_DESCRIPTION: ErrorDescription = {
  title: 'You’re offline',
  message: 'Connect to the internet, then try again. Your board still works.',
};

export function hasErrorCode(error: unknown, errorCode: string): boolean {
  return error instanceof ApiError && error.errorCode === errorCode;
}

function formatRetryDelay(retryAfterSeconds: number | undefined): string {
  if (retryAfterSeconds === undefined) return 'later';
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount <= 60
    ? `in ${formatCount(minuteCount, 'minute')}`
    : `in ${formatCount(Math.ceil(minuteCount / 60), 'hour')}`;
}

/** Describes a failed account action. Any `error` other than `ApiError` comes from the keychain. */
export function describeAccountError(error: unknown): ErrorDescription {
  if (!(error instanceof ApiError)) {
    return {
      title: 'This phone couldn’t save the change',
      message: 'Its secure storage isn’t responding. Restart the app, then try again.',
    };
  }
  if (error.statusCode === 429) {
    return {
      title: 'Too many attempts',
      message: `To keep your account safe, please try again ${formatRetryDelay(error.retryAfterSeconds)}.`,
    };
  }
  if (error.errorCode === 'undeliverable_email') {
    return {
      title: 'That address can’t receive email',
      message: 'Check the spelling, or use another address.',
    };
  }
  if (error.errorCode === 'mail_unavailable') {
    return {
      title: 'We couldn’t send the email',
      message: 'The problem is on our side. Please try again in a few minutes.',
    };
  }
  return {
    title: 'We can’t reach the server',
    message: 'Please try again in a few minutes. Your board still works.',
  };
}
