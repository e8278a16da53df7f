import { Image } from 'expo-image';

/** Entries outside `member` can also be personal: a draft's detail, or a typed address. */
function clearQueries(queryClient) {
  queryClient.removeQueries({
    predicate: (query) => query.queryKey[0] === 'member' || query.getObserversCount() === 0,
  });
  queryClient.invalidateQueries({ queryKey: ['activity'] });
}

/** Returns `clearUserData()`, which empties the caches and runs each listener of `subscribe`. */
export function createUserDataCleaner({ store, queryClient }) {
  const listeners = new Set([Image.clearMemoryCache, Image.clearDiskCache]);

  /** One failure must neither skip the other listeners nor block the next sign-in. */
  async function runListener(listener) {
    try {
      await listener();
    } catch (error) {
      console.warn('Failed to clear user data', error);
    }
  }

  async function clearUserData() {
    store.setState({ dataOwnerId: null, isDataClearPending: true });
    clearQueries(queryClient);
    await Promise.all([...listeners].map(runListener));
    store.setState({ isDataClearPending: false });
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { clearUserData, subscribe };
}
