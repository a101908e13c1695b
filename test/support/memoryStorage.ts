export function createMemoryStore() {
  const values = new Map();
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),
  };
}

export function createMemoryStorage() {
  const stores = new Map();
  return {
    openStore(id) {
      if (!stores.has(id)) stores.set(id, createMemoryStore());
      return stores.get(id);
    },
  };
}
