import { createStore } from 'zustand/vanilla';

import { resolveQueryPath } from './queries';
import { subscribeWithRetry } from './resilientListener';
import { logFailure } from '../utils/logFailure';

/**
 * Holds the result of each live query, by `query.key`. A result is first restored from `cache`, and then replaced by
 * each server snapshot.
 *
 * A result is `{ path, records, updatedAt, hasMore, isRestored, isLive, isDisconnected, errorCode }`.
 */
export function createQueryStore({ database, cache, userId }) {
  const store = createStore(() => ({ results: {} }));
  const listenersByKey = new Map();
  const isActive = (key) => listenersByKey.has(key);
  let isStopped = false;

  function updateResult(key, changes) {
    store.setState(({ results }) => ({ results: { ...results, [key]: { ...results[key], ...changes } } }));
  }

  async function restoreResult({ key, path }) {
    if (store.getState().results[key]?.isRestored) {
      return;
    }
    const cachedResult = await cache.readEntry(key).catch(logFailure('Cache read'));
    const hasServerRecords = store.getState().results[key]?.records !== undefined;
    updateResult(key, { ...(hasServerRecords ? null : cachedResult), path, isRestored: true });
  }

  function restartListener(listener) {
    const { key, path, pageSize } = listener.query;
    const recordLimit = pageSize * listener.pageCount;
    listener.unsubscribe?.();
    listener.unsubscribe = subscribeWithRetry(
      database,
      { ...resolveQueryPath(listener.query, userId), pageSize: recordLimit },
      {
        onRecords(records) {
          const result = { records, updatedAt: Date.now(), hasMore: records.length === recordLimit };
          listener.loadedPageCount = listener.pageCount;
          cache.writeEntry(key, result, isActive).catch(logFailure('Cache write'));
          updateResult(key, { ...result, path, isLive: true, isDisconnected: false, errorCode: null });
        },
        onDisconnect: () => updateResult(key, { isLive: false, isDisconnected: true }),
        onError: (error) => updateResult(key, { isLive: false, errorCode: error.code }),
      },
    );
  }

  function releaseListener(listener) {
    listener.subscriberCount -= 1;
    if (listener.subscriberCount === 0 && !isStopped) {
      listener.unsubscribe();
      listenersByKey.delete(listener.query.key);
      updateResult(listener.query.key, { isLive: false, errorCode: null });
    }
  }

  return {
    ...store,

    /** Keeps `query` live until the returned function is called. Subscribers with one key share a listener. */
    retainQuery(query) {
      if (isStopped) {
        return () => {};
      }
      if (!isActive(query.key)) {
        listenersByKey.set(query.key, { query, subscriberCount: 0, pageCount: 1, loadedPageCount: 0 });
        restoreResult(query);
        restartListener(listenersByKey.get(query.key));
      }
      const listener = listenersByKey.get(query.key);
      listener.subscriberCount += 1;
      return () => releaseListener(listener);
    },

    loadNextPage(key) {
      const listener = listenersByKey.get(key);
      if (listener && listener.loadedPageCount === listener.pageCount && store.getState().results[key].hasMore) {
        listener.pageCount += 1;
        restartListener(listener);
      }
    },

    retryQuery(key) {
      if (isActive(key)) {
        updateResult(key, { errorCode: null });
        restartListener(listenersByKey.get(key));
      }
    },

    stopListeners() {
      isStopped = true;
      listenersByKey.forEach((listener) => listener.unsubscribe());
      listenersByKey.clear();
    },
  };
}

/** Returns the most recent loaded result under `path` that holds the record `id`, or undefined. */
export function findResultWithRecord({ results }, path, id) {
  return Object.values(results)
    .filter((result) => result.path === path && result.records?.some((record) => record.id === id))
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}
