import { createBoundedCache } from '../../src/stores/boundedCache';
import { createUserStorage } from '../../src/stores/userStorage';
import { createMemoryStorage } from '../support/memoryStorage';

let storage;

beforeEach(() => {
  storage = createUserStorage(createMemoryStorage(), 'user', 'cache');
});

describe('createBoundedCache', () => {
  const createCache = () => createBoundedCache(storage, { maxTotalByteCount: 250, maxEntryByteCount: 200 });
  const value = 'x'.repeat(100);
  const listPresence = (keys) => Promise.all(keys.map(async (key) => (await createCache().readEntry(key)) !== null));

  it('evicts the oldest entry, across restarts', async () => {
    for (const key of ['a', 'b', 'c']) {
      await createCache().writeEntry(key, value);
    }

    expect(await listPresence(['a', 'b', 'c'])).toEqual([false, true, true]);
  });

  it('evicts a pinned entry last', async () => {
    for (const key of ['a', 'b', 'c']) {
      await createCache().writeEntry(key, value, (candidate) => candidate === 'a');
    }

    expect(await listPresence(['a', 'b', 'c'])).toEqual([true, false, true]);
  });

  it('drops an entry that Android could not read back', async () => {
    await createCache().writeEntry('a', 'x'.repeat(201));

    expect(await listPresence(['a'])).toEqual([false]);
  });
});
