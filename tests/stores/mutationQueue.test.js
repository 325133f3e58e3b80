import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';

import { createFakeDevice } from '../../dev/fakeDevice';
import { createFakeLockHardware } from '../../dev/fakeLockHardware';
import { MUTATION_DEFINITIONS } from '../../src/stores/mutationDefinitions';
import { createMutationQueue } from '../../src/stores/mutationQueue';
import { createUserSession } from '../../src/stores/userSession';
import { createUserStorage } from '../../src/stores/userStorage';
import { createReasonError } from '../../src/utils/reasonError';
import { createMemoryStorage } from '../support/memoryStorage';

const USER_IDS = ['first', 'second'];
const LATENCY_MS = 10;
const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));
let lastId = 0;
const createId = () => `id${(lastId += 1)}`;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** A phone whose server records each call it accepts, and loses the responses that `lossFlags` name. */
function createSystem(lossFlags) {
  const system = { deliveries: [], signedInUserId: null, session: null };
  const remainingLossFlags = [...lossFlags];

  async function callFunction(_name, input) {
    const callerId = system.signedInUserId;
    await sleep(LATENCY_MS);
    if (!input.isRefused) {
      system.deliveries.push({ ...input, callerId });
    }
    await sleep(LATENCY_MS);
    if (remainingLossFlags.shift()) {
      throw new Error('Connection reset');
    }
    if (input.isRefused) {
      throw createReasonError('invalid-input', 'Refused');
    }
  }

  const services = {
    ...createFakeDevice(() => {}),
    ...createFakeLockHardware({ enrolledLevel: 'none' }),
    auth: { loadUserId: async () => system.signedInUserId },
    database: { subscribeToQuery: () => () => {} },
    network: { subscribe: () => () => {} },
    functions: { callFunction },
    storage: createMemoryStorage(),
    createId,
  };

  system.restartAs = (userId) => {
    system.session?.stopSession();
    system.signedInUserId = userId;
    system.session = createUserSession(services, { userId });
  };
  return system;
}

/** A change waits only behind an unsent one for the same passenger. */
function listExpectedDeliveries(changes) {
  const stalledPassengerIds = new Set();
  return changes.filter(({ passengerId, isRefused }) => {
    if (isRefused) {
      stalledPassengerIds.add(passengerId);
    }
    return !stalledPassengerIds.has(passengerId);
  });
}

describe('the queue through restarts, 20% lost responses and refusals', () => {
  const withProbability = (percent) => fc.noBias(fc.nat(99)).map((value) => value < percent);
  const stepArbitrary = fc.record({
    passengerId: fc.constantFrom('a', 'b', 'c', 'd'),
    isRefused: withProbability(15),
    restartDelayMs: fc.constantFrom(0, 5, 15, 25, 1500),
    nextUserId: fc.constantFrom('first', 'first', 'second'),
  });

  async function runScenario(steps, lossFlags) {
    const system = createSystem(lossFlags);
    const changes = [];
    system.restartAs('first');
    for (const [index, { passengerId, isRefused, restartDelayMs, nextUserId }] of steps.entries()) {
      changes.push({ index, passengerId, isRefused, ownerId: system.signedInUserId });
      await system.session.mutationQueue.enqueueMutation('updatePassenger', changes.at(-1));
      await jest.advanceTimersByTimeAsync(restartDelayMs);
      // Auth can change its user a moment before the old session stops.
      system.signedInUserId = nextUserId;
      await jest.advanceTimersByTimeAsync(restartDelayMs);
      system.restartAs(nextUserId);
    }

    const remainingChanges = [];
    for (const userId of USER_IDS) {
      system.restartAs(userId);
      await jest.advanceTimersByTimeAsync(3_600_000);
      remainingChanges.push(...system.session.mutationQueue.getState().mutations.map(({ input }) => input));
    }
    system.session.stopSession();
    return { changes, remainingChanges, deliveries: system.deliveries };
  }

  function expectProperty(checkOutcome) {
    const arbitraries = [
      fc.array(stepArbitrary, { minLength: 5, maxLength: 25 }),
      fc.array(withProbability(20), { minLength: 100, maxLength: 100 }),
    ];
    return fc.assert(
      fc.asyncProperty(...arbitraries, async (steps, lossFlags) => checkOutcome(await runScenario(steps, lossFlags))),
      { seed: 20270109, numRuns: 100 },
    );
  }

  const listIndexes = (changes, userId) =>
    changes.filter(({ ownerId }) => ownerId === userId).map(({ index }) => index);

  it('delivers or keeps every change', () =>
    expectProperty(({ changes, deliveries, remainingChanges }) => {
      expect(new Set([...deliveries, ...remainingChanges].map(({ index }) => index)).size).toBe(changes.length);
    }));

  // An immediate repeat has no effect on the server. A repeat after a later change would undo that change.
  it('applies each unblocked change once, in order', () =>
    expectProperty(({ changes, deliveries }) => {
      for (const userId of USER_IDS) {
        const appliedIndexes = listIndexes(deliveries, userId).filter(
          (index, position, indexes) => index !== indexes[position - 1],
        );
        expect(appliedIndexes).toEqual(
          listIndexes(listExpectedDeliveries(changes.filter(({ ownerId }) => ownerId === userId)), userId),
        );
      }
    }));

  it('never sends one user’s change as another', () =>
    expectProperty(({ deliveries }) => {
      expect(deliveries.filter(({ ownerId, callerId }) => ownerId !== callerId)).toEqual([]);
    }));
});

describe('a refused passenger', () => {
  let queue;
  let sentTypes;

  beforeEach(async () => {
    sentTypes = [];
    queue = createMutationQueue({
      storage: createUserStorage(createMemoryStorage(), 'first', 'queue'),
      definitions: MUTATION_DEFINITIONS,
      sendMutation: async ({ type, input }) =>
        input.isRefused ? Promise.reject(createReasonError('invalid-input', 'Refused')) : sentTypes.push(type),
      releaseMutation: async () => {},
      connectionStore: createStore(() => ({ isOnline: true })),
      createId,
    });
    await queue.enqueueMutation('createPassenger', { passengerId: 'a', isRefused: true });
    await queue.enqueueMutation('submitFlightRequest', { passengerIds: ['a'] });
    await queue.enqueueMutation('sendMessage', {});
    await jest.advanceTimersByTimeAsync(0);
  });

  it('blocks the request that names them, and nothing else', () => {
    expect(sentTypes).toEqual(['sendMessage']);
  });

  it('is sent before that request once it is edited', async () => {
    await queue.replaceMutation(queue.getState().mutations[0].id, 'createPassenger', { passengerId: 'a' });
    await jest.advanceTimersByTimeAsync(0);

    expect(sentTypes).toEqual(['sendMessage', 'createPassenger', 'submitFlightRequest']);
  });
});
