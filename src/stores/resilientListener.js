import { getBackoffDelay } from '../utils/backoff';

/** Subscribes to `query`, and subscribes again with backoff after each error. Returns the unsubscribe function. */
export function subscribeWithRetry(database, query, { onRecords, onDisconnect, onError }) {
  let failureCount = 0;
  let retryTimer;
  let unsubscribe;

  function startListener() {
    unsubscribe = database.subscribeToQuery(query, {
      onDisconnect,
      onRecords(records) {
        failureCount = 0;
        onRecords(records);
      },
      onError(error) {
        failureCount += 1;
        retryTimer = setTimeout(startListener, getBackoffDelay(failureCount));
        onError(error);
      },
    });
  }

  startListener();
  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
