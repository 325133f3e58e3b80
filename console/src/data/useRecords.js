// Each hook listens to Firestore and returns `{ data, isLoading, isFromCache, error, retry }`.
import { decodeSnapshot } from '@aurelane/domain/storedRecord';
import { doc, limit, onSnapshot, query, queryEqual } from 'firebase/firestore';
import { use, useEffect, useMemo, useState } from 'react';

import { ClientContext } from './contexts';
import { buildPageQuery, PAGE_SIZE } from './queries';

/**
 * Until the server answers, a snapshot holds only what other listeners cached. That partial result is skipped. An
 * empty one arrives only when there is no connection, and must not read as an empty list.
 */
function listenToServer(source, onResult) {
  let hasSynced = false;

  function handleSnapshot(snapshot) {
    hasSynced ||= !snapshot.metadata.fromCache;
    if (hasSynced) {
      onResult({ snapshot });
    } else if (snapshot.empty ?? !snapshot.exists()) {
      onResult({ error: { code: 'unavailable' } });
    }
  }
  return onSnapshot(source, { includeMetadataChanges: true }, handleSnapshot, (error) => onResult({ error }));
}

function useSnapshot(source) {
  const [result, setResult] = useState({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(
    () => listenToServer(source, (nextResult) => setResult({ source, retryCount, ...nextResult })),
    [source, retryCount],
  );

  const isLoading = result.source !== source || result.retryCount !== retryCount;
  const { snapshot, error } = isLoading ? {} : result;
  return {
    snapshot,
    error,
    isLoading,
    isFromCache: snapshot?.metadata.fromCache,
    retry: () => setRetryCount(retryCount + 1),
  };
}

/** Returns the same query object for as long as `buildQuery` builds an equal one. */
function useStableQuery(buildQuery) {
  const nextQuery = buildQuery(use(ClientContext).firestore);
  const [stableQuery, setStableQuery] = useState(nextQuery);
  if (!queryEqual(stableQuery, nextQuery)) {
    setStableQuery(nextQuery);
  }
  return stableQuery;
}

export function useRecord(path) {
  const { firestore } = use(ClientContext);
  const { snapshot, ...state } = useSnapshot(useMemo(() => doc(firestore, path), [firestore, path]));
  return { ...state, data: snapshot ? decodeSnapshot(snapshot) : null };
}

export function useRecords(buildQuery, maxCount = PAGE_SIZE) {
  const { snapshot, ...state } = useSnapshot(
    useStableQuery((firestore) => query(buildQuery(firestore), limit(maxCount))),
  );
  return { ...state, data: snapshot?.docs.map(decodeSnapshot) ?? [] };
}

export function useFirstRecord(buildQuery) {
  const { data, ...state } = useRecords(buildQuery, 1);
  return { ...state, data: data[0] ?? null };
}

/** Listens to one page at a time. A different query starts again from its first page. */
export function usePagedRecords(buildQuery) {
  const listQuery = useStableQuery(buildQuery);
  const [position, setPosition] = useState({});
  const cursors = position.listQuery === listQuery ? position.cursors : [];
  const setCursors = (nextCursors) => setPosition({ listQuery, cursors: nextCursors });
  const { snapshot, ...state } = useSnapshot(useStableQuery(() => buildPageQuery(listQuery, cursors.at(-1))));
  const documents = snapshot?.docs.slice(0, PAGE_SIZE) ?? [];

  return {
    ...state,
    data: documents.map(decodeSnapshot),
    pageIndex: cursors.length,
    hasNextPage: snapshot?.size > PAGE_SIZE,
    showFirstPage: () => setCursors([]),
    showPreviousPage: () => setCursors(cursors.slice(0, -1)),
    showNextPage: () => setCursors([...cursors, documents.at(-1)]),
  };
}
