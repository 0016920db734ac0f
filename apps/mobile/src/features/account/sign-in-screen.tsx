import { Redirect } from 'expo-router';
import { EmailScreen } from './email-screen';
import { useAccount } from './use-account';

/** Starts signing in once the keychain has been read. A signed-in user sees the account instead. */
export function SignInScreen() {
  const { status, user } = useAccount();
  if (status === 'loading') return null;
  if (status === 'signedIn') return <Redirect href="/account" />;
  return <EmailScreen initialEmail={user?.email} />;
}
