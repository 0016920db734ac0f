import { ApiError } from '../../services';

export const OFFLINE_TITLE = 'Assistant needs a connection';
export const TIMEOUT_TITLE = 'The assistant took too long';

export const BUSY_DESCRIPTION = {
  title: 'Assistant busy, try again',
  message: 'Give it a minute to catch up.',
};
export const SERVER_FAILURE_DESCRIPTION = {
  title: 'The assistant isn’t available',
  message: 'Something went wrong on our side. Try again in a little while.',
};
export const EXPIRED_SESSION_DESCRIPTION = {
  title: 'Sign in again to carry on',
  message: 'Your session has ended. Your habits are safe on this phone.',
};

/** Returns the user's wording for a failed chat or analysis request. */
export function describeAssistantError(error: unknown): { title: string; message: string } {
  const { kind, statusCode = 0 } = error instanceof ApiError ? error : { kind: undefined };
  if (statusCode === 429) return BUSY_DESCRIPTION;
  if (kind === 'timeout' || statusCode === 504) {
    return { title: TIMEOUT_TITLE, message: 'Check your connection and try again.' };
  }
  if (kind === 'offline') {
    return {
      title: 'Couldn’t reach the assistant',
      message: 'Check your connection and try again.',
    };
  }
  if (statusCode >= 500) return SERVER_FAILURE_DESCRIPTION;
  return { title: 'The assistant didn’t finish', message: 'Try again when you’re ready.' };
}
