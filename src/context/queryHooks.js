import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useSession, useSessionState } from './SessionContext';
import { createRecordQuery, PROFILE_KEY } from '../stores/queries';
import { findResultWithRecord } from '../stores/queryStore';

const NO_RECORDS = [];

/** Before sign-in no listener can probe the server, so only the phone's network counts. */
export function useIsOnline() {
  const { session, networkStore } = useSessionState();
  return useStore(session?.connectionStore ?? networkStore, (state) => state.isOnline);
}

function getResultStatus(result, isOnline) {
  if (result?.records) {
    return 'ready';
  }
  if (result?.errorCode) {
    return 'error';
  }
  return result?.isRestored && !isOnline ? 'offline' : 'loading';
}

/**
 * Keeps `query` live while the component is mounted; null skips it. `status` is "ready" when there are cached or
 * server records to show, and otherwise "loading", "error" or "offline".
 */
export function useQuery(query) {
  const { queryStore } = useSession();
  const isOnline = useIsOnline();
  const result = useStore(queryStore, (state) => query && state.results[query.key]);

  // Callers build a new query object on each render, so the effect depends on its contents.
  const serializedQuery = query && JSON.stringify(query);
  useEffect(
    () => (serializedQuery ? queryStore.retainQuery(JSON.parse(serializedQuery)) : undefined),
    [queryStore, serializedQuery],
  );

  return {
    records: result?.records ?? NO_RECORDS,
    status: getResultStatus(result, isOnline),
    isLive: result?.isLive ?? false,
    hasMore: result?.hasMore ?? false,
    updatedAt: result?.updatedAt,
    loadNextPage: () => queryStore.loadNextPage(query.key),
    retryQuery: () => queryStore.retryQuery(query.key),
  };
}

/**
 * Keeps one record live. Until its own listener answers, the newest copy in any loaded list is used. `status` is as
 * in `useQuery`, or "missing" when the server has no such record.
 */
export function useRecord(path, id, { isRootPath } = {}) {
  const result = useQuery(id ? { ...createRecordQuery(path, id), isRootPath } : null);
  const isOnline = useIsOnline();
  const newestResult = useStore(useSession().queryStore, (state) => findResultWithRecord(state, path, id));
  const { records, updatedAt } = result.isLive ? result : (newestResult ?? result);
  const record = records.find((candidate) => candidate.id === id) ?? null;

  if (record) {
    return { ...result, record, updatedAt, status: 'ready' };
  }
  if (result.status !== 'ready') {
    return { ...result, record };
  }
  // A cached absence may be outdated, so it is not reported while the server can still answer.
  return { ...result, record, status: result.isLive || !isOnline ? 'missing' : 'loading' };
}

/** Returns the user document. Screens mount only after it has loaded. */
export function useProfile() {
  return useStore(useSession().queryStore, (state) => state.results[PROFILE_KEY]?.records?.[0]);
}

export function useHasRole(role) {
  return useProfile().roles.includes(role);
}
