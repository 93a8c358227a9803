import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../common/services/ai';

export function createNetwork(): Network {
  // Left alone, NetInfo on iOS polls a Google address from its first use.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // Without that poll `isInternetReachable` is always false on iOS. A state
    // that is not known yet must not disable anything.
    watch: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
}
