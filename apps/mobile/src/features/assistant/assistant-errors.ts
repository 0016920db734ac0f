import { ApiError } from '../../services';

export const OFFLINE_TITLE = 'Assistant needs a connection';

/** Returns the user's wording for a failed chat or analysis request. */
export function describeAssistantError(error: unknown): { title: string; message: string } {
  const { kind, statusCode = 0 } = error instanceof ApiError ? error : { kind: undefined };
  if (statusCode === 429) {
    return { title: 'Assistant busy, try again', message: 'Give it a minute to catch up.' };
  }
  if (kind === 'timeout' || statusCode === 504) {
    return {
      title: 'The assistant took too long',
      message: 'Check your connection and try again.',
    };
  }
  if (kind === 'offline') {
    return {
      title: 'Couldn’t reach the assistant',
      message: 'Check your connection and try again.',
    };
  }
  if (statusCode >= 500) {
    return {
      title: 'The assistant isn’t available',
      message: 'Something went wrong on our side. Try again in a little while.',
    };
  }
  return { title: 'The assistant didn’t finish', message: 'Try again when you’re ready.' };
}
