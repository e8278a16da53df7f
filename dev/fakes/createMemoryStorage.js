/** Returns a fake AsyncStorage. `entries` is its Map of stored strings. */
export function createMemoryStorage() {
  const entries = new Map();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => entries.set(key, value)),
  };
}
