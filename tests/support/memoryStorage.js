/** The part of AsyncStorage that the app uses. `items` exposes what a phone would hold. */
export function createMemoryAsyncStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (name) => items.get(name) ?? null,
    setItem: async (name, value) => void items.set(name, value),
    removeItem: async (name) => void items.delete(name),
    getAllKeys: async () => [...items.keys()],
  };
}

export function createMemorySecureStore() {
  const { items, getItem, setItem } = createMemoryAsyncStorage();
  return { items, getItemAsync: getItem, setItemAsync: setItem };
}

/** An unencrypted implementation of `services.storage`, for tests of stores. */
export function createMemoryStorage() {
  const { items, getItem, removeItem, getAllKeys } = createMemoryAsyncStorage();
  return {
    items,
    removeItem,
    getItem: async (name) => JSON.parse(await getItem(name)),
    setItem: async (name, value) => items.set(name, JSON.stringify(value)).get(name).length,
    listNames: async (prefix) => (await getAllKeys()).filter((name) => name.startsWith(prefix)),
  };
}
