import { createStore } from 'zustand';
import type { Clock, SecureStorage } from '../../services';
import { hasErrorCode } from './account-errors';
import type { AuthService } from './auth-service';
import type { CodeRequest } from './code-request';
import { readStoredAccount, writeStoredAccount, type StoredAccount } from './stored-account';

interface AccountState {
  isLoaded: boolean;
  account: StoredAccount | null;
  /** Outlives a successful sign-in, because the code screen is still visible while it closes. */
  codeRequest: CodeRequest | null;
}

interface AccountStoreDependencies {
  authService: AuthService;
  secureStorage: SecureStorage;
  clock: Pick<Clock, 'getTimestamp'>;
}

export type AccountStore = ReturnType<typeof createAccountStore>;

/** Holds who is signed in. It has no access to the user's habits. */
export function createAccountStore({
  authService,
  secureStorage,
  clock,
}: AccountStoreDependencies) {
  const state = createStore<AccountState>(() => ({
    isLoaded: false,
    account: null,
    codeRequest: null,
  }));

  async function loadAccount(): Promise<void> {
    state.setState({ account: await readStoredAccount(secureStorage), isLoaded: true });
  }

  /** For a session that the server has ended. A stale keychain item only causes another 401. */
  async function endSession(account: StoredAccount | null): Promise<void> {
    state.setState({ account, codeRequest: null });
    await writeStoredAccount(secureStorage, account).catch(() => {});
  }

  async function requestCode(email: string): Promise<void> {
    await authService.requestCode(email);
    state.setState({ codeRequest: { email, sentAt: clock.getTimestamp(), wrongAttemptCount: 0 } });
  }

  async function verifyCode(codeRequest: CodeRequest, code: string): Promise<void> {
    try {
      const account = await authService.verifyCode(codeRequest.email, code);
      await writeStoredAccount(secureStorage, account);
      state.setState({ account });
    } catch (error) {
      if (hasErrorCode(error, 'invalid_code') && state.getState().codeRequest === codeRequest) {
        const wrongAttemptCount = codeRequest.wrongAttemptCount + 1;
        state.setState({ codeRequest: { ...codeRequest, wrongAttemptCount } });
      }
      throw error;
    }
  }

  /** Ignores a `sessionToken` that is no longer current, such as one from a slow request. */
  async function expireSession(sessionToken: string): Promise<void> {
    const { account } = state.getState();
    if (account?.sessionToken === sessionToken) await endSession({ user: account.user });
  }

  /** Works offline: the token's only copy is erased, and the server expires it if not revoked. */
  async function signOut(): Promise<void> {
    const sessionToken = state.getState().account?.sessionToken;
    await writeStoredAccount(secureStorage, null);
    state.setState({ account: null, codeRequest: null });
    if (sessionToken !== undefined) void authService.revokeSession(sessionToken).catch(() => {});
  }

  async function deleteAccount(sessionToken: string): Promise<void> {
    try {
      await authService.deleteAccount(sessionToken);
    } catch (error) {
      if (hasErrorCode(error, 'invalid_session')) await expireSession(sessionToken);
      throw error;
    }
    await endSession(null);
  }

  return { state, loadAccount, requestCode, verifyCode, expireSession, signOut, deleteAccount };
}
