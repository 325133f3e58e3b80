import { createStore } from 'zustand/vanilla';

import { PROFILE_KEY } from './queries';

/**
 * The app is online when the phone has a network and Firestore answers on it. The profile listener is the probe,
 * because it is open for the whole session.
 */
export function createConnectionStore({ network, queryStore }) {
  const store = createStore(() => ({ isOnline: true }));
  let hasNetwork = true;

  function updateConnection() {
    const isOnline = hasNetwork && !queryStore.getState().results[PROFILE_KEY]?.isDisconnected;
    if (isOnline !== store.getState().isOnline) {
      store.setState({ isOnline });
    }
  }

  const unsubscribeFromQueries = queryStore.subscribe(updateConnection);
  const unsubscribeFromNetwork = network.subscribe((isConnected) => {
    hasNetwork = isConnected;
    updateConnection();
  });

  return {
    ...store,
    stopMonitoring() {
      unsubscribeFromQueries();
      unsubscribeFromNetwork();
    },
  };
}
