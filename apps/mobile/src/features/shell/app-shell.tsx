import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen } from 'expo-router';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { StoreProvider, useStoreState } from '../../store';
import { ToastProvider, useAreFontsSettled } from '../../ui';
import { AccountProvider } from '../account/account-provider';
import { ConversationProvider } from '../assistant/conversation-provider';
import { BackupProvider } from '../backup/backup-provider';
import { CrashBoundary } from '../recovery/crash-boundary';
import { RecoveryScreen } from '../recovery/recovery-screen';
import { ReminderProvider } from '../reminder/reminder-provider';
import { AppTheme } from './app-theme';
import { RouteStack } from './route-stack';

/** Each feature shows its own failures, so requests neither retry nor wait for a connection. */
function createQueryClient(): QueryClient {
  const options = { retry: false, networkMode: 'always', gcTime: 0 } as const;
  return new QueryClient({ defaultOptions: { queries: options, mutations: options } });
}

/** Nothing that reads the data mounts while it is unreadable, so no backup can copy an empty store. */
function AppContent() {
  const hasLoadFailure = useStoreState((state) => state.loadFailure !== null);
  if (hasLoadFailure) return <RecoveryScreen />;
  return (
    <ReminderProvider>
      <AccountProvider>
        <BackupProvider>
          <ConversationProvider>
            <RouteStack />
          </ConversationProvider>
        </BackupProvider>
      </AccountProvider>
    </ReminderProvider>
  );
}

export function AppShell() {
  const [queryClient] = useState(createQueryClient);
  const areFontsSettled = useAreFontsSettled();

  useEffect(() => {
    if (areFontsSettled) void SplashScreen.hideAsync();
  }, [areFontsSettled]);

  if (!areFontsSettled) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ToastProvider>
            <StoreProvider>
              <AppTheme>
                <CrashBoundary>
                  <AppContent />
                </CrashBoundary>
              </AppTheme>
            </StoreProvider>
          </ToastProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
