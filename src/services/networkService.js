import { addEventListener } from '@react-native-community/netinfo';

export const networkService = {
  /** Calls `listener(hasNetwork)` now and on each change. An unknown state counts as connected. */
  subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
