import { disableNetwork, enableNetwork } from 'firebase/firestore';

/** A network service with a switch that also disconnects `firestore`, as airplane mode would. */
export function createFakeNetwork(firestore) {
  const listeners = new Set();
  let isConnected = true;

  return {
    isConnected: () => isConnected,

    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },

    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      listeners.forEach((listener) => listener(isConnected));
      return isConnected ? enableNetwork(firestore) : disableNetwork(firestore);
    },
  };
}
