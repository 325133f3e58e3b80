import { createReasonError } from '../utils/reasonError';

/** Returns the part of the encrypted storage that holds one `area` (cache, queue, …) of one user. */
export function createUserStorage(storage, userId, area) {
  const prefix = `users/${userId}/${area}/`;
  return {
    getItem: (name) => storage.getItem(prefix + name),
    setItem: (name, value) =>
      storage.setItem(prefix + name, value).catch((error) => {
        throw createReasonError('storage-failed', `Writing ${prefix + name} failed: ${error.message}`);
      }),
    removeItem: (name) => storage.removeItem(prefix + name),

    async listItems() {
      const names = await storage.listNames(prefix);
      return (await Promise.all(names.map((name) => storage.getItem(name)))).filter((item) => item !== null);
    },

    async removeAllItems() {
      const names = await storage.listNames(prefix);
      await Promise.all(names.map((name) => storage.removeItem(name)));
    },
  };
}
