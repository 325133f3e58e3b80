import { addEventListener, configure } from '@react-native-community/netinfo';

// On iOS, NetInfo would otherwise request a Google URL every minute for `isInternetReachable`, which is not used.
configure({ reachabilityShouldRun: () => false });

export const networkService = {
  /** Calls `listener(hasNetwork)` now and on each change. An unknown state counts as connected. */
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
