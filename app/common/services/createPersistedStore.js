import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Returns the stored fields that are valid and that were not changed before hydration. */
function getRestorableFields(storedState, currentState, { fieldSchemas, initialState }) {
  return Object.fromEntries(
    Object.entries(fieldSchemas).flatMap(([field, schema]) => {
      const { success, data } = schema.safeParse(storedState?.[field]);
      return success && currentState[field] === initialState[field] ? [[field, data]] : [];
    }),
  );
}

/**
 * Returns a zustand store that keeps the fields named in fieldSchemas in `storage`. An unreadable
 * field gets its initial value; with full storage the state lives on in memory.
 * The state has `isHydrated`, and the promise `store.hydration` resolves when it turns true.
 *
 * @param {object} options
 * @param {number} options.version Format version. Raising it needs `migrate(state, oldVersion)`.
 * @param {Record<string, import('zod').ZodType>} options.fieldSchemas
 */
export function createPersistedStore({
  storage,
  name,
  version,
  migrate,
  fieldSchemas,
  initialState,
}) {
  async function setItem(key, value) {
    if (!store.getState().isHydrated) return;
    try {
      await storage.setItem(key, value);
    } catch (error) {
      console.warn(`Failed to write ${key}`, error);
    }
  }

  const store = createStore(
    persist(() => ({ ...initialState, isHydrated: false }), {
      name: `cercavila.${name}`,
      version,
      migrate,
      skipHydration: true,
      storage: createJSONStorage(() => ({ ...storage, setItem })),
      partialize: (state) =>
        Object.fromEntries(Object.keys(fieldSchemas).map((field) => [field, state[field]])),
      merge: (storedState, currentState) => ({
        ...currentState,
        ...getRestorableFields(storedState, currentState, { fieldSchemas, initialState }),
      }),
      onRehydrateStorage: () => (state, error) => {
        if (error) console.warn(`Failed to read cercavila.${name}`, error);
      },
    }),
  );

  store.hydration = Promise.resolve(store.persist.rehydrate()).then(() => {
    store.setState({ isHydrated: true });
  });
  return store;
}
