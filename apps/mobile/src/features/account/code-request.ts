import { SIGN_IN_CODE_LIFETIME_MINUTES, SIGN_IN_CODE_MAX_ATTEMPTS } from '@habit/core';

const RESEND_DELAY_MS = 30_000;

/**
 * The latest code that this phone asked for. The server refuses wrong, expired and exhausted codes
 * alike, so as to reveal nothing about an address; the app tells them apart from this record.
 */
export interface CodeRequest {
  email: string;
  /** Milliseconds since the epoch. */
  sentAt: number;
  wrongAttemptCount: number;
}

export type CodeStatus = 'usable' | 'expired' | 'exhausted';

export function getCodeStatus(request: CodeRequest, timestamp: number): CodeStatus {
  if (request.wrongAttemptCount >= SIGN_IN_CODE_MAX_ATTEMPTS) return 'exhausted';
  return timestamp - request.sentAt >= SIGN_IN_CODE_LIFETIME_MINUTES * 60_000
    ? 'expired'
    : 'usable';
}

/** Returns the whole seconds until another code may be requested. An unusable code gives 0. */
export function getResendDelaySeconds(request: CodeRequest, timestamp: number): number {
  if (getCodeStatus(request, timestamp) !== 'usable') return 0;
  const elapsedMs = Math.max(0, timestamp - request.sentAt);
  return Math.max(0, Math.ceil((RESEND_DELAY_MS - elapsedMs) / 1000));
}
