import type { AccountUser } from '@habit/core';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccountStore } from './account-provider';

type Session =
  | { status: 'loading' | 'signedOut'; user: null; sessionToken: null }
  | { status: 'expired'; user: AccountUser; sessionToken: null }
  | { status: 'signedIn'; user: AccountUser; sessionToken: string };

type Account = Session & {
  /** Call when the server refuses `sessionToken` with 401. `status` then becomes `expired`. */
  reportExpiredSession: () => void;
};

export function useAccount(): Account {
  const store = useAccountStore();
  const isLoaded = useStore(store.state, (state) => state.isLoaded);
  const account = useStore(store.state, (state) => state.account);

  return useMemo(() => {
    const sessionToken = account?.sessionToken ?? null;
    function reportExpiredSession(): void {
      if (sessionToken !== null) void store.expireSession(sessionToken);
    }

    if (account === null) {
      const status = isLoaded ? 'signedOut' : 'loading';
      return { status, user: null, sessionToken: null, reportExpiredSession };
    }
    return sessionToken === null
      ? { status: 'expired', user: account.user, sessionToken, reportExpiredSession }
      : { status: 'signedIn', user: account.user, sessionToken, reportExpiredSession };
  }, [account, isLoaded, store]);
}
