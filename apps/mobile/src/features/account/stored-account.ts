import { accountSessionSchema } from '@habit/core';
import type * as z from 'zod';
import type { SecureStorage } from '../../services';

export const ACCOUNT_SECRET_NAME = 'account';

/** An expired session keeps its user, so that signing in again needs no typing. */
const storedAccountSchema = accountSessionSchema.partial({ sessionToken: true });

export type StoredAccount = z.infer<typeof storedAccountSchema>;

/** Returns null when the keychain item is absent or unreadable. Signing in replaces it. */
export async function readStoredAccount(
  secureStorage: SecureStorage,
): Promise<StoredAccount | null> {
  try {
    const json = await secureStorage.getSecret(ACCOUNT_SECRET_NAME);
    return json === null ? null : storedAccountSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function writeStoredAccount(
  secureStorage: SecureStorage,
  account: StoredAccount | null,
): Promise<void> {
  return account === null
    ? secureStorage.removeSecret(ACCOUNT_SECRET_NAME)
    : secureStorage.setSecret(ACCOUNT_SECRET_NAME, JSON.stringify(account));
}
