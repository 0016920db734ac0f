import { useIsOnline } from '../../services';
import { useAccount } from '../account/use-account';

/** Returns `signedIn` when a request can be sent. Being offline takes precedence over the rest. */
export function useAssistantAvailability() {
  const isOnline = useIsOnline();
  const { status } = useAccount();
  return isOnline ? status : 'offline';
}
