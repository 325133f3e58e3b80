import { createStore } from 'zustand/vanilla';

import { createUserSession } from './userSession';
import { logFailure } from '../utils/logFailure';

const LAST_USER_ID_NAME = 'lastUserId';

/** Tracks who is signed in. `session` holds that user's stores, and is null when nobody is. */
export function createSessionStore(services) {
  const { auth, storage } = services;
  const store = createStore(() => ({ isRestored: false, session: null, signOutReason: null }));

  async function closeSession({ shouldDiscardUnsent = false, reason = null } = {}) {
    const { session } = store.getState();
    if (session) {
      session.stopSession();
      store.setState({ session: null, signOutReason: reason });
      await Promise.all([storage.removeItem(LAST_USER_ID_NAME), session.clearStoredData({ shouldDiscardUnsent })]);
    }
  }

  /** `options` is `{ shouldDiscardUnsent, reason }`. The sign-in screen explains `reason`. */
  async function signOut(options) {
    await Promise.all([closeSession(options), auth.signOut()]).catch(logFailure('Sign-out'));
  }

  function switchUser(userId) {
    if (userId === (store.getState().session?.userId ?? null)) {
      return;
    }
    closeSession().catch(logFailure('Session cleanup'));
    if (userId) {
      const session = createUserSession(services, userId, () => signOut({ reason: 'account-inactive' }));
      store.setState({ session, signOutReason: null });
      storage.setItem(LAST_USER_ID_NAME, userId).catch(logFailure('Session write'));
    }
  }

  return {
    ...store,
    signOut,

    /** Opens the last user's session at once, because Auth waits for the network before it reports a user. */
    startTracking() {
      let isStopped = false;
      let unsubscribeFromAuth;

      storage
        .getItem(LAST_USER_ID_NAME)
        .catch(logFailure('Session read'))
        .then((lastUserId) => {
          if (!isStopped) {
            switchUser(lastUserId ?? null);
            store.setState({ isRestored: true });
            unsubscribeFromAuth = auth.subscribeToUserId(switchUser);
          }
        });

      return () => {
        isStopped = true;
        unsubscribeFromAuth?.();
        store.getState().session?.stopSession();
        store.setState({ isRestored: false, session: null });
      };
    },
  };
}
