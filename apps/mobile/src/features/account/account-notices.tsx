import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useIsOnline } from '../../services';
import { Notice } from '../../ui';
import { describeAccountError, OFFLINE_DESCRIPTION } from './account-errors';

export function PrivacyNotice() {
  return (
    <Notice
      icon={Lock}
      message="Your account holds only your email address. Your habits stay on this phone."
    />
  );
}

/** Shows that the phone is offline, or else the `error` of the latest request, if any. */
export function RequestNotice({ error }: { error: Error | null }) {
  const isOnline = useIsOnline();

  if (!isOnline) return <Notice icon={WifiOff} {...OFFLINE_DESCRIPTION} />;
  return error && <Notice tone="error" {...describeAccountError(error)} />;
}
