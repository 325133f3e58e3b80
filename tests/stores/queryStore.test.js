import { createBoundedCache } from '../../src/stores/boundedCache';
import { createQueryStore } from '../../src/stores/queryStore';
import { createUserStorage } from '../../src/stores/userStorage';
import { createMemoryStorage } from '../support/memoryStorage';

const QUERY = { key: 'flights', path: 'flights', pageSize: 2 };
let storage;

beforeEach(() => {
  jest.useFakeTimers();
  storage = createUserStorage(createMemoryStorage(), 'user', 'cache');
});

afterEach(() => jest.useRealTimers());

describe('createQueryStore', () => {
  async function startStore() {
    const subscriptions = [];
    function subscribeToQuery(query, handlers) {
      subscriptions.push({ query, ...handlers });
      return () => {};
    }
    const cache = createBoundedCache(storage);
    await cache.writeEntry(QUERY.key, { records: [{ id: 'cached' }] });
    const store = createQueryStore({ database: { subscribeToQuery }, cache, userId: 'user' });
    store.retainQuery(QUERY);
    return { store, subscriptions, getRecords: () => store.getState().results[QUERY.key].records };
  }

  it('keeps cached records when the listener is offline', async () => {
    const { subscriptions, getRecords } = await startStore();

    subscriptions[0].onDisconnect();
    await jest.advanceTimersByTimeAsync(0);

    expect(getRecords()).toEqual([{ id: 'cached' }]);
  });

  it('does not let a slow cache read replace server records', async () => {
    const { subscriptions, getRecords } = await startStore();

    subscriptions[0].onRecords([]);
    await jest.advanceTimersByTimeAsync(0);

    expect(getRecords()).toEqual([]);
  });

  it('subscribes again after 1 s and then 2 s when the listener fails', async () => {
    const { subscriptions } = await startStore();
    subscriptions[0].onError({ code: 'unavailable' });
    jest.advanceTimersByTime(1000);
    subscriptions[1].onError({ code: 'unavailable' });

    jest.advanceTimersByTime(1999);
    expect(subscriptions).toHaveLength(2);
    jest.advanceTimersByTime(1);
    expect(subscriptions).toHaveLength(3);
  });

  it('loads one more page for repeated calls', async () => {
    const { store, subscriptions } = await startStore();
    subscriptions[0].onRecords([{ id: 'a' }, { id: 'b' }]);

    store.loadNextPage(QUERY.key);
    store.loadNextPage(QUERY.key);

    expect(subscriptions.map(({ query }) => query.pageSize)).toEqual([2, 4]);
  });
});
