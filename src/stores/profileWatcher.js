import { createProfileQuery, PROFILE_KEY } from './queries';
import { getBackoffDelay } from '../utils/backoff';

/**
 * Keeps the user document live for the whole session, keeps the ID token's roles equal to it, and calls
 * `onAccessDenied` when the account may no longer read it. Returns the function that stops all three.
 */
export function watchProfile({ auth, queryStore, userId, onAccessDenied }) {
  let checkedRolesKey = null;
  let retryTimer;

  // The server writes the document before the claim, so the first refresh can still return the old roles.
  async function refreshClaim(roles, failureCount = 0) {
    const isMatching = await auth.refreshRolesClaim(roles).catch(() => false);
    if (!isMatching && checkedRolesKey === roles.join()) {
      retryTimer = setTimeout(() => refreshClaim(roles, failureCount + 1), getBackoffDelay(failureCount + 1));
    }
  }

  const unsubscribe = queryStore.subscribe(({ results }) => {
    const result = results[PROFILE_KEY];
    const roles = result?.isLive && result.records[0]?.roles;
    if (result?.errorCode === 'permission-denied') {
      onAccessDenied();
    } else if (roles && roles.join() !== checkedRolesKey) {
      checkedRolesKey = roles.join();
      clearTimeout(retryTimer);
      refreshClaim(roles);
    }
  });
  const releaseQuery = queryStore.retainQuery(createProfileQuery(userId));

  return () => {
    checkedRolesKey = null;
    clearTimeout(retryTimer);
    unsubscribe();
    releaseQuery();
  };
}
