import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../services';

export function createNetwork(): Network {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
