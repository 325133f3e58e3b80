// The Firestore emulator can omit a write from a listener that starts while the write commits. This module keeps the
// app's listener starts and the server's writes apart. It can be removed when the emulator delivers such a write.
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

const unsyncedListeners = new Set();
let runningWriteCount = 0;
let isAppConnected = true;

/** Returns a `write` that starts only when each listener has had a snapshot from the server. */
export function gateWrite(write) {
  return async (...writeArguments) => {
    while (isAppConnected && unsyncedListeners.size > 0) {
      await sleep(POLL_INTERVAL_MS);
    }
    runningWriteCount += 1;
    try {
      return await write(...writeArguments);
    } finally {
      runningWriteCount -= 1;
    }
  };
}

function trackSyncState(handlers) {
  return {
    onRecords(records) {
      unsyncedListeners.delete(handlers);
      handlers.onRecords(records);
    },
    onError(error) {
      unsyncedListeners.delete(handlers);
      handlers.onError(error);
    },
    onDisconnect() {
      unsyncedListeners.add(handlers);
      handlers.onDisconnect();
    },
  };
}

function subscribeAfterWrites(database, query, handlers) {
  let timer;
  let unsubscribe;

  function startListener() {
    if (runningWriteCount > 0) {
      timer = setTimeout(startListener, POLL_INTERVAL_MS);
    } else {
      unsyncedListeners.add(handlers);
      unsubscribe = database.subscribeToQuery(query, trackSyncState(handlers));
    }
  }

  startListener();
  return () => {
    clearTimeout(timer);
    unsyncedListeners.delete(handlers);
    unsubscribe?.();
  };
}

/** Returns the app's backend services, with their listeners and function calls passing through the gate. */
export function gateBackend({ database, functions, ...otherServices }) {
  otherServices.network.subscribe((isConnected) => {
    isAppConnected = isConnected;
  });
  return {
    ...otherServices,
    database: { ...database, subscribeToQuery: (query, handlers) => subscribeAfterWrites(database, query, handlers) },
    functions: { callFunction: gateWrite(functions.callFunction) },
  };
}
