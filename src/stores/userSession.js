import { createBoundedCache } from './boundedCache';
import { createConnectionStore } from './connectionStore';
import { createFileStore } from './fileStore';
import { createLockStore } from './lockStore';
import { MUTATION_DEFINITIONS } from './mutationDefinitions';
import { createMutationQueue } from './mutationQueue';
import { watchProfile } from './profileWatcher';
import { createQueryStore } from './queryStore';
import { createUserStorage } from './userStorage';

/** Returns the first argument of a mutation's `send`. Each network step checks that its user is still signed in. */
function createMutationContext({ auth, database, functions }, userId, fileStore) {
  const guardAction =
    (action) =>
    async (...actionArguments) => {
      const signedInUserId = await auth.loadUserId();
      if (signedInUserId !== userId) {
        throw new Error(`A mutation of user ${userId} cannot be sent as user ${signedInUserId}`);
      }
      return action(...actionArguments);
    };
  return {
    userId,
    callFunction: guardAction((name, input) => functions.callFunction(name, input)),
    createRecord: guardAction(database.createRecord),
    updateRecord: guardAction(database.updateRecord),
    setReadAt: guardAction(database.setReadAt),
    uploadFromOutbox: guardAction(fileStore.uploadFromOutbox),
    deleteFromOutbox: fileStore.deleteFromOutbox,
  };
}

/** Creates and starts the stores of one user. */
export function createUserSession(services, { userId, isFreshSignIn, onSignOutRequired }) {
  const openStorage = (area) => createUserStorage(services.storage, userId, area);
  const cache = createBoundedCache(openStorage('cache'));
  const queryStore = createQueryStore({ database: services.database, cache, userId });
  const connectionStore = createConnectionStore({ network: services.network, queryStore });
  const fileStore = createFileStore(services, userId);
  const lockStore = createLockStore({ services, storage: openStorage('lock'), isFreshSignIn, onSignOutRequired });

  const mutationContext = createMutationContext(services, userId, fileStore);
  const mutationQueue = createMutationQueue({
    storage: openStorage('queue'),
    definitions: MUTATION_DEFINITIONS,
    sendMutation: ({ type, input }) => MUTATION_DEFINITIONS[type].send(mutationContext, input),
    releaseMutation: async ({ type, input }) => MUTATION_DEFINITIONS[type].release?.(mutationContext, input),
    connectionStore,
    createId: services.createId,
  });
  const stopProfileWatcher = watchProfile({
    auth: services.auth,
    queryStore,
    userId,
    onAccessDenied: () => onSignOutRequired('account-inactive'),
  });

  return {
    userId,
    queryStore,
    connectionStore,
    fileStore,
    lockStore,
    mutationQueue,
    draftStorage: openStorage('drafts'),

    stopSession() {
      stopProfileWatcher();
      lockStore.stopLock();
      mutationQueue.stopQueue();
      connectionStore.stopMonitoring();
      queryStore.stopListeners();
    },

    /** Deletes what the server can send again. Unsent work is deleted only with `shouldDiscardUnsent`. */
    async clearStoredData({ shouldDiscardUnsent }) {
      const discardedAreas = shouldDiscardUnsent ? ['queue', 'drafts'] : [];
      await Promise.all([
        cache.clearEntries(),
        fileStore.clearFiles({ shouldDiscardUnsent }),
        ...discardedAreas.map((area) => openStorage(area).removeAllItems()),
      ]);
    },
  };
}
