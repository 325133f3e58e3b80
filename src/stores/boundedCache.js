import { createSerialExecutor } from '../utils/serialExecutor';

const INDEX_NAME = 'index';

// Android's AsyncStorage holds 6 MB in all, and cannot read back a value over about 2 MB.
const DEFAULT_LIMITS = { maxTotalByteCount: 3_000_000, maxEntryByteCount: 1_900_000 };

/** A cache in `storage` that evicts its least recently written entries, so that the queue always has space. */
export function createBoundedCache(storage, { maxTotalByteCount, maxEntryByteCount } = DEFAULT_LIMITS) {
  const pendingValues = new Map();
  let byteCountsByKey = null;
  const runSerially = createSerialExecutor();

  async function removeEntry(key) {
    byteCountsByKey.delete(key);
    await storage.removeItem(`entries/${key}`);
  }

  async function evictEntries(isPinned) {
    let totalByteCount = [...byteCountsByKey.values()].reduce((sum, byteCount) => sum + byteCount, 0);
    const keys = [...byteCountsByKey.keys()];
    for (const key of [...keys.filter((candidate) => !isPinned(candidate)), ...keys.filter(isPinned)]) {
      if (totalByteCount <= maxTotalByteCount) {
        return;
      }
      totalByteCount -= byteCountsByKey.get(key);
      await removeEntry(key);
    }
  }

  async function flushPendingValues(isPinned) {
    if (pendingValues.size === 0) {
      return;
    }
    byteCountsByKey ??= new Map(await storage.getItem(INDEX_NAME));
    for (const [key, value] of pendingValues) {
      pendingValues.delete(key);
      const byteCount = await storage.setItem(`entries/${key}`, value);
      // A Map keeps insertion order, so deleting first makes this the most recent key.
      byteCountsByKey.delete(key);
      byteCountsByKey.set(key, byteCount);
      if (byteCount > maxEntryByteCount) {
        await removeEntry(key);
      }
    }
    await evictEntries(isPinned);
    await storage.setItem(INDEX_NAME, [...byteCountsByKey]);
  }

  return {
    readEntry: (key) => storage.getItem(`entries/${key}`),

    /** Keys for which `isPinned(key)` is true are evicted last. */
    writeEntry(key, value, isPinned = () => false) {
      pendingValues.set(key, value);
      return runSerially(() => flushPendingValues(isPinned));
    },

    clearEntries() {
      pendingValues.clear();
      return runSerially(() => {
        byteCountsByKey = null;
        return storage.removeAllItems();
      });
    },
  };
}
