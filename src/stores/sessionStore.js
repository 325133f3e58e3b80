import { createStore } from 'zustand/vanilla';

import { createUserSession } from './userSession';
import { logFailure } from '../utils/logFailure';
import { buildSignedOutTimeline } from '../utils/widgetTimeline';

const LAST_USER_ID_NAME = 'lastUserId';

/** Clears what the app shows or leaves outside its own window. */
function clearDeviceState({ push, sharing }) {
  return Promise.all([push.setBadge(0), push.unregister(), sharing.deleteTemporaryFiles()]);
}

/** Tracks who is signed in. `session` holds that user's stores, and is null when nobody is. */
export function createSessionStore(services) {
  const { auth, storage } = services;
  const store = createStore(() => ({ isRestored: false, session: null, signOutReason: null }));
  const networkStore = createStore(() => ({ isOnline: true }));
  let hasAuthReportedNoUser = false;

  async function closeSession({ shouldDiscardUnsent = false, reason = null } = {}) {
    const { session } = store.getState();
    if (session) {
      session.stopSession();
      store.setState({ session: null, signOutReason: reason });
      await Promise.all([
        storage.removeItem(LAST_USER_ID_NAME),
        session.clearStoredData({ shouldDiscardUnsent }),
        clearDeviceState(services),
      ]);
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
      // A user who follows "no user" has just entered credentials, and need not unlock as well.
      const session = createUserSession(services, {
        userId,
        isFreshSignIn: hasAuthReportedNoUser,
        onSignOutRequired: (reason) => signOut({ reason }),
      });
      store.setState({ session, signOutReason: null });
      storage.setItem(LAST_USER_ID_NAME, userId).catch(logFailure('Session write'));
    }
  }

  function handleAuthUser(userId) {
    if (userId === null) {
      hasAuthReportedNoUser = true;
      // This also runs at a signed-out launch, because an iOS widget has no layout until the app publishes one.
      services.widget.updateWidget(buildSignedOutTimeline(Date.now())).catch(logFailure('Widget update'));
    }
    switchUser(userId);
  }

  return {
    ...store,
    networkStore,
    signOut,

    /** Opens the last user's session at once, because Auth waits for the network before it reports a user. */
    startTracking() {
      let isStopped = false;
      let unsubscribeFromAuth;
      const unsubscribeFromNetwork = services.network.subscribe((isOnline) => networkStore.setState({ isOnline }));

      services.sharing.deleteTemporaryFiles().catch(logFailure('Temporary file cleanup'));
      storage
        .getItem(LAST_USER_ID_NAME)
        .catch(logFailure('Session read'))
        .then((lastUserId) => {
          if (!isStopped) {
            switchUser(lastUserId ?? null);
            store.setState({ isRestored: true });
            unsubscribeFromAuth = auth.subscribeToUserId(handleAuthUser);
          }
        });

      return () => {
        isStopped = true;
        unsubscribeFromAuth?.();
        unsubscribeFromNetwork();
        store.getState().session?.stopSession();
        store.setState({ isRestored: false, session: null });
      };
    },
  };
}
