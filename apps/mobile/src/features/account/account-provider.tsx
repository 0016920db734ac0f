import { useEffect, useState, type ReactNode } from 'react';
import { createRequiredContext, useApiClient, useServices } from '../../services';
import { createAccountStore, type AccountStore } from './account-store';
import { createAuthService } from './auth-service';

const [AccountContext, useAccountStore] = createRequiredContext<AccountStore>('AccountContext');

export { useAccountStore };

export function AccountProvider({ children }: { children: ReactNode }) {
  const { secureStorage, clock } = useServices();
  const apiClient = useApiClient();
  const [store] = useState(() =>
    createAccountStore({
      authService: createAuthService(apiClient),
      secureStorage,
      clock,
    }),
  );
  useEffect(() => {
    void store.loadAccount();
  }, [store]);
  return <AccountContext value={store}>{children}</AccountContext>;
}
