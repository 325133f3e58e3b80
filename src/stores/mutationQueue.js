import { createStore } from 'zustand/vanilla';

import { findNextMutation } from './mutationOrder';
import { getBackoffDelay } from '../utils/backoff';
import { logFailure } from '../utils/logFailure';
import { createSerialExecutor } from '../utils/serialExecutor';

// A sent mutation stays in memory this long, so that screens overlay it until the listener delivers its result.
const SENT_RETENTION_MS = 10_000;

/**
 * A persistent queue that sends mutations in order, one at a time.
 *
 * A mutation is `{ id, sequence, type, input, createdAt, status, refusal }`, and `status` is "queued", "refused" or
 * "sent". `sendMutation(mutation)` rejects with a `reason` for a refusal; any other rejection is retried.
 * `releaseMutation(mutation)` deletes what a mutation kept outside the queue.
 */
export function createMutationQueue({
  storage,
  definitions,
  sendMutation,
  releaseMutation,
  connectionStore,
  createId,
}) {
  const store = createStore(() => ({ mutations: [], sendingId: null, failureCount: 0, isRestored: false }));
  const findMutation = (id) => store.getState().mutations.find((mutation) => mutation.id === id);
  let lastSequence = 0;
  let retryTimer;
  let isStopped = false;

  // Changes run one after another, so that storage and the store always receive them in the same order.
  const runSerially = createSerialExecutor();
  const applyChange = (change) => runSerially(() => restoreMutations().then(change));

  async function restoreMutations() {
    if (!store.getState().isRestored) {
      const mutations = (await storage.listItems()).sort((first, second) => first.sequence - second.sequence);
      lastSequence = mutations.at(-1)?.sequence ?? 0;
      store.setState({ mutations, isRestored: true });
    }
  }

  function putInState(mutation) {
    store.setState(({ mutations }) => ({
      mutations: findMutation(mutation.id)
        ? mutations.map((other) => (other.id === mutation.id ? mutation : other))
        : [...mutations, mutation],
    }));
  }

  function removeFromState(id) {
    store.setState(({ mutations }) => ({ mutations: mutations.filter((mutation) => mutation.id !== id) }));
  }

  async function saveMutation(mutation) {
    await storage.setItem(mutation.id, mutation);
    putInState(mutation);
    sendNextMutation();
  }

  function appendMutation(type, input) {
    lastSequence += 1;
    const identity = { id: createId(), sequence: lastSequence, createdAt: Date.now() };
    return saveMutation({ ...identity, type, input, status: 'queued', refusal: null });
  }

  async function deleteMutation(mutation) {
    await storage.removeItem(mutation.id);
    releaseMutation(mutation).catch(logFailure('Mutation cleanup'));
  }

  async function recordOutcome(mutation, refusal) {
    // The outcome belongs to an earlier version if the user edited or discarded the mutation meanwhile.
    if (isStopped || findMutation(mutation.id) !== mutation) {
      return;
    }
    if (refusal) {
      await saveMutation({ ...mutation, status: 'refused', refusal });
      return;
    }
    await deleteMutation(mutation);
    putInState({ ...mutation, status: 'sent' });
    setTimeout(() => removeFromState(mutation.id), SENT_RETENTION_MS);
  }

  /** Resolves with null on success or with the refusal, and rejects on a transient failure. */
  async function attemptMutation(mutation) {
    try {
      await sendMutation(mutation);
      return null;
    } catch (error) {
      if (!error.reason) {
        throw error;
      }
      return { reason: error.reason, details: error.details };
    }
  }

  async function sendNextMutation() {
    const { mutations, sendingId, failureCount } = store.getState();
    const mutation = findNextMutation(mutations, definitions);
    if (!mutation || sendingId || isStopped || !connectionStore.getState().isOnline) {
      return;
    }
    clearTimeout(retryTimer);
    store.setState({ sendingId: mutation.id });
    try {
      const refusal = await attemptMutation(mutation);
      await applyChange(() => recordOutcome(mutation, refusal));
      store.setState({ sendingId: null, failureCount: 0 });
      sendNextMutation();
    } catch {
      store.setState({ sendingId: null, failureCount: failureCount + 1 });
      retryTimer = setTimeout(sendNextMutation, getBackoffDelay(failureCount + 1));
    }
  }

  const unsubscribeFromConnection = connectionStore.subscribe(sendNextMutation);
  applyChange(() => void sendNextMutation()).catch(logFailure('Queue restore'));

  return {
    ...store,

    /** Resolves once the mutation is stored. */
    enqueueMutation: (type, input) => applyChange(() => appendMutation(type, input)),

    /** Queues new `input` in the position of mutation `id`, or at the end if that one has left the queue. */
    replaceMutation: (id, type, input) =>
      applyChange(() => {
        const mutation = findMutation(id);
        return mutation && mutation.status !== 'sent'
          ? saveMutation({ ...mutation, type, input, status: 'queued', refusal: null })
          : appendMutation(type, input);
      }),

    retryMutation: (id) =>
      applyChange(async () => {
        const mutation = findMutation(id);
        if (mutation?.status === 'refused') {
          await saveMutation({ ...mutation, status: 'queued', refusal: null });
        }
        sendNextMutation();
      }),

    discardMutation: (id) =>
      applyChange(async () => {
        const mutation = findMutation(id);
        if (mutation && mutation.status !== 'sent') {
          await deleteMutation(mutation);
          removeFromState(id);
          sendNextMutation();
        }
      }),

    /** Stops sending. Stored mutations stay for the user's next session. */
    stopQueue() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeFromConnection();
    },
  };
}
