import { useRouter } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import { ListRow } from '../../ui';
import { useAccount } from './use-account';

/** The row in Settings that leads to signing in, or to the account. */
export function AccountRow() {
  const router = useRouter();
  const { status, user } = useAccount();

  if (status === 'signedOut') {
    return (
      <ListRow
        icon={UserRound}
        label="Sign in"
        description="For the assistant and miss patterns"
        onPress={() => router.navigate('/sign-in')}
      />
    );
  }
  return (
    <ListRow
      icon={UserRound}
      label="Account"
      description={status === 'expired' ? 'Your session has ended. Sign in again.' : user?.email}
      onPress={() => router.navigate('/account')}
    />
  );
}
