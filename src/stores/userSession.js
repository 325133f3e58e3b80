import { createBoundedCache } from './boundedCache';
import { createConnectionStore } from './connectionStore';
import { MUTATION_DEFINITIONS } from './mutationDefinitions';
import { createMutationQueue } from './mutationQueue';
import { watchProfile } from './profileWatcher';
import { createQueryStore } from './queryStore';
import { createUserStorage } from './userStorage';

async function sendMutation(context, { type, input }) {
  const signedInUserId = await context.services.auth.loadUserId();
  if (signedInUserId !== context.userId) {
    throw new Error(`Mutation of user ${context.userId} cannot be sent as user ${signedInUserId}`);
  }
  await MUTATION_DEFINITIONS[type].send(context, input);
}

/** Creates and starts the stores of one user. */
export function createUserSession(services, userId, onAccessDenied) {
  const openStorage = (area) => createUserStorage(services.storage, userId, area);
  const cache = createBoundedCache(openStorage('cache'));
  const queryStore = createQueryStore({ database: services.database, cache, userId });
  const connectionStore = createConnectionStore({ network: services.network, queryStore });

  const mutationContext = { services, userId };
  const mutationQueue = createMutationQueue({
    storage: openStorage('queue'),
    definitions: MUTATION_DEFINITIONS,
    sendMutation: (mutation) => sendMutation(mutationContext, mutation),
    releaseMutation: async ({ type, input }) => MUTATION_DEFINITIONS[type].release?.(mutationContext, input),
    connectionStore,
    createId: services.createId,
  });
  const stopProfileWatcher = watchProfile({ auth: services.auth, queryStore, userId, onAccessDenied });

  return {
    userId,
    cache,
    queryStore,
    connectionStore,
    mutationQueue,

    stopSession() {
      stopProfileWatcher();
      mutationQueue.stopQueue();
      connectionStore.stopMonitoring();
      queryStore.stopListeners();
    },

    /** Deletes what the server can send again. Unsent work is deleted only with `shouldDiscardUnsent`. */
    async clearStoredData({ shouldDiscardUnsent }) {
      await Promise.all([cache.clearEntries(), shouldDiscardUnsent && openStorage('queue').removeAllItems()]);
    },
  };
}
