import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  EmptyState,
  ListRow,
  ListSection,
  radius,
  Screen,
  spacing,
  Text,
  useTheme,
  useToast,
} from '../../ui';
import { describeAccountError } from './account-errors';
import { PrivacyNotice } from './account-notices';
import { useAccountStore } from './account-provider';
import { DeleteAccountDialog } from './delete-account-dialog';
import { formatEmail } from './format-email';
import { useAccount } from './use-account';

function useSignOut() {
  const store = useAccountStore();
  const { showToast } = useToast();
  return useMutation({
    mutationFn: store.signOut,
    onSuccess: () => showToast({ message: 'Signed out. Your habits are still here.' }),
    onError: (error) =>
      showToast({
        tone: 'error',
        message: `Couldn’t sign out. ${describeAccountError(error).message}`,
      }),
  }).mutate;
}

function SignedInAccount({ email, sessionToken }: { email: string; sessionToken: string }) {
  const { colors } = useTheme();
  const signOut = useSignOut();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  return (
    <>
      <View style={styles.identity}>
        <View aria-hidden style={[styles.avatar, { backgroundColor: colors.primary }]}>
          <Text variant="largeTitle" color="onPrimary" maxFontSizeMultiplier={1}>
            {email.charAt(0).toUpperCase()}
          </Text>
        </View>
        <Text color="textSecondary">Signed in as</Text>
        <Text variant="headline" align="center" maxFontSizeMultiplier={1.6} style={styles.email}>
          {formatEmail(email)}
        </Text>
      </View>
      <PrivacyNotice />
      <ListSection footer="Signing out or deleting your account never changes your board.">
        <ListRow icon={LogOut} label="Sign out" accessory={null} onPress={signOut} />
        <ListRow
          icon={Trash}
          label="Delete account"
          isDanger
          accessory={null}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ListSection>
      {isConfirmingDeletion && (
        <DeleteAccountDialog
          sessionToken={sessionToken}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
}

export function AccountScreen() {
  const router = useRouter();
  const account = useAccount();
  const signOut = useSignOut();
  const openSignIn = () => router.navigate('/sign-in');

  return (
    <Screen title="Account">
      {account.status === 'signedIn' && (
        <SignedInAccount email={account.user.email} sessionToken={account.sessionToken} />
      )}
      {account.status === 'expired' && (
        <EmptyState
          icon={Clock}
          title="Your session has ended"
          message={`Sign in again as ${account.user.email} to use the assistant. Your board is just as you left it.`}
        >
          <Button label="Sign in again" onPress={openSignIn} />
          <Button label="Sign out" variant="plain" onPress={signOut} />
        </EmptyState>
      )}
      {account.status === 'signedOut' && (
        <EmptyState
          icon={UserRound}
          title="You’re signed out"
          message="An account adds the assistant and miss patterns. Everything else works without one."
        >
          <Button label="Sign in" onPress={openSignIn} />
        </EmptyState>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.lg, paddingBottom: spacing.xl },
  avatar: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.pill,
  },
  email: { alignSelf: 'stretch' },
});
