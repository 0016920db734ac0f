import { createHash, createHmac, randomBytes, randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH } from '@habit/core';

/** Hashes a guessable `value` with a key, so that a copy of the database cannot be brute-forced. */
export type HashWithSecret = (value: string) => string;

export function createKeyedHash(authSecret: string): HashWithSecret {
  return (value) => createHmac('sha256', authSecret).update(value).digest('base64url');
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** Returns 256 random bits as base64url. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Hashes a `generateToken` result, which is too long to guess and so needs no key. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
