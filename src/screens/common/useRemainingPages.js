import { useEffect } from 'react';

/** Loads every page of a query `result` while `isNeeded`, so that a filter or an export misses no record. */
export function useRemainingPages({ hasMore, loadNextPage }, isNeeded) {
  useEffect(() => {
    if (isNeeded && hasMore) {
      loadNextPage();
    }
  }, [hasMore, isNeeded, loadNextPage]);
}
